import type { ReactElement } from "react";
import type { Target } from "../../navigation";
import { keepForSignIn } from "../../navigation/IncomingLinks";
import { pathOf } from "../../navigation/links";
import { useAccounts, useSession } from "../../session";
import { Button, useDialogs } from "../../ui";
import { unsentWarning } from "../settings/unsent";

/** Signs out, and comes back to `returnTo` once somebody has signed in. */
export function SwitchAccountButton({ returnTo }: { returnTo: Target }): ReactElement {
  const accounts = useAccounts();
  const session = useSession();
  const { confirm } = useDialogs();
  async function switchAccount(): Promise<void> {
    const message = `${await unsentWarning(session)}You will be signed out, and brought back here after signing in.`;
    if (!(await confirm({ title: "Switch account?", message, confirmLabel: "Sign out" }))) return;
    await accounts.signOut();
    await keepForSignIn(accounts, pathOf(returnTo));
  }
  return <Button kind="secondary" label="Switch account" onPress={switchAccount} />;
}
