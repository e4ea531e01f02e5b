import type { ReactElement } from "react";
import * as z from "zod";
import { ServerAddress } from "../../navigation/links";
import { useAccounts } from "../../session";
import { Button, FormError, FormField, Sheet, useSchemaForm } from "../../ui";

const ServerForm = z.object({ server: ServerAddress });

export function ServerSheet({ server, onClose }: { server: string; onClose: () => void }): ReactElement {
  const accounts = useAccounts();
  const { control, submit, busy } = useSchemaForm(ServerForm, { server }, async (chosen) => {
    if (chosen.server !== server) await accounts.chooseServer(chosen.server);
    onClose();
  });
  return (
    <Sheet visible layout="form" title="Server" onClose={onClose}>
      <FormField
        control={control}
        name="server"
        label="Server address"
        hint="It is the first part of your invitation link."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button label="Use this server" busy={busy} onPress={submit} />
    </Sheet>
  );
}
