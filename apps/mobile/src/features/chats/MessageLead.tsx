import type { ReactElement } from "react";
import { View } from "react-native";
import { space, themedStyles } from "../../theme";
import { Avatar, formatDay, formatTime, Row, Text, useLargeType } from "../../ui";
import { useCard } from "../cards/use-card";
import type { Entry } from "./entries";

const AVATAR = 36;
/** What the sender's picture takes beside a message. */
export const GUTTER = AVATAR + 10;

export function DayDivider({ at }: { at: string }): ReactElement {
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

export function Heading({ entry }: { entry: Entry }): ReactElement {
  const styles = useStyles();
  const sender = useCard(entry.companyId, entry.senderCardId);
  const large = useLargeType();
  return (
    <View style={[styles.heading, large && styles.wrapped]}>
      <View style={styles.avatar}>
        <Avatar name={sender.displayName} url={sender.photoUrl} size={AVATAR} />
      </View>
      <Text bold numberOfLines={1} color={sender.former ? "muted" : "text"} style={!large && styles.name}>
        {sender.displayName || " "}
      </Text>
      {sender.title ? (
        <Text variant="meta" color="muted" numberOfLines={1} style={styles.title}>
          {sender.title}
        </Text>
      ) : null}
      <Text variant="meta" color="muted" style={styles.time}>
        {formatTime(entry.sentAt)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  day: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  heading: { flexDirection: "row", alignItems: "baseline", columnGap: space.sm, marginTop: 5 },
  wrapped: { flexWrap: "wrap" },
  avatar: { position: "absolute", top: 2, left: -GUTTER },
  name: { flexShrink: 0, maxWidth: "65%" },
  title: { flexShrink: 1, minWidth: 0 },
  time: { flexShrink: 0 },
}));
