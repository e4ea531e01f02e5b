import type { QueuedMessage } from "@partners/client/outbox";
import { memo, type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";
import { useSession } from "../../session";
import { size, space, themedStyles } from "../../theme";
import { Avatar, Button, formatDay, formatTime, Icon, IconButton, Row, Text } from "../../ui";
import { LinkedText } from "../../ui/LinkedText";
import { AttachmentList } from "../attachments/AttachmentList";
import { PendingFiles } from "../attachments/PendingFiles";
import { useCard } from "../cards/use-card";
import { type Entry, isQueued, type Lead } from "./entries";
import { outboxOf } from "./outbox";
import { useReaderCount } from "./receipts";
import { useMessageActions } from "./useMessageActions";

const AVATAR = 36;

function DayDivider({ at }: { at: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.day}>
      <View style={styles.rule} />
      <Text variant="meta" bold color="muted">
        {formatDay(at)}
      </Text>
      <View style={styles.rule} />
    </Row>
  );
}

function Delivery({ entry }: { entry: Entry }): ReactElement | null {
  const readers = useReaderCount(entry);
  if (isQueued(entry)) return entry.failure ? null : <Icon name="clock" size={14} label="Sending" />;
  if (readers > 0) return <Icon name="check-check" size={14} color="accentText" label={`Read by ${readers}`} />;
  return <Icon name="check" size={14} label="Sent" />;
}

function Unsent({ message }: { message: QueuedMessage }): ReactElement {
  const styles = useStyles();
  const outbox = outboxOf(useSession());
  return (
    <>
      <PendingFiles fileIds={message.fileIds} />
      {message.failure ? (
        <Row>
          <Text role="alert" variant="secondary" color="errorText" style={styles.shrink}>
            Failed to send. {message.failure}
          </Text>
          <Button small kind="link" label="Retry" onPress={() => outbox.retry(message.clientId)} />
        </Row>
      ) : null}
    </>
  );
}

interface Props {
  entry: Entry;
  lead: Lead;
  own: boolean;
}

export const MessageRow = memo(function MessageRow({ entry, lead, own }: Props): ReactElement {
  const styles = useStyles();
  const sender = useCard(entry.companyId, entry.senderCardId);
  const offerActions = useMessageActions(entry, own);
  const [pointedAt, setPointedAt] = useState(false);
  const queued = isQueued(entry);
  const deleted = !queued && entry.state === "deleted";
  const showActions = !deleted && (own || entry.text) ? offerActions : undefined;
  const headed = lead !== "none";
  return (
    <View
      testID="message"
      onPointerEnter={({ nativeEvent }) => setPointedAt(nativeEvent.pointerType === "mouse")}
      onPointerLeave={() => setPointedAt(false)}
    >
      {lead === "day" ? <DayDivider at={entry.sentAt} /> : null}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLongPress={showActions}
        style={({ pressed }) => [
          styles.row,
          headed && styles.headed,
          showActions && (pressed || pointedAt) && styles.lit,
        ]}
      >
        <View style={styles.gutter}>
          {headed ? <Avatar name={sender.displayName} url={sender.photoUrl} size={AVATAR} /> : null}
        </View>
        <View style={styles.content}>
          {headed ? (
            <Row style={styles.heading}>
              <Text bold numberOfLines={1} color={sender.former ? "muted" : "text"} style={styles.name}>
                {sender.displayName || " "}
              </Text>
              {sender.title ? (
                <Text variant="meta" color="muted" numberOfLines={1} style={styles.shrink}>
                  {sender.title}
                </Text>
              ) : null}
              <Text variant="meta" color="muted" style={styles.time}>
                {formatTime(entry.sentAt)}
              </Text>
            </Row>
          ) : null}
          {deleted ? (
            <Text color="muted" style={styles.deleted}>
              Message deleted
            </Text>
          ) : null}
          {entry.text ? (
            <LinkedText
              text={entry.text}
              color={queued ? "muted" : "text"}
              accessibilityActions={[{ name: "longpress", label: "Message actions" }]}
              onAccessibilityAction={showActions}
            />
          ) : null}
          {queued ? <Unsent message={entry} /> : <AttachmentList attachments={entry.attachments} />}
        </View>
        <View style={styles.delivery}>{own && !deleted ? <Delivery entry={entry} /> : null}</View>
        {showActions ? (
          <View
            onFocus={() => setPointedAt(true)}
            onBlur={() => setPointedAt(false)}
            style={[styles.more, !pointedAt && styles.unseen]}
          >
            <IconButton icon="ellipsis" label="Message actions" diameter={28} onPress={showActions} />
          </View>
        ) : null}
      </Pressable>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  day: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  row: { flexDirection: "row", paddingLeft: space.lg, paddingRight: space.md, paddingVertical: 3, cursor: "auto" },
  headed: { paddingTop: space.sm },
  lit: { backgroundColor: colors.field },
  gutter: { width: AVATAR + 10, paddingTop: 2 },
  content: { flex: 1 },
  heading: { alignItems: "baseline" },
  name: { maxWidth: "65%" },
  shrink: { flexShrink: 1 },
  time: { flexShrink: 0 },
  deleted: { fontStyle: "italic" },
  delivery: { width: space.xl, alignItems: "flex-end", justifyContent: "flex-end", paddingBottom: 3 },
  unseen: { opacity: 0, pointerEvents: "none" },
  more: {
    position: "absolute",
    top: 0,
    right: size.touch - space.sm,
    borderRadius: 14,
    backgroundColor: colors.pressed,
  },
}));
