import { Refusal } from "@partners/client/errors";
import { RedeemInput } from "@partners/contracts/invitations";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useAppNavigation } from "../../navigation";
import { useSession } from "../../session";
import { Button, FormError, FormField, Stack, useSchemaForm } from "../../ui";
import { invitationQuery } from "./queries";
import { UNKNOWN_CODE } from "./standing";

export function EnterCode({ onOpened }: { onOpened?: () => void }): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const form = useSchemaForm(RedeemInput, { code: "" }, async ({ code }): Promise<void> => {
    try {
      await session.queryClient.fetchQuery(invitationQuery(session, code));
    } catch (error) {
      if (error instanceof Refusal && error.status === 404) return form.setError("code", { message: UNKNOWN_CODE });
      throw error;
    }
    form.setValue("code", "");
    onOpened?.();
    navigation.navigate("Invitation", { code });
  });
  const { control, submit, busy } = form;
  return (
    <Stack gap="md">
      <FormField
        control={control}
        name="code"
        label="Enter code"
        placeholder="ABCD-2345"
        hint="The 8 letters and digits of your invitation, or its link"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={onOpened !== undefined}
        returnKeyType="go"
        onSubmitEditing={submit}
        style={styles.code}
      />
      <FormError control={control} />
      <Button label="Open invitation" busy={busy} onPress={submit} />
    </Stack>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 2, textTransform: "uppercase" } });
