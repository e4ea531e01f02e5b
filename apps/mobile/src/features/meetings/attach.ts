import type { Session } from "../../session";

export function attachMeetings(_session: Session): void {}
