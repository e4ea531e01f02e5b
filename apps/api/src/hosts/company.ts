import type { Page, PageQuery } from "@partners/contracts/common";
import type { CompanyProfile } from "@partners/contracts/companies";
import type { NewCompany, NewCompanyKey } from "@partners/contracts/hosts";
import { eq, sql } from "drizzle-orm";
import { record, type Actor } from "../audit/record";
import { companies } from "../companies/schema";
import { companyProfileView } from "../companies/views";
import { only } from "../db/columns";
import { transact, type Work } from "../db/work";
import { NameCursor, readCursor, toPage } from "../http/paging";
import { found } from "../http/refusal";
import { peopleInCompany } from "../memberships/audience";
import type { Parts } from "../parts";
import { discardImages, storeImage } from "../storage/images";
import { createKey, mintKey } from "./keys";
import { inCompany } from "./turns";

type CompanyRow = typeof companies.$inferSelect;

const companyRow = async ({ db }: Parts, id: string): Promise<CompanyRow> =>
  found((await db.select().from(companies).where(eq(companies.id, id)))[0], "Company");

export const getProfile = async (parts: Parts, id: string): Promise<CompanyProfile> =>
  companyProfileView(parts, await companyRow(parts, id));

export function createCompany(parts: Parts, name: string): Promise<NewCompany> {
  return transact(parts, async (work) => {
    const company = only(await work.db.insert(companies).values({ name, createdAt: work.now }).returning());
    const operator: Actor = { companyId: company.id, name: "operator" };
    await record(work, operator, "company.created", [{ id: company.id, details: { name } }]);
    const { apiKey } = await mintKey(work, operator, "First key");
    return { company: companyProfileView(work, company), apiKey };
  });
}

export async function listAllCompanies(parts: Parts, query: PageQuery): Promise<Page<CompanyProfile>> {
  const after = readCursor(query.cursor, NameCursor);
  const rows = await parts.db
    .select()
    .from(companies)
    .where(after && sql`(${companies.name}, ${companies.id}) > (${after[0]}, ${after[1]})`)
    .orderBy(companies.name, companies.id)
    .limit(query.limit + 1);
  return toPage(
    rows,
    query.limit,
    (row) => [row.name, row.id],
    (row) => companyProfileView(parts, row),
  );
}

export async function replaceLostKey(parts: Parts, companyId: string, name: string): Promise<NewCompanyKey> {
  await companyRow(parts, companyId);
  return createKey(parts, { companyId, name: "operator" }, name);
}

async function change(work: Work, host: Actor, action: string, values: Partial<CompanyRow>): Promise<CompanyProfile> {
  const { companyId } = host;
  const company = only(await work.db.update(companies).set(values).where(eq(companies.id, companyId)).returning());
  await record(work, host, action, [{ id: companyId, details: { name: company.name } }]);
  work.publish(await peopleInCompany(work, companyId), { type: "company.changed", companyId });
  return companyProfileView(work, company);
}

export const renameCompany = (parts: Parts, host: Actor, name: string): Promise<CompanyProfile> =>
  inCompany(parts, host, (work) => change(work, host, "company.renamed", { name }));

/** `null` removes the logo. */
export async function setLogo(parts: Parts, host: Actor, bytes: Uint8Array | null): Promise<CompanyProfile> {
  const logoKey = bytes && (await storeImage(parts, "logo", bytes));
  return inCompany(parts, host, async (work) => {
    await discardImages(work, [(await companyRow(work, host.companyId)).logoKey]);
    return change(work, host, logoKey ? "company.logo_set" : "company.logo_removed", { logoKey });
  });
}
