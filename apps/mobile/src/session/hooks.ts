import type { Company } from "@partners/contracts/companies";
import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { createContext, use } from "react";
import { useStore } from "zustand";
import type { Accounts } from "./accounts";
import { companiesQuery } from "./companies";
import { companyKey } from "./queries";
import type { Session, SessionState } from "./session";

export const AccountsContext = createContext<Accounts | null>(null);
export const SessionContext = createContext<Session | null>(null);
export const CompanyContext = createContext<Company | null>(null);

function provided<Value>(value: Value | null, what: string): Value {
  if (value === null) throw new Error(`This screen needs ${what}`);
  return value;
}

export const useAccounts = (): Accounts => provided(use(AccountsContext), "the app around it");

export const useSession = (): Session => provided(use(SessionContext), "a signed-in account");

/** The company of the screen, with your card and teams there. Only on routes whose access is `member`. */
export const useCompany = (): Company => provided(use(CompanyContext), "a company");

export const useSessionState = <Part>(select: (state: SessionState) => Part): Part =>
  useStore(useSession().state, select);

export const useOnline = (): boolean => useSessionState((state) => state.reachable);

/** Your companies by recent activity. While you share your screen, only the one that is watching. */
export function useCompanies(): UseQueryResult<Company[]> {
  const session = useSession();
  const sharingWith = useSessionState((state) => state.sharingWith);
  return useQuery({
    ...companiesQuery(session),
    select: (companies) => (sharingWith ? companies.filter((company) => company.id === sharingWith) : companies),
  });
}

/** The team that the workspace's lists are narrowed to, or null for all. */
export function useTeamFilter(): [string | null, (teamId: string | null) => void] {
  const { queryClient } = useSession();
  const { id, teams } = useCompany();
  const queryKey = companyKey(id, "team-filter");
  const { data } = useQuery<string | null>({ queryKey, queryFn: skipToken, meta: { persist: false } });
  const chosen = teams.length > 1 ? teams.find((team) => team.id === data) : undefined;
  return [chosen?.id ?? null, (teamId) => queryClient.setQueryData(queryKey, teamId)];
}
