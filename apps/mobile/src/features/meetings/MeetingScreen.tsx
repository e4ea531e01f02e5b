import { isOver, opensAt } from "@partners/contracts/meeting-rules";
import type { Meeting } from "@partners/contracts/meetings";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useAppNavigation } from "../../navigation/hooks";
import { useCompany, useOnline } from "../../session";
import { space } from "../../theme";
import {
  Avatar,
  Banner,
  Button,
  Capsule,
  Chip,
  Column,
  formatDay,
  formatTime,
  List,
  ListRow,
  QueryView,
  Row,
  Screen,
  SectionHeader,
  Stack,
  Text,
} from "../../ui";
import { useJoinMeeting } from "../call/join";
import { useCard } from "../cards/use-card";
import { useMeetingActions } from "./actions";
import { ClashWarning } from "./ClashWarning";
import { useJoinWindow } from "./hooks";
import { useMeeting } from "./queries";
import type { MeetingParams } from "./routes";
import { isInside } from "./standing";
import { formatSpan, zoneNote } from "./wording";

function Standing({ meeting, cardId }: { meeting: Meeting; cardId: string }): ReactElement | null {
  if (isInside(meeting, cardId)) return <Capsule label="Inside" tone="success" icon="video" />;
  const answer = meeting.answers[cardId];
  if (!answer) return null;
  return answer === "yes" ? <Capsule label="Going" tone="success" /> : <Capsule label="Declined" />;
}

function PersonRow({ meeting, cardId }: { meeting: Meeting; cardId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { displayName, title, photoUrl } = useCard(meeting.companyId, cardId);
  return (
    <ListRow
      title={displayName}
      subtitle={title}
      tag={cardId === meeting.hostCardId ? <Capsule label="Host" tone="info" /> : null}
      leading={<Avatar name={displayName} url={photoUrl} size={40} />}
      trailing={<Standing meeting={meeting} cardId={cardId} />}
      onPress={() => navigation.navigate("Member", { companyId: meeting.companyId, cardId })}
    />
  );
}

function Entrance({ meeting }: { meeting: Meeting }): ReactElement {
  const online = useOnline();
  const join = useJoinMeeting();
  const window = useJoinWindow(meeting);
  if (window === "cancelled") return <Banner tone="warning" message="This meeting was cancelled." />;
  if (window === "ended") return <Banner tone="neutral" message="This meeting has ended." />;
  if (window === "early") return <Banner icon="clock" message={`The room opens at ${formatTime(opensAt(meeting))}.`} />;
  return <Button kind="success" icon="video" label="Join meeting" disabled={!online} onPress={() => join(meeting)} />;
}

function Summary({ meeting }: { meeting: Meeting }): ReactElement {
  const navigation = useAppNavigation();
  const company = useCompany();
  const { answer, cancel, copyLink, addToCalendar } = useMeetingActions(meeting);
  const params = { companyId: meeting.companyId, meetingId: meeting.id };
  const me = company.card.id;
  const isHost = meeting.hostCardId === me;
  const isScheduled = meeting.state === "scheduled";

  return (
    <>
      <Stack style={styles.summary}>
        <Stack gap="xs">
          <Text role="heading" aria-level={2} variant="title">
            {meeting.title}
          </Text>
          <Text variant="row">{`${formatDay(meeting.startAt)}, ${formatSpan(meeting)}`}</Text>
          <Text variant="meta" color="muted">
            {zoneNote()}
          </Text>
        </Stack>
        <Row wrap>
          {meeting.state === "live" ? <Capsule label="Live" tone="success" icon="video" /> : null}
          <Capsule label={company.teams.find(({ id }) => id === meeting.teamId)?.name ?? company.name} icon="users" />
          {meeting.seriesId ? <Capsule label="Weekly" icon="rotate-cw" /> : null}
        </Row>
        <Entrance meeting={meeting} />
        {isScheduled ? <ClashWarning slots={[meeting]} ownId={meeting.id} /> : null}
        {isScheduled && !isHost ? (
          <Row wrap role="radiogroup" aria-label="Will you come?">
            <Text variant="row" style={styles.question}>
              Will you come?
            </Text>
            <Chip label="Yes" selected={meeting.answers[me] === "yes"} onPress={() => answer("yes")} />
            <Chip label="No" selected={meeting.answers[me] === "no"} onPress={() => answer("no")} />
          </Row>
        ) : null}
      </Stack>
      {meeting.hasBoard ? (
        <ListRow
          icon="presentation"
          title="Open the whiteboard"
          chevron
          onPress={() => navigation.navigate("Board", params)}
        />
      ) : null}
      {isScheduled ? <ListRow icon="calendar-plus" title="Add to calendar" onPress={addToCalendar} /> : null}
      {isOver(meeting) ? null : <ListRow icon="link" title="Copy link" onPress={copyLink} />}
      {isHost && !isOver(meeting) ? (
        <>
          <ListRow
            icon="pencil"
            title="Edit or invite"
            chevron
            onPress={() => navigation.navigate("EditMeeting", params)}
          />
          <ListRow icon="x" title="Cancel meeting" danger onPress={cancel} />
        </>
      ) : null}
      <SectionHeader title={`People (${meeting.inviteeCardIds.length + 1})`} />
    </>
  );
}

export function MeetingScreen({ companyId, meetingId }: MeetingParams["Meeting"]): ReactElement {
  return (
    <Screen title="Meeting" subtitle={useCompany().name}>
      <QueryView
        query={useMeeting(companyId, meetingId)}
        missing="This meeting is only for its invitees. Ask its host to invite you."
      >
        {(meeting) => (
          <Column style={styles.fill}>
            <List
              data={[meeting.hostCardId, ...meeting.inviteeCardIds]}
              keyExtractor={(cardId) => cardId}
              ListHeaderComponent={<Summary meeting={meeting} />}
              renderItem={({ item }) => <PersonRow meeting={meeting} cardId={item} />}
              contentContainerStyle={styles.list}
            />
          </Column>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  question: { flexGrow: 1 },
  summary: { padding: space.lg },
  list: { paddingBottom: 48 },
});
