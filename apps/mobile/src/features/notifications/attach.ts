import { AppState } from "react-native";
import { cachedCompanies, type Session, totalUnread, watchCompanies } from "../../session";
import { notifierOf } from "./notifier";

export function attachNotifications(session: Session): void {
  const notifier = notifierOf(session);

  function update(): void {
    const { sharingWith } = session.state.getState();
    notifier.setBadge(totalUnread(cachedCompanies(session).filter(({ id }) => id === (sharingWith ?? id))));
    notifier.reschedule();
  }

  watchCompanies(session, update);
  // A permission or the clock may have changed meanwhile, and the system redoes nothing by itself.
  const foreground = AppState.addEventListener("change", (status) => {
    if (status !== "active") return;
    notifier.forgetSchedule();
    update();
  });
  session.onEnd(() => foreground.remove());
  session.state.subscribe(({ sharingWith }, before) => {
    if (sharingWith === before.sharingWith) return;
    if (sharingWith) notifier.dismissAllBut(sharingWith);
    update();
  });
  session.onPurge((purge) => {
    if (purge.scope !== "account") return notifier.clear(purge.companyId);
    notifier.setBadge(0);
    return notifier.clear();
  });
}
