import type { Reply, Topic } from "@partners/contracts/posts";
import type { QueryKey } from "@tanstack/react-query";
import { refetch, type Session } from "../../session";
import { repliesQuery, topicListsKey, type TopicPages, topicQuery } from "./queries";

/** An answer that is already on its way may predate the change, so it is asked for again. */
function change<Data>({ queryClient }: Session, queryKey: QueryKey, update: (data: Data) => Data): void {
  queryClient.setQueryData<Data>(queryKey, (data) => data && update(data));
  if (queryClient.isFetching({ queryKey }) > 0) void refetch(queryClient, { queryKey });
}

function changeLists(
  session: Session,
  companyId: string,
  update: (list: TopicPages, teamId: unknown) => TopicPages,
): void {
  for (const { queryKey } of session.queryClient.getQueryCache().findAll({ queryKey: topicListsKey(companyId) })) {
    change<TopicPages>(session, queryKey, (list) => update(list, queryKey.at(-1)));
  }
}

const withItems = (list: TopicPages, update: (items: Topic[], index: number) => Topic[]): TopicPages => ({
  ...list,
  pages: list.pages.map((page, index) => ({ ...page, items: update(page.items, index) })),
});

/** Changes a topic wherever it is cached, without moving it. */
export function patchTopic(session: Session, companyId: string, topicId: string, patch: Partial<Topic>): void {
  const patched = (topic: Topic): Topic => (topic.id === topicId ? { ...topic, ...patch } : topic);
  change(session, topicQuery(session, companyId, topicId).queryKey, patched);
  changeLists(session, companyId, (list) => withItems(list, (items) => items.map(patched)));
}

/** Puts a topic with new activity on top of its lists. */
export function raiseTopic(session: Session, topic: Topic): void {
  const newest = (held: Topic | undefined): Topic => (held && held.seq > topic.seq ? held : topic);
  change(session, topicQuery(session, topic.companyId, topic.id).queryKey, newest);
  changeLists(session, topic.companyId, (list, teamId) => {
    const held = list.pages.flatMap((page) => page.items).find(({ id }) => id === topic.id);
    if ((teamId && teamId !== topic.teamId) || (held && held.seq >= topic.seq)) return list;
    return withItems(list, (items, index) => [...(index === 0 ? [topic] : []), ...items.filter((one) => one !== held)]);
  });
}

export function storeReply(session: Session, reply: Reply): void {
  change<Reply[]>(session, repliesQuery(session, reply.companyId, reply.topicId).queryKey, (replies) =>
    [...replies.filter(({ id }) => id !== reply.id), reply].sort((a, b) => a.seq - b.seq),
  );
}
