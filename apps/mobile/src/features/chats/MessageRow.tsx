import type { QueuedMessage } from "@partners/client/outbox";
import { memo, type ReactElement, startTransition, useState } from "react";
import { Pressable, View } from "react-native";
import { useSession } from "../../session";
import { size, space, themedStyles } from "../../theme";
import { Button, Icon, IconButton, Row, Text } from "../../ui";
import { LinkedText } from "../../ui/LinkedText";
import { AttachmentList } from "../attachments/AttachmentList";
import { PendingFiles } from "../attachments/PendingFiles";
import { type Entry, isQueued, type Lead } from "./entries";
import { DayDivider, GUTTER, Heading } from "./MessageLead";
import { outboxOf } from "./outbox";
import { useMessageActions } from "./useMessageActions";

export const ONE_LINE_HEIGHTS: Record<Lead, number> = { none: 27, heading: 53, day: 89 };

const ACTIONS = [{ name: "longpress", label: "Message actions" }];

function Delivery({ entry, readers }: { entry: Entry; readers: number }): ReactElement | null {
  const { delivery } = useStyles();
  const mark = { size: 14, style: delivery };
  if (isQueued(entry)) return entry.failure ? null : <Icon {...mark} name="clock" label="Sending" />;
  if (readers > 0) return <Icon {...mark} name="check-check" color="accentText" label={`Read by ${readers}`} />;
  return <Icon {...mark} name="check" label="Sent" />;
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
  /** How many have read it. Only one's own messages have this. */
  readers: number | undefined;
}

/** A screen holds dozens, so a plain line is two elements, and the rest exists only where it shows. */
export const MessageRow = memo(function MessageRow({ entry, lead, readers }: Props): ReactElement {
  const styles = useStyles();
  const [pointedAt, setPointedAt] = useState(false);
  const queued = isQueued(entry);
  const deleted = !queued && entry.state === "deleted";
  const own = readers !== undefined;
  const offerActions = useMessageActions(entry, own);
  const showActions = !deleted && (own || entry.text) ? offerActions : undefined;
  // The button must outlast the blur by which the focus moves to it.
  const focus = { onFocus: () => setPointedAt(true), onBlur: () => startTransition(() => setPointedAt(false)) };
  return (
    <>
      {lead === "day" ? <DayDivider at={entry.sentAt} /> : null}
      <Pressable
        {...focus}
        testID="message"
        accessible={false}
        onLongPress={showActions}
        onPointerEnter={({ nativeEvent }) => setPointedAt(nativeEvent.pointerType === "mouse")}
        onPointerLeave={() => setPointedAt(false)}
        style={({ pressed }) => [styles.row, showActions && (pressed || pointedAt) && styles.lit]}
      >
        {lead === "none" ? null : <Heading entry={entry} />}
        {deleted ? (
          <Text color="muted" style={styles.deleted}>
            Message deleted
          </Text>
        ) : null}
        {entry.text ? (
          <LinkedText
            text={entry.text}
            color={queued ? "muted" : "text"}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={showActions}
          />
        ) : null}
        {queued ? <Unsent message={entry} /> : <AttachmentList attachments={entry.attachments} />}
        {own && !deleted ? <Delivery entry={entry} readers={readers} /> : null}
        {showActions && pointedAt ? (
          <View {...focus} style={styles.more}>
            <IconButton icon="ellipsis" label="Message actions" diameter={28} onPress={showActions} />
          </View>
        ) : null}
      </Pressable>
    </>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { paddingLeft: space.lg + GUTTER, paddingRight: space.md + space.xl, paddingVertical: 3, cursor: "auto" },
  lit: { backgroundColor: colors.field },
  shrink: { flexShrink: 1 },
  deleted: { fontStyle: "italic" },
  delivery: { position: "absolute", right: space.md, bottom: 6 },
  more: {
    position: "absolute",
    top: 0,
    right: size.touch - space.sm,
    borderRadius: 14,
    backgroundColor: colors.pressed,
  },
}));
