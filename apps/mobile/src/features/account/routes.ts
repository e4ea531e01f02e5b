import { lazy, type Routes } from "../../navigation/route";

export type AccountParams = {
  Addresses: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  VerifyAddress: { token: string };
  ForgotPassword: undefined;
  ResetPassword: { token: string };
};

export const accountRoutes: Routes<AccountParams> = {
  Addresses: {
    path: "account/addresses",
    access: "account",
    screen: lazy(async () => (await import("./AddressesScreen")).AddressesScreen),
  },
  ChangePassword: {
    path: "account/password",
    access: "account",
    screen: lazy(async () => (await import("./ChangePasswordScreen")).ChangePasswordScreen),
  },
  Devices: {
    path: "account/devices",
    access: "account",
    screen: lazy(async () => (await import("./DevicesScreen")).DevicesScreen),
  },
  VerifyAddress: {
    path: "verify/:token",
    access: "account",
    screen: lazy(async () => (await import("./VerifyAddressScreen")).VerifyAddressScreen),
  },
  ForgotPassword: {
    path: "forgot",
    access: "signedOut",
    screen: lazy(async () => (await import("./ForgotPasswordScreen")).ForgotPasswordScreen),
  },
  ResetPassword: {
    path: "reset/:token",
    access: "anyone",
    screen: lazy(async () => (await import("./ResetPasswordScreen")).ResetPasswordScreen),
  },
};
