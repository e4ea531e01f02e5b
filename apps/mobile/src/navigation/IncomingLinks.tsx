import { useEffect, useEffectEvent } from "react";
import * as z from "zod";
import { watchLinks } from "../platform/links";
import { useAccounts } from "../session";
import type { Accounts } from "../session/accounts";
import { useDialogs } from "../ui";
import { useOpen } from "./hooks";
import { awaitsSignIn, parseLink } from "./links";

const PENDING = "pending-link";

/** Stored, so that it also outlasts an app that is killed halfway through signing up. */
export const keepForSignIn = (accounts: Accounts, path: string): Promise<void> => accounts.storage.set(PENDING, path);

export const pendingLink = (accounts: Accounts): Promise<string | undefined> =>
  accounts.storage.get(PENDING, z.string());

/** Follows the links that open the app, now or once the person has signed in. */
export function IncomingLinks(): null {
  const accounts = useAccounts();
  const { confirm } = useDialogs();
  const open = useOpen();

  const resume = useEffectEvent(async () => {
    const path = await pendingLink(accounts);
    if (path && open(path)) await accounts.storage.remove(PENDING);
  });

  const follow = useEffectEvent(async (url: string) => {
    const link = parseLink(url);
    if (!link) return;
    const { server, session } = accounts.state.getState();
    if (!link.server || link.server === server) {
      if (!open(link.path) && awaitsSignIn(link.path)) await keepForSignIn(accounts, link.path);
      return;
    }
    const leaving = session ? ` You will be signed out of ${new URL(server).host}, and lose any unsent text.` : "";
    const agreed = await confirm({
      title: "Open another server?",
      message: `This link belongs to ${new URL(link.server).host}. Go on only if you trust it.${leaving}`,
      confirmLabel: "Use that server",
    });
    if (!agreed) return;
    await accounts.signOut();
    await keepForSignIn(accounts, link.path);
    await accounts.chooseServer(link.server);
  });

  useEffect(() => {
    void resume();
    return watchLinks((url) => void follow(url));
  }, []);
  return null;
}
