import { unwrap } from "@partners/client/http";
import { FORMER_MEMBER, Member, type ProfileCard } from "@partners/contracts/cards";
import { pageOf } from "@partners/contracts/common";
import { limits } from "@partners/contracts/limits";
import { queryOptions, useQuery } from "@tanstack/react-query";
import DataLoader from "dataloader";
import { memoize } from "es-toolkit/function";
import { cachedCompany, companyKey, perSession, type Session, useSession } from "../../session";

const MemberPage = pageOf(Member);

/** The rows of one screen ask for their cards one by one, and share a single request. */
const loaderOf = perSession(({ api }) =>
  memoize((id: string) => {
    async function load(cardIds: readonly string[]): Promise<(Member | null)[]> {
      const query = { ids: cardIds.join(), limit: String(limits.pageMax) };
      const { items } = await unwrap(api.companies[":id"].members.$get({ param: { id }, query }), MemberPage);
      return cardIds.map((cardId) => items.find((member) => member.id === cardId) ?? null);
    }
    return new DataLoader(load, {
      cache: false,
      maxBatchSize: limits.pageMax,
      batchScheduleFn: (run) => setTimeout(run),
    });
  }),
);

/** Null for somebody who left, or who no longer shares a team with you. */
export const cardQuery = (session: Session, companyId: string, cardId: string) =>
  queryOptions({
    queryKey: companyKey(companyId, "people", "card", cardId),
    queryFn: () => loaderOf(session)(companyId).load(cardId),
    staleTime: Infinity,
  });

export interface CardFace extends Pick<ProfileCard, "displayName" | "title" | "photoUrl" | "staff"> {
  former: boolean;
}

const loading: CardFace = { displayName: "", title: null, photoUrl: null, staff: false, former: false };
const unknown: CardFace = { ...loading, displayName: "Member" };
const former: CardFace = { ...loading, displayName: FORMER_MEMBER, former: true };

const faceOf = (card: ProfileCard | null): CardFace =>
  card
    ? { displayName: card.displayName, title: card.title, photoUrl: card.photoUrl, staff: card.staff, former: false }
    : former;

/** How a card looks now. The name is empty for the moment in which it loads. */
export function useCard(companyId: string, cardId: string): CardFace {
  const session = useSession();
  const { data, isError } = useQuery({ ...cardQuery(session, companyId, cardId), select: faceOf });
  if (data) return data;
  const own = cachedCompany(session, companyId)?.card;
  if (own?.id === cardId) return faceOf(own);
  return isError ? unknown : loading;
}

/** The same outside React, such as for a notification. */
export const fetchCard = (session: Session, companyId: string, cardId: string): Promise<CardFace> =>
  session.queryClient.fetchQuery(cardQuery(session, companyId, cardId)).then(faceOf, () => unknown);
