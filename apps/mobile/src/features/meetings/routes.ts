import { lazy, type Routes } from "../../navigation/route";

export type MeetingParams = {
  Meeting: { companyId: string; meetingId: string };
  ScheduleMeeting: { companyId: string; teamId?: string };
  EditMeeting: { companyId: string; meetingId: string };
};

export const meetingRoutes: Routes<MeetingParams> = {
  Meeting: {
    path: "c/:companyId/meetings/:meetingId",
    access: "member",
    under: "meetings",
    screen: lazy(async () => (await import("./MeetingScreen")).MeetingScreen),
  },
  ScheduleMeeting: {
    path: "c/:companyId/schedule",
    access: "member",
    under: "meetings",
    screen: lazy(async () => (await import("./ScheduleMeetingScreen")).ScheduleMeetingScreen),
  },
  EditMeeting: {
    path: "c/:companyId/meetings/:meetingId/edit",
    access: "member",
    under: "meetings",
    screen: lazy(async () => (await import("./ScheduleMeetingScreen")).EditMeetingScreen),
  },
};
