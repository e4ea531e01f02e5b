import { isOver } from "@partners/contracts/meeting-rules";
import type { Meeting } from "@partners/contracts/meetings";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useAppNavigation } from "../../navigation/hooks";
import { useOnline } from "../../session";
import { radius, space, themedStyles } from "../../theme";
import { Avatar, Button, Capsule, formatDayAndTime, Icon, Row, Text, Touchable } from "../../ui";
import { useJoinMeeting } from "../call/join";
import { useCard } from "../cards/use-card";
import { useCompanyOf, useJoinWindow } from "./hooks";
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
      {others > 0 ? `${displayName} and ${others} more are inside` : `${displayName} is inside`}
    </Text>
  );
}

export function MeetingRow({ meeting, showCompany, clashes }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const join = useJoinMeeting();
  const online = useOnline();
  const company = useCompanyOf(meeting);
  const isOpen = useJoinWindow(meeting) === "open";
  const { id: meetingId, companyId, title, state } = meeting;
  const team = company && company.teams.length > 1 && company.teams.find(({ id }) => id === meeting.teamId)?.name;
  const when = isOver(meeting) ? formatDayAndTime(meeting.startAt) : formatSpan(meeting);
  const isLive = state === "live";
  const firstCardId = meeting.room.seats[0]?.cardId;

  return (
    <Row style={styles.row}>
      <Touchable
        role="button"
        onPress={() => navigation.navigate("Meeting", { companyId, meetingId })}
        style={styles.main}
      >
        {showCompany && company ? (
          <Avatar name={company.name} url={company.logoUrl} size={40} />
        ) : (
          <View style={[styles.tile, isLive && styles.live]}>
            <Icon name={isLive ? "video" : "calendar"} color={isLive ? "successText" : "muted"} />
          </View>
        )}
        <View style={styles.words}>
          <Text variant="row" bold={isLive} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="secondary" color="muted" numberOfLines={2}>
            {[when, showCompany ? company?.name : team].filter(Boolean).join(" · ")}
          </Text>
          {firstCardId ? <Inside meeting={meeting} firstCardId={firstCardId} /> : null}
        </View>
        {state === "cancelled" ? <Capsule label="Cancelled" /> : null}
        {state === "ended" && meeting.hasBoard ? <Capsule label="Board" icon="presentation" /> : null}
        {meeting.answers[company?.card?.id ?? ""] === "no" && !isOver(meeting) ? <Capsule label="Declined" /> : null}
        {clashes && !isOpen ? <Capsule label="Clash" tone="warning" icon="triangle-alert" /> : null}
      </Touchable>
      {isOpen ? (
        <Button
          small
          kind="success"
          label="Join"
          accessibilityLabel={`Join ${title}`}
          disabled={!online}
          onPress={() => join(meeting)}
          style={styles.join}
        />
      ) : null}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { gap: 0 },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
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
  join: { marginRight: space.lg },
}));
