import { limits } from "@partners/contracts/limits";

const verbatim = { autoCapitalize: "none", autoCorrect: false } as const;

export const emailField = { ...verbatim, inputMode: "email", autoComplete: "email" } as const;

export const knownPasswordField = { ...verbatim, secureTextEntry: true, autoComplete: "current-password" } as const;

export const newPasswordField = {
  ...verbatim,
  label: "New password",
  hint: `At least ${limits.passwordMin} characters`,
  secureTextEntry: true,
  autoComplete: "new-password",
} as const;
