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
