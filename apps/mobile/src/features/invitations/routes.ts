import { lazy, type Routes } from "../../navigation/route";

export type InvitationParams = {
  Invitation: { code: string };
};

export const invitationRoutes: Routes<InvitationParams> = {
  Invitation: {
    path: "i/:code",
    access: "account",
    screen: lazy(async () => (await import("./InvitationScreen")).InvitationScreen),
  },
};
