import type { ReactElement } from "react";
import { EmptyState, QueryView, Screen } from "../../ui";
import { MeetingList } from "./MeetingList";
import { useAgenda } from "./queries";

export function AgendaScreen(): ReactElement {
  return (
    <Screen title="Agenda" subtitle="All your companies. Only you see this" back={false}>
      <QueryView query={useAgenda()}>
        {(meetings) =>
          meetings.length > 0 ? (
            <MeetingList meetings={meetings} showCompany />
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
