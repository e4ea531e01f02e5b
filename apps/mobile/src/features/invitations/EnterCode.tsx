import { RedeemInput } from "@partners/contracts/invitations";
import { type ReactElement, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { useAppNavigation } from "../../navigation";
import { useSession } from "../../session";
import { Button, FormError, FormField, refusalAt, Stack, useSchemaForm } from "../../ui";
import { invitationQuery } from "./queries";
import { UNKNOWN_CODE } from "./standing";

export function EnterCode({ onOpened }: { onOpened?: () => void }): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const [timesOpened, setTimesOpened] = useState(0);
  async function open(code: string): Promise<void> {
    try {
      await session.queryClient.fetchQuery(invitationQuery(session, code));
    } catch (error) {
      throw refusalAt(error, 404, "code", UNKNOWN_CODE);
    }
    setTimesOpened(timesOpened + 1);
    onOpened?.();
    navigation.navigate("Invitation", { code });
  }
  return <CodeForm key={timesOpened} autoFocus={onOpened !== undefined} onCode={open} />;
}

function CodeForm({
  autoFocus,
  onCode,
}: {
  autoFocus: boolean;
  onCode: (code: string) => Promise<void>;
}): ReactElement {
  const { control, submit, busy } = useSchemaForm(RedeemInput, { code: "" }, ({ code }) => onCode(code));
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
        autoFocus={autoFocus}
        returnKeyType="go"
        onSubmitEditing={submit}
        style={styles.code}
      />
      <FormError control={control} />
      <Button label="Open invitation" busy={busy} onPress={submit} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Android would double the letters of a transformed field. A phone's keyboard types capitals here anyway.
  code: { letterSpacing: 2, ...Platform.select({ web: { textTransform: "uppercase" } as const }) },
});
