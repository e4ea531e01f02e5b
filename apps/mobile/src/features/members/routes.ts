import { lazy, type Routes } from "../../navigation/route";

export type MemberParams = {
  Member: { companyId: string; cardId: string };
};

export const memberRoutes: Routes<MemberParams> = {
  Member: {
    path: "c/:companyId/members/:cardId",
    access: "member",
    under: "members",
    screen: lazy(async () => (await import("../cards/screens")).MemberScreen),
  },
};
