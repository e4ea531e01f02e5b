export {
  cachedCompanies,
  cachedCompany,
  forgetCompany,
  patchCompany,
  refreshCompanies,
  reloadCompanies,
  totalUnread,
  watchCompanies,
} from "./companies";
export { useAccounts, useCompanies, useCompany, useOnline, useSession, useSessionState, useTeamFilter } from "./hooks";
export { accountKey, companyKey, refetch } from "./queries";
export { perSession, type Session } from "./session";
