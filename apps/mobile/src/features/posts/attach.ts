import type { Session } from "../../session";

export function attachPosts(_session: Session): void {}
