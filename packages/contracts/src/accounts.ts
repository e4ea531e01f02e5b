import * as z from "zod";
import { Id, Timestamp } from "./common";
import { limits } from "./limits";
import { EmailAddress, fitsLength, freeText, line } from "./text";

export const NewPassword = freeText("A password", limits.passwordMax).refine(
  (value) => !fitsLength(value, limits.passwordMin - 1),
  `Use at least ${limits.passwordMin} characters`,
);

export const KnownPassword = freeText("A password", limits.passwordMax).min(1, "Enter your password");

const sessionOptions = {
  cookie: z.boolean().optional().describe("Keep the refresh token in an HttpOnly cookie instead of returning it"),
  deviceName: line("The device name", 80).optional(),
};

export const SignUpInput = z.object({ email: EmailAddress, password: NewPassword, ...sessionOptions });
export type SignUpInput = z.infer<typeof SignUpInput>;

export const SignInInput = z.object({ email: EmailAddress, password: KnownPassword, ...sessionOptions });
export type SignInInput = z.infer<typeof SignInInput>;

export const RefreshInput = z.object({
  refreshToken: z.string().max(200).optional().describe("Without it, the cookie is used"),
});

export const User = z.object({ id: Id, authUid: Id, email: z.string(), createdAt: Timestamp });
export type User = z.infer<typeof User>;

export const Tokens = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional().describe("Absent when the cookie holds it"),
  expiresIn: z.number().describe("Seconds for which the access token is good"),
  user: User,
});
export type Tokens = z.infer<typeof Tokens>;

export const Address = z.object({
  email: z.string(),
  verified: z.boolean(),
  linkSent: z.boolean().describe("A link that verifies it is waiting to be opened"),
});
export type Address = z.infer<typeof Address>;

export const Account = User.extend({ addresses: z.array(Address).describe("The sign-in address comes first") });
export type Account = z.infer<typeof Account>;

export const AddressInput = z.object({ email: EmailAddress });

const MailedToken = z.string("The link is incomplete").max(200, "This is not a link of ours");

export const VerifyInput = z.object({ token: MailedToken });

export const SignInAddressInput = z.object({ email: EmailAddress, password: KnownPassword });
export type SignInAddressInput = z.infer<typeof SignInAddressInput>;

export const PasswordChangeInput = z.object({ password: KnownPassword, newPassword: NewPassword });
export type PasswordChangeInput = z.infer<typeof PasswordChangeInput>;

export const PasswordResetInput = z.object({ token: MailedToken, newPassword: NewPassword });
export type PasswordResetInput = z.infer<typeof PasswordResetInput>;

export const ResetLink = z.object({ link: z.string(), expiresAt: Timestamp });
export type ResetLink = z.infer<typeof ResetLink>;

export const Device = z.object({
  id: Id,
  name: z.string().nullable(),
  current: z.boolean(),
  signedInAt: Timestamp,
  lastActiveAt: Timestamp,
});
export type Device = z.infer<typeof Device>;
