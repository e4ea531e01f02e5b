import type { Session } from "../../session";

export function attachChats(_session: Session): void {}
