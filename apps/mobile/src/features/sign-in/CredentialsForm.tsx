import { SignInInput, SignUpInput } from "@partners/contracts/accounts";
import { type ReactElement, useEffect, useState } from "react";
import { useStore } from "zustand";
import { useAppNavigation } from "../../navigation";
import { pendingLink } from "../../navigation/IncomingLinks";
import { useAccounts } from "../../session";
import { Banner, Button, FormError, FormField, refusalAt, Text, useSchemaForm } from "../../ui";
import { emailField, knownPasswordField, newPasswordField } from "../account/fields";

const modes = {
  login: { schema: SignInInput, title: "Sign in", other: "signup", switchLabel: "Create an account" },
  signup: { schema: SignUpInput, title: "Create account", other: "login", switchLabel: "I already have an account" },
} as const;

export function CredentialsForm(): ReactElement {
  const accounts = useAccounts();
  const navigation = useAppNavigation();
  const { notice } = useStore(accounts.state);
  const [mode, setMode] = useState<keyof typeof modes>("login");
  const [linkWaits, setLinkWaits] = useState(false);
  const { schema, title, other, switchLabel } = modes[mode];
  const { control, submit, busy, setFocus, clearErrors } = useSchemaForm(
    schema,
    { email: "", password: "" },
    (values) =>
      accounts.enter(mode, values).catch((error: unknown) => Promise.reject(refusalAt(error, 401, "password"))),
  );
  useEffect(() => void pendingLink(accounts).then((path) => setLinkWaits(path !== undefined)), [accounts]);
  return (
    <>
      <Text role="heading" aria-level={2} variant="title">
        {title}
      </Text>
      {notice ? <Banner tone="warning" message={notice} /> : null}
      {linkWaits ? <Banner icon="link" message="Sign in or create an account, and your link opens next." /> : null}
      <FormField
        {...emailField}
        control={control}
        name="email"
        label="E-mail"
        hint={mode === "signup" ? "Only for signing in. No company sees it." : undefined}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <FormField
        {...(mode === "signup" ? newPasswordField : knownPasswordField)}
        control={control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button label={title} busy={busy} onPress={submit} />
      <Button
        kind="secondary"
        label={switchLabel}
        onPress={() => {
          clearErrors();
          setMode(other);
        }}
      />
      {mode === "login" ? (
        <Button small kind="link" label="Forgot your password?" onPress={() => navigation.navigate("ForgotPassword")} />
      ) : null}
    </>
  );
}
