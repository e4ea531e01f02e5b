import type { Meeting } from "@partners/contracts/meetings";
import { NavigationContainerRefContext } from "@react-navigation/native";
import { type ReactElement, use, useEffect, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCompanies, useOnline } from "../../session";
import { radius, size, space, themedStyles } from "../../theme";
import { Avatar, Button, IconButton, Row, Text } from "../../ui";
import { useJoinMeeting } from "../call/join";
import { useAgenda } from "./queries";

/** It covers the header, so it goes by itself. The meeting stays in its tab and in the agenda. */
const SHOWN_MS = 30_000;

/** Offers Join when a meeting is live, whichever company is open. */
export function MeetingBanner(): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const container = use(NavigationContainerRefContext);
  const companies = useCompanies().data;
  const online = useOnline();
  const join = useJoinMeeting();
  const [seen, setSeen] = useState<string[]>([]);
  const companyOf = (meeting: Meeting) => companies?.find(({ id }) => id === meeting.companyId);
  const meeting = useAgenda().data?.findLast((one) => {
    const me = companyOf(one)?.card?.id ?? "";
    const isKnown =
      seen.includes(one.id) || one.hostCardId === me || one.room.seats.some(({ cardId }) => cardId === me);
    return one.state === "live" && !isKnown && one.answers[me] !== "no";
  });
  const meetingId = meeting?.id;

  useEffect(() => {
    const see = (id: string): void => setSeen((ids) => (ids.includes(id) ? ids : [...ids, id]));
    function seeOpened(): void {
      const params = container?.isReady() ? container.getCurrentRoute()?.params : undefined;
      if (params && "meetingId" in params) see(String(params.meetingId));
    }
    seeOpened();
    const stop = container?.addListener("state", seeOpened);
    const timer = meetingId ? setTimeout(() => see(meetingId), SHOWN_MS) : undefined;
    return () => {
      stop?.();
      clearTimeout(timer);
    };
  }, [container, meetingId]);

  const company = meeting && companyOf(meeting);
  if (!meeting || !company || !online) return null;
  return (
    <View style={[styles.frame, { top: top + space.xs }]}>
      <Row role="alert" style={styles.banner}>
        <Avatar name={company.name} url={company.logoUrl} size={36} />
        <View style={styles.words}>
          <Text bold numberOfLines={1}>
            {meeting.title}
          </Text>
          <Text variant="meta" color="muted" numberOfLines={1}>{`Live now at ${company.name}`}</Text>
        </View>
        <Button small kind="success" label="Join" onPress={() => join(meeting)} />
        <IconButton icon="x" label="Not now" color="muted" onPress={() => setSeen([...seen, meeting.id])} />
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { position: "absolute", left: space.sm, right: space.sm, alignItems: "center", pointerEvents: "box-none" },
  banner: {
    width: "100%",
    maxWidth: size.column,
    paddingLeft: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.field,
    boxShadow: "0 4px 12px rgba(0, 0, 0, 0.3)",
  },
  words: { flex: 1 },
}));
