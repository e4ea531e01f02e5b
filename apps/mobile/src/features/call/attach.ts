import type { Session } from "../../session";

export function attachCall(_session: Session): void {}
