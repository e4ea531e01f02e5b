import type { Session } from "../../session";

export function attachAccount(_session: Session): void {}
