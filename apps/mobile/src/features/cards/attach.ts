import type { Session } from "../../session";

export function attachCards(_session: Session): void {}
