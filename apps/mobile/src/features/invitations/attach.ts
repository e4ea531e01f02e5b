import type { Session } from "../../session";

export function attachInvitations(_session: Session): void {}
