import type { CardRow } from "../cards/schema";
import type { Work } from "../db/work";
import { peopleWhoSee } from "../memberships/audience";

/** Has every device that shows the card fetch it again. */
export async function announceBadge(work: Work, { id, companyId, userId }: CardRow): Promise<void> {
  work.publish(await peopleWhoSee(work, id), { type: "teams.changed", companyId });
  work.publish([userId], { type: "company.changed", companyId });
}
