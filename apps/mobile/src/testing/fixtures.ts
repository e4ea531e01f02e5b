import type { ProfileCard } from "@partners/contracts/cards";
import type { Company } from "@partners/contracts/companies";

const LONG_AGO = "2020-01-06T09:00:00.000Z";

export const aCard = (companyId: string, changes: Partial<ProfileCard> = {}): ProfileCard => ({
  id: `card-${companyId}`,
  companyId,
  displayName: "Mei Lin",
  title: "Account manager",
  email: null,
  phone: null,
  photoUrl: null,
  staff: false,
  updatedAt: LONG_AGO,
  ...changes,
});

/** Its id is its name in lower case, its card's `card-ID` and its team's `team-ID`. */
export function aCompany(name: string, changes: Partial<Company> = {}): Company {
  const id = name.toLowerCase();
  return {
    id,
    name,
    logoUrl: null,
    joinedAt: LONG_AGO,
    muted: false,
    meetingMail: true,
    card: aCard(id),
    teams: [{ id: `team-${id}`, name: "Suppliers" }],
    unread: 0,
    unreadTopics: 0,
    liveMeetings: 0,
    lastActivityAt: LONG_AGO,
    ...changes,
  };
}
