import { unwrap } from "@partners/client/http";
import { AddressInput } from "@partners/contracts/accounts";
import { type ReactElement, useState } from "react";
import { useAppNavigation } from "../../navigation";
import { useAccounts } from "../../session";
import { Button, EmptyState, FormError, FormField, Screen, Text, useSchemaForm } from "../../ui";
import { emailField } from "./fields";

export function ForgotPasswordScreen(): ReactElement {
  const accounts = useAccounts();
  const navigation = useAppNavigation();
  const [sentTo, setSentTo] = useState<string>();
  const { control, submit, busy } = useSchemaForm(AddressInput, { email: "" }, async (json) => {
    await unwrap(accounts.api.auth.forgot.$post({ json }));
    setSentTo(json.email);
  });
  return (
    <Screen layout="form" title="Forgot password">
      {sentTo ? (
        <EmptyState
          icon="mail"
          title="Check your mail"
          message={`If an account signs in with ${sentTo}, a link is on its way. If none comes, whoever runs this server can give you one.`}
          action={{ label: "Back to sign-in", onPress: () => navigation.popToTop() }}
        />
      ) : (
        <>
          <Text color="secondary">
            Enter the address that you sign in with, and get a link to choose a new password.
          </Text>
          <FormField {...emailField} control={control} name="email" label="E-mail" onSubmitEditing={submit} />
          <FormError control={control} />
          <Button label="Send link" busy={busy} onPress={submit} />
        </>
      )}
    </Screen>
  );
}
