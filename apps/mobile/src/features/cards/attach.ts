import type { Member, ProfileCard } from "@partners/contracts/cards";
import type { Page } from "@partners/contracts/common";
import type { InfiniteData, QueryKey } from "@tanstack/react-query";
import { throttle } from "es-toolkit/function";
import { companyKey, refetch, type Session } from "../../session";

const REFRESH_PAUSE_MS = 1000;

function applyCard({ queryClient }: Session, card: ProfileCard): void {
  function patch<Data>(queryKey: QueryKey, change: (data: Data) => Data): void {
    const state = queryClient.getQueryState<Data>(queryKey);
    // An answer that is still on its way may be older than this event.
    if (state?.fetchStatus === "fetching") void refetch(queryClient, { queryKey });
    // Writing to an outdated answer would mark it as fresh.
    else if (state?.data && !state.isInvalidated) queryClient.setQueryData(queryKey, change(state.data));
  }
  const changed = (member: Member): Member => (member.id === card.id ? { ...member, ...card } : member);
  patch(companyKey(card.companyId, "people", "card", card.id), changed);
  patch<InfiniteData<Page<Member>>>(companyKey(card.companyId, "people", "list"), (data) => ({
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: page.items.map(changed) })),
  }));
}

export function attachCards(session: Session): void {
  const { socket, queryClient, signal } = session;
  const outdated = new Set<string>();
  // A company that invites hundreds at once must not make each member reload the list hundreds of times.
  const refresh = throttle(
    () => {
      for (const companyId of outdated) void refetch(queryClient, { queryKey: companyKey(companyId, "people") });
      outdated.clear();
    },
    REFRESH_PAUSE_MS,
    { signal },
  );
  socket.on("card.updated", ({ card }) => applyCard(session, card));
  socket.on("teams.changed", ({ companyId }) => {
    outdated.add(companyId);
    refresh();
  });
}
