import { unwrap } from "@partners/client/http";
import { Member } from "@partners/contracts/cards";
import { pageOf } from "@partners/contracts/common";
import { limits } from "@partners/contracts/limits";
import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { companyKey, useSession } from "../../session";

const MemberPage = pageOf(Member);

/** The cards that share a team with you, your own too, by name. The first page shows at once and the rest follow. */
export function useMembers(companyId: string, teamId?: string | null): UseInfiniteQueryResult<Member[]> {
  const { api } = useSession();
  const members = useInfiniteQuery({
    queryKey: companyKey(companyId, "people", "list"),
    queryFn: ({ pageParam }) => {
      const query = { cursor: pageParam || undefined, limit: String(limits.pageMax) };
      return unwrap(api.companies[":id"].members.$get({ param: { id: companyId }, query }), MemberPage);
    },
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) =>
      pages.flatMap(({ items }) => (teamId ? items.filter(({ teamIds }) => teamIds.includes(teamId)) : items)),
  });
  const { hasNextPage, isFetching, isError, dataUpdatedAt, fetchNextPage } = members;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, isFetching, isError, dataUpdatedAt, fetchNextPage]);
  return members;
}
