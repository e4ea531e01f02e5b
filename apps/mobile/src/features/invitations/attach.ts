import type { Session } from "../../session";
import { refreshInvitations } from "./queries";

export function attachInvitations(session: Session): void {
  // The other two change where you stand with the inviting company.
  for (const type of ["invitations.changed", "access.changed", "company.left"] as const) {
    session.socket.on(type, () => void refreshInvitations(session));
  }
}
