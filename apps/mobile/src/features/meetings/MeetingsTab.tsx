import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "../../navigation/hooks";
import { useCompany, useOnline, useTeamFilter } from "../../session";
import { size, space } from "../../theme";
import { Button, EmptyState, QueryView, Row } from "../../ui";
import { MeetingList } from "./MeetingList";
import { useAgenda, usePastMeetings } from "./queries";
import { useStartNow } from "./start-now";

export function MeetingsTab({ companyId }: { companyId: string }): ReactElement {
  const navigation = useAppNavigation();
  const online = useOnline();
  const canMeet = useCompany().teams.length > 0 && online;
  const [teamId] = useTeamFilter();
  const { start, busy } = useStartNow(companyId);
  const agenda = useAgenda();
  const past = usePastMeetings(companyId);
  const meetings = [...(agenda.data ?? []), ...(past.data ?? [])].filter(
    (meeting) => meeting.companyId === companyId && (!teamId || meeting.teamId === teamId),
  );

  return (
    <View style={styles.fill}>
      <Row wrap style={styles.actions}>
        <Button
          label="Start now"
          icon="video"
          kind="success"
          busy={busy}
          disabled={!canMeet}
          onPress={() => start(teamId)}
          style={styles.action}
        />
        <Button
          label="Schedule"
          icon="calendar-plus"
          kind="secondary"
          disabled={!canMeet}
          onPress={() => navigation.navigate("ScheduleMeeting", { companyId, ...(teamId && { teamId }) })}
          style={styles.action}
        />
      </Row>
      <QueryView query={agenda}>
        {() =>
          meetings.length > 0 ? (
            <MeetingList
              meetings={meetings}
              onEndReached={() => past.hasNextPage && void past.fetchNextPage({ cancelRefetch: false })}
            />
          ) : (
            <EmptyState icon="video" message="No meetings yet. Start one now, or schedule one with your team." />
          )
        }
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  action: { flexGrow: 1 },
  actions: { maxWidth: size.column, padding: space.lg, paddingBottom: space.xs },
});
