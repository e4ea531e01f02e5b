import { isOver } from "@partners/contracts/meeting-rules";
import type { Meeting } from "@partners/contracts/meetings";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useAppNavigation } from "../../navigation/hooks";
import { useCompanies, useOnline } from "../../session";
import { radius, space, themedStyles } from "../../theme";
import { Avatar, Button, Capsule, formatDayAndTime, Icon, isolate, Row, Text, Touchable, useLargeType } from "../../ui";
import { useJoinMeeting } from "../call/join";
import { useCard } from "../cards/use-card";
import { useJoinWindow } from "./hooks";
import { declined } from "./standing";
import { formatSpan } from "./wording";

interface Props {
  meeting: Meeting;
  /** In a list of several companies' meetings. */
  showCompany?: boolean;
  clashes?: boolean;
}

function Inside({ meeting, firstCardId }: { meeting: Meeting; firstCardId: string }): ReactElement {
  const { displayName } = useCard(meeting.companyId, firstCardId);
  const others = meeting.room.seats.length - 1;
  return (
    <Text variant="secondary" color="successText" numberOfLines={1}>
      {others > 0 ? `${isolate(displayName)} and ${others} more are inside` : `${isolate(displayName)} is inside`}
    </Text>
  );
}

export function MeetingRow({ meeting, showCompany, clashes }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const join = useJoinMeeting();
  const online = useOnline();
  const company = useCompanies().data?.find(({ id }) => id === meeting.companyId);
  const isOpen = useJoinWindow(meeting) === "open";
  const { id: meetingId, companyId, title, state } = meeting;
  const team = company && company.teams.length > 1 && company.teams.find(({ id }) => id === meeting.teamId)?.name;
  const when = isOver(meeting) ? formatDayAndTime(meeting.startAt) : formatSpan(meeting);
  const where = showCompany ? company?.name : team;
  const large = useLargeType();
  const isLive = state === "live";
  const firstCardId = meeting.room.seats[0]?.cardId;

  return (
    <View style={large ? null : styles.row}>
      <Touchable onPress={() => navigation.navigate("Meeting", { companyId, meetingId })} style={styles.main}>
        {showCompany && company ? (
          <Avatar name={company.name} url={company.logoUrl} size={40} />
        ) : (
          <View style={[styles.tile, isLive && styles.live]}>
            <Icon name={isLive ? "video" : "calendar"} color={isLive ? "successText" : "muted"} />
          </View>
        )}
        <View style={styles.words}>
          <Text variant="row" bold={isLive} numberOfLines={large ? 4 : 2}>
            {title}
          </Text>
          <Row wrap style={styles.facts}>
            <Text variant="secondary" color="secondary" style={styles.when}>
              {when}
            </Text>
            {state === "cancelled" ? <Capsule label="Cancelled" /> : null}
            {state === "ended" && meeting.hasBoard ? <Capsule label="Board" icon="presentation" /> : null}
            {declined(meeting, company?.card.id) && !isOver(meeting) ? <Capsule label="Declined" /> : null}
            {clashes && !isOpen ? <Capsule label="Clash" tone="warning" icon="triangle-alert" /> : null}
          </Row>
          {where ? (
            <Text variant="secondary" color="muted" numberOfLines={1}>
              {where}
            </Text>
          ) : null}
          {firstCardId ? <Inside meeting={meeting} firstCardId={firstCardId} /> : null}
        </View>
      </Touchable>
      {isOpen ? (
        <Button
          small
          kind="success"
          label="Join"
          accessibilityLabel={`Join ${title}`}
          disabled={!online}
          onPress={() => join(meeting)}
          style={large ? styles.joinBelow : styles.join}
        />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center" },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "flex-start",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  tile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.field,
    backgroundColor: colors.pressed,
  },
  live: { backgroundColor: colors.successFill },
  words: { flex: 1, gap: 1 },
  facts: { rowGap: 2 },
  when: { flexShrink: 1 },
  joinBelow: { marginHorizontal: space.lg, marginBottom: space.sm },
  join: { marginRight: space.lg },
}));
