import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Column, EmptyState, QueryView, Screen } from "../../ui";
import { MeetingList } from "./MeetingList";
import { useAgenda } from "./queries";

export function AgendaScreen(): ReactElement {
  return (
    <Screen title="Agenda" subtitle="All your companies. Only you see this" back={false}>
      <QueryView query={useAgenda()}>
        {(meetings) =>
          meetings.length > 0 ? (
            <Column style={styles.list}>
              <MeetingList meetings={meetings} showCompany />
            </Column>
          ) : (
            <EmptyState
              icon="calendar-days"
              message="Nothing is planned. Schedule a meeting from a company's Meetings tab."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
