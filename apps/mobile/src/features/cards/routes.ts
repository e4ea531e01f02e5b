import { lazy, type Routes } from "../../navigation/route";

export type CardParams = {
  CardSetup: { companyId: string };
  EditCard: { companyId: string };
  MyCards: undefined;
};

export const cardRoutes: Routes<CardParams> = {
  CardSetup: {
    path: "setup/:companyId",
    access: "account",
    screen: lazy(async () => (await import("./screens")).CardSetupScreen),
  },
  EditCard: {
    path: "c/:companyId/card",
    access: "member",
    screen: lazy(async () => (await import("./screens")).EditCardScreen),
  },
  MyCards: {
    path: "cards",
    access: "account",
    screen: lazy(async () => (await import("./screens")).MyCardsScreen),
  },
};
