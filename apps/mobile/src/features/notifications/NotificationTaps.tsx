import { NavigationContainerRefContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent } from "react";
import * as z from "zod";
import { useOpen } from "../../navigation";
import { addressOf } from "../../navigation/links";
import { notifications } from "../../platform/notifications";
import { type Session, useCompanies, useSession } from "../../session";
import { notifierOf } from "./notifier";

const ASKED = "notifications-asked";

async function askOnce({ storage }: Session): Promise<void> {
  if (await storage.get(ASKED, z.boolean())) return;
  await storage.set(ASKED, true);
  if ((await notifications.permission()) === "undetermined") await notifications.ask();
}

/** Opens what a tapped notification names, tells the notifier what is in front, and asks leave after the first company. */
export function NotificationTaps(): null {
  const session = useSession();
  const container = use(NavigationContainerRefContext);
  const open = useEffectEvent(useOpen());
  const joined = Boolean(useCompanies().data?.length);

  useEffect(() => notifications.onTap((path) => open(path)), []);

  useEffect(() => {
    const report = (): void => {
      const state = container?.getRootState();
      if (state) notifierOf(session).view(addressOf(state));
    };
    report();
    return container?.addListener("state", report);
  }, [container, session]);

  useEffect(() => {
    if (joined) askOnce(session).catch(console.warn);
  }, [joined, session]);
  return null;
}
