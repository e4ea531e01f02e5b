import { unwrap } from "@partners/client/http";
import { PasswordChangeInput } from "@partners/contracts/accounts";
import type { ReactElement } from "react";
import { useAppNavigation } from "../../navigation";
import { useSession } from "../../session";
import { Button, FormError, FormField, Screen, Text, useDialogs, useSchemaForm } from "../../ui";
import { knownPasswordField, newPasswordField } from "./fields";

export function ChangePasswordScreen(): ReactElement {
  const { api } = useSession();
  const navigation = useAppNavigation();
  const { toast } = useDialogs();
  const { control, submit, busy } = useSchemaForm(
    PasswordChangeInput,
    { password: "", newPassword: "" },
    async (json) => {
      await unwrap(api.account.password.$put({ json }));
      toast("Your password is changed");
      navigation.goBack();
    },
  );
  return (
    <Screen layout="form" title="Change password">
      <Text color="secondary">Your other devices will be signed out.</Text>
      <FormField {...knownPasswordField} control={control} name="password" label="Current password" />
      <FormField {...newPasswordField} control={control} name="newPassword" onSubmitEditing={submit} />
      <FormError control={control} />
      <Button label="Change password" busy={busy} onPress={submit} />
    </Screen>
  );
}
