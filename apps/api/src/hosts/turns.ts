import type { Actor } from "../audit/record";
import { transact, type Work } from "../db/work";
import { lockMemberships } from "../memberships/access";
import type { Parts } from "../parts";

/** A company's writes take turns with one another, and with its people's joining and leaving. */
export const inCompany = <Result>(
  parts: Parts,
  { companyId }: Actor,
  perform: (work: Work) => Promise<Result>,
): Promise<Result> =>
  transact(parts, async (work) => {
    await lockMemberships(work, companyId);
    return perform(work);
  });
