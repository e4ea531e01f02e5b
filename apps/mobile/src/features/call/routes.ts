import { lazy, type Routes } from "../../navigation/route";

export type CallParams = {
  Call: { companyId: string; meetingId: string };
  Board: { companyId: string; meetingId: string };
};

export const callRoutes: Routes<CallParams> = {
  Call: {
    path: "c/:companyId/call/:meetingId",
    access: "member",
    under: "meetings",
    screen: lazy(async () => (await import("./bundle")).CallScreen),
  },
  Board: {
    path: "c/:companyId/board/:meetingId",
    access: "member",
    under: "meetings",
    screen: lazy(async () => (await import("./bundle")).BoardScreen),
  },
};
