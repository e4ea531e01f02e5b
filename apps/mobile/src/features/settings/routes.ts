import { lazy, type Routes } from "../../navigation/route";

export type SettingsParams = { CompanySettings: { companyId: string } };

export const settingsRoutes: Routes<SettingsParams> = {
  CompanySettings: {
    path: "c/:companyId/settings",
    access: "member",
    screen: lazy(async () => (await import("./CompanySettingsScreen")).CompanySettingsScreen),
  },
};
