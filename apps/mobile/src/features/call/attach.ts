import type { Session } from "../../session";
import { currentCallOf } from "./current";

export function attachCall(session: Session): void {
  const current = currentCallOf(session);
  session.onEnd(() => current.getState().call?.end("left"));
  session.onPurge((purge) => {
    const { call } = current.getState();
    if (purge.scope === "account" || purge.companyId !== call?.companyId) return;
    if (purge.scope === "company" || purge.teamIds.includes(call.teamId)) call.end("removed");
  });
}
