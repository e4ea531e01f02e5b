import { useRoute } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { createStore, useStore } from "zustand";
import { perSession, type Session, useCompanies, useOnline, useSession } from "../../session";
import { space, themedStyles } from "../../theme";
import { Avatar, Button, IconButton, isolate, Row, Text, useLargeType } from "../../ui";
import { useJoinMeeting } from "../call/join";
import { useAgenda } from "./queries";
import { awaits } from "./standing";

/** The meetings that were opened or waved away, which no screen offers again. */
const seenOf = perSession(() => createStore<Record<string, true>>(() => ({})));
const see = (session: Session, meetingId: string): void => seenOf(session).setState({ [meetingId]: true });

/** A strip under every header that offers Join while a meeting is live, whichever company is open. */
export function MeetingBanner(): ReactElement | null {
  const styles = useStyles();
  const session = useSession();
  const companies = useCompanies().data;
  const online = useOnline();
  const large = useLargeType();
  const join = useJoinMeeting();
  const seen = useStore(seenOf(session));
  const { params } = useRoute();
  const openedId = params && "meetingId" in params ? String(params.meetingId) : undefined;
  useEffect(() => {
    if (openedId) see(session, openedId);
  }, [session, openedId]);

  const companyOf = (companyId?: string) => companies?.find(({ id }) => id === companyId);
  const meeting = useAgenda().data?.findLast(
    (one) => one.id !== openedId && !seen[one.id] && awaits(one, companyOf(one.companyId)?.card.id),
  );
  const company = companyOf(meeting?.companyId);
  if (!meeting || !company || !online) return null;
  return (
    <Row role="status" style={styles.strip}>
      {large ? null : <Avatar name={company.name} url={company.logoUrl} size={36} />}
      <View style={styles.words}>
        <Text bold numberOfLines={1}>
          {meeting.title}
        </Text>
        <Text variant="meta" color="successText" numberOfLines={1}>{`Live now at ${isolate(company.name)}`}</Text>
      </View>
      <Button small kind="success" label="Join" onPress={() => join(meeting)} />
      <IconButton icon="x" label="Not now" color="muted" onPress={() => see(session, meeting.id)} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.successFill,
  },
  words: { flex: 1, paddingLeft: space.xs },
}));
