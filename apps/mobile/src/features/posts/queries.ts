import { allPages, unwrap } from "@partners/client/http";
import { type Page, pageOf } from "@partners/contracts/common";
import { Reply, Topic } from "@partners/contracts/posts";
import { type InfiniteData, infiniteQueryOptions, queryOptions } from "@tanstack/react-query";
import { companyKey, type Session } from "../../session";

const TopicPage = pageOf(Topic);

export type TopicPages = InfiniteData<Page<Topic>>;

export const topicListsKey = (companyId: string) => companyKey(companyId, "topics");

/** Of one team, or of all the person's teams. */
export const topicsQuery = ({ api }: Session, companyId: string, teamId: string | null) =>
  infiniteQueryOptions({
    queryKey: [...topicListsKey(companyId), teamId],
    queryFn: ({ pageParam }) => {
      const query = { cursor: pageParam || undefined, teamId: teamId ?? undefined };
      return unwrap(api.companies[":id"].topics.$get({ param: { id: companyId }, query }), TopicPage);
    },
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
  });

export const topicQuery = ({ api, queryClient }: Session, companyId: string, id: string) =>
  queryOptions({
    queryKey: companyKey(companyId, "topic", id),
    queryFn: () => unwrap(api.topics[":id"].$get({ param: { id } }), Topic),
    // The list's copy opens the screen at once, also offline.
    initialData: () =>
      queryClient
        .getQueriesData<TopicPages>({ queryKey: topicListsKey(companyId) })
        .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
        .find((topic) => topic.id === id),
    initialDataUpdatedAt: 0,
  });

export const repliesQuery = ({ api }: Session, companyId: string, id: string) =>
  queryOptions({
    queryKey: companyKey(companyId, "replies", id),
    queryFn: () => allPages((query) => api.topics[":id"].replies.$get({ param: { id }, query }), Reply),
  });
