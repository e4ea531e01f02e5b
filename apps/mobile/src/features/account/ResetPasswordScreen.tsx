import { Refusal } from "@partners/client/errors";
import { unwrap } from "@partners/client/http";
import { PasswordResetInput } from "@partners/contracts/accounts";
import { type ReactElement, useState } from "react";
import { useAppNavigation, useOpen } from "../../navigation";
import { useAccounts } from "../../session";
import { Button, EmptyState, FormError, FormField, Screen, Text, useDialogs, useSchemaForm } from "../../ui";
import { newPasswordField } from "./fields";

export function ResetPasswordScreen({ token }: { token: string }): ReactElement {
  const accounts = useAccounts();
  const navigation = useAppNavigation();
  const open = useOpen();
  const { toast } = useDialogs();
  const [spent, setSpent] = useState(false);
  const { control, submit, busy } = useSchemaForm(
    PasswordResetInput.omit({ token: true }),
    { newPassword: "" },
    async ({ newPassword }) => {
      try {
        await unwrap(accounts.api.auth.reset.$post({ json: { token, newPassword } }));
      } catch (error) {
        if (error instanceof Refusal && error.code === "link_unusable") return setSpent(true);
        throw error;
      }
      toast("Your password is changed. Sign in with the new one.");
      navigation.popToTop();
    },
  );
  return (
    <Screen layout="form" title="Choose a new password">
      {spent ? (
        <EmptyState
          icon="clock"
          message="This link has expired or was used."
          action={{
            label: "Get a new link",
            onPress: () =>
              open({ name: "ForgotPassword", params: undefined }) ||
              toast("Sign out first, then choose Forgot password."),
          }}
        />
      ) : (
        <>
          <Text color="secondary">Every device will be signed out.</Text>
          <FormField {...newPasswordField} control={control} name="newPassword" onSubmitEditing={submit} />
          <FormError control={control} />
          <Button label="Save password" busy={busy} onPress={submit} />
        </>
      )}
    </Screen>
  );
}
