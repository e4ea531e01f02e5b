import { allPages } from "@partners/client/http";
import { Company } from "@partners/contracts/companies";
import { QueryObserver, queryOptions } from "@tanstack/react-query";
import { orderBy } from "es-toolkit/array";
import * as z from "zod";
import { accountKey, companyKey, refetch } from "./queries";
import { perSession, type Session } from "./session";

const REFRESH_PAUSE_MS = 300;
const COMPANIES = accountKey("companies");
const MEMBERSHIP_KEYS = /^company\/[^/]+\/membership$/;

const Membership = z.object({ companyId: z.string(), cardId: z.string(), teamIds: z.array(z.string()) });

/** Purges whatever the device holds that the server no longer lists, however long the device was away. */
async function reconcile(session: Session, companies: Company[]): Promise<void> {
  const unrecorded = new Map(companies.map((company) => [company.id, company]));
  for (const { companyId, cardId, teamIds } of (await session.storage.find(MEMBERSHIP_KEYS, Membership)).values()) {
    const company = unrecorded.get(companyId);
    const lost = teamIds.filter((id) => !company?.teams.some((team) => team.id === id));
    if (company?.card.id !== cardId) await session.purge({ scope: "company", companyId });
    else if (lost.length > 0) await session.purge({ scope: "teams", companyId, teamIds: lost });
    else if (company.teams.length === teamIds.length) unrecorded.delete(companyId);
  }
  const record = ({ id, card, teams }: Company): Promise<void> => {
    const storage = session.storage.company(id);
    storage.reopen();
    return storage.set("membership", { companyId: id, cardId: card.id, teamIds: teams.map((team) => team.id) });
  };
  await Promise.all([...unrecorded.values()].map(record)).catch(console.warn);
}

export const companiesQuery = (session: Session) =>
  queryOptions({
    queryKey: COMPANIES,
    queryFn: async ({ signal }) => {
      const companies = await allPages((query) => session.api.companies.$get({ query }), Company);
      // An answer that was overtaken must not purge a company that has been joined since.
      if (!signal.aborted) await reconcile(session, companies);
      return orderBy(companies, ["lastActivityAt"], ["desc"]);
    },
  });

export const cachedCompanies = (session: Session): Company[] =>
  session.queryClient.getQueryData(companiesQuery(session).queryKey) ?? [];

export const cachedCompany = (session: Session, companyId: string): Company | undefined =>
  cachedCompanies(session).find((company) => company.id === companyId);

function updateCompanies(session: Session, update: (companies: Company[]) => Company[]): void {
  session.queryClient.setQueryData(companiesQuery(session).queryKey, (companies) => companies && update(companies));
}

export function patchCompany(session: Session, companyId: string, patch: Partial<Company>): void {
  updateCompanies(session, (companies) =>
    companies.map((company) => (company.id === companyId ? { ...company, ...patch } : company)),
  );
}

/** Resolves once the list is fresh. After joining a company, wait for it before opening the workspace. */
export const reloadCompanies = (session: Session): Promise<void> =>
  refetch(session.queryClient, { queryKey: COMPANIES });

const refresher = perSession((session) => {
  let wanted = false;
  let running = false;
  return async (): Promise<void> => {
    wanted = true;
    if (running) return;
    running = true;
    while (wanted && !session.signal.aborted) {
      wanted = false;
      await reloadCompanies(session);
      await new Promise((resolve) => setTimeout(resolve, REFRESH_PAUSE_MS));
    }
    running = false;
  };
});

/** Call it whenever a count on Companies may have changed. A burst of calls costs few requests. */
export const refreshCompanies = (session: Session): void => void refresher(session)();

export function watchCompanies(session: Session, onChange: (companies: Company[]) => void): void {
  const observer = new QueryObserver(session.queryClient, {
    ...companiesQuery(session),
    notifyOnChangeProps: ["data"],
  });
  session.onEnd(observer.subscribe(({ data }) => data && onChange(data)));
}

export async function forgetCompany(session: Session, companyId: string): Promise<void> {
  await session.queryClient.cancelQueries({ queryKey: COMPANIES });
  updateCompanies(session, (companies) => companies.filter((company) => company.id !== companyId));
  await session.purge({ scope: "company", companyId });
  refreshCompanies(session);
}

export function followCompanies(session: Session): void {
  const { socket, queryClient } = session;
  const refresh = (): void => refreshCompanies(session);
  // An observer keeps the list live while no screen shows it.
  watchCompanies(session, () => undefined);
  socket.on("company.changed", refresh);
  socket.on("teams.changed", refresh);
  socket.on("company.left", ({ companyId }) => void forgetCompany(session, companyId));
  socket.on("access.changed", ({ companyId }) => {
    refresh();
    void refetch(queryClient, { queryKey: companyKey(companyId) });
  });
  socket.on("card.updated", ({ card }) => {
    if (cachedCompany(session, card.companyId)?.card.id === card.id) refresh();
  });
}

/** What the bottom tab and the app icon show. A muted company keeps its own count and stays out of this one. */
export const totalUnread = (companies: Company[]): number =>
  companies.reduce((total, company) => total + (company.muted ? 0 : company.unread), 0);
