import type { ReactElement } from "react";
import { WaitingScreen } from "../../ui";
import { MeetingForm } from "./MeetingForm";
import { useMeeting } from "./queries";
import type { MeetingParams } from "./routes";

export function ScheduleMeetingScreen({ teamId }: MeetingParams["ScheduleMeeting"]): ReactElement {
  return <MeetingForm teamId={teamId} />;
}

export function EditMeetingScreen({ companyId, meetingId }: MeetingParams["EditMeeting"]): ReactElement {
  const query = useMeeting(companyId, meetingId);
  return query.data ? <MeetingForm meeting={query.data} /> : <WaitingScreen title="Edit meeting" query={query} />;
}
