import type { Session } from "../../session";
import { plural } from "../../ui";

/** A sentence about the text that would be lost, or nothing. */
export async function unsentWarning(session: Session, companyId?: string): Promise<string> {
  const count = await session.unsent(companyId);
  return count > 0 ? `${plural(count, "unsent message or draft", "unsent messages or drafts")} will be lost. ` : "";
}
