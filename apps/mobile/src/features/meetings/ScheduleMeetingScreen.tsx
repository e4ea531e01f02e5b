import type { ReactElement } from "react";
import { QueryView, Screen } from "../../ui";
import { MeetingForm } from "./MeetingForm";
import { useMeeting } from "./queries";
import type { MeetingParams } from "./routes";

export function ScheduleMeetingScreen({ teamId }: MeetingParams["ScheduleMeeting"]): ReactElement {
  return <MeetingForm teamId={teamId} />;
}

export function EditMeetingScreen({ companyId, meetingId }: MeetingParams["EditMeeting"]): ReactElement {
  const query = useMeeting(companyId, meetingId);
  if (query.data) return <MeetingForm meeting={query.data} />;
  return (
    <Screen title="Edit meeting">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
