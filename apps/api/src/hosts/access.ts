import { and, eq } from "drizzle-orm";
import { cards, type CardRow } from "../cards/schema";
import { isAnyOf } from "../db/columns";
import { notFound } from "../http/refusal";
import type { Parts } from "../parts";
import { teams, type TeamRow } from "../teams/schema";

/** Refuses unless every one of the teams is the company's. */
export async function requireTeams({ db }: Parts, companyId: string, ids: readonly string[]): Promise<TeamRow[]> {
  const rows = await db
    .select()
    .from(teams)
    .where(and(eq(teams.companyId, companyId), isAnyOf(teams.id, ids)));
  if (rows.length < new Set(ids).size) throw notFound("Team");
  return rows;
}

/** Refuses unless every one of the cards is the company's. */
export async function requireMembers({ db }: Parts, companyId: string, ids: readonly string[]): Promise<CardRow[]> {
  const rows = await db
    .select()
    .from(cards)
    .where(and(eq(cards.companyId, companyId), isAnyOf(cards.id, ids)));
  if (rows.length < new Set(ids).size) throw notFound("Member");
  return rows;
}
