import { unwrap } from "@partners/client/http";
import { Message } from "@partners/contracts/chats";
import { pageOf } from "@partners/contracts/common";
import { limits } from "@partners/contracts/limits";
import { queryOptions } from "@tanstack/react-query";
import { companyKey, refetch, type Session } from "../../session";

export type ChatPlace = Pick<Message, "companyId" | "channelId">;

/** The newest page and then all older ones, each oldest first. The device stores the first page of such a list. */
interface History {
  pages: Message[][];
  pageParams: [];
}

const NEWEST = limits.pageDefault;
const OLDER = 100;
const MessagePage = pageOf(Message);

export const messagesOf = (history?: History): Message[] => [
  ...(history?.pages[1] ?? []),
  ...(history?.pages[0] ?? []),
];

const historyOf = (messages: Message[]): History => ({
  pages: [messages.slice(-NEWEST), messages.slice(0, -NEWEST)],
  pageParams: [],
});

/** A known message stays the same object, so that its row does not render again. A deletion is never undone. */
function merge(known: Message[], arrived: Message[]): History {
  const bySeq = new Map(known.map((message) => [message.seq, message]));
  for (const message of arrived) {
    const old = bySeq.get(message.seq);
    if (!old || (old.state === "sent" && message.state === "deleted")) bySeq.set(message.seq, message);
  }
  return historyOf([...bySeq.values()].sort((a, b) => a.seq - b.seq));
}

async function fetchPage({ api }: Session, id: string, limit: number, before?: number): Promise<Message[]> {
  const query = { limit, ...(before && { before }) };
  return (await unwrap(api.channels[":id"].messages.$get({ param: { id }, query }), MessagePage)).items;
}

const keyOf = ({ companyId, channelId }: ChatPlace) => companyKey(companyId, "messages", channelId);

const cached = (session: Session, place: ChatPlace): Message[] =>
  messagesOf(session.queryClient.getQueryData<History>(keyOf(place)));

/** Reads back over all that is cached, which finds deletions too. After a long absence it starts afresh instead. */
async function catchUp(session: Session, place: ChatPlace): Promise<History> {
  const fetched = await fetchPage(session, place.channelId, NEWEST);
  for (;;) {
    const known = cached(session, place);
    const reached = fetched.at(-1)?.seq ?? 1;
    const missing = reached - (known[0]?.seq ?? reached);
    const older =
      missing > 0 && missing <= known.length + limits.pageMax
        ? await fetchPage(session, place.channelId, Math.min(missing, limits.pageMax), reached)
        : [];
    if (older.length === 0)
      return merge(
        known.filter((message) => message.seq >= reached),
        fetched,
      );
    fetched.push(...older);
  }
}

export const historyQuery = (session: Session, place: ChatPlace) =>
  queryOptions({
    queryKey: keyOf(place),
    queryFn: () => catchUp(session, place),
    staleTime: 0,
    structuralSharing: false,
  });

export async function loadOlder(session: Session, place: ChatPlace, oldest: number): Promise<void> {
  const older = await fetchPage(session, place.channelId, OLDER, oldest);
  const known = cached(session, place);
  if (known[0]?.seq === oldest)
    session.queryClient.setQueryData(keyOf(place), historyOf([...older.reverse(), ...known]));
}

/** For a chat that is closing: it opens at its newest page next time. */
export function forgetOlder(session: Session, place: ChatPlace): void {
  const known = cached(session, place);
  if (known.length > NEWEST) session.queryClient.setQueryData(keyOf(place), historyOf(known.slice(-NEWEST)));
}

/** Puts a new or deleted message into its chat's cached history, if there is one. */
export function recordMessage(session: Session, message: Message): void {
  const { queryClient } = session;
  const queryKey = keyOf(message);
  const query = queryClient.getQueryCache().find({ queryKey });
  if (!query) return;
  if (!query.state.data) return void refetch(queryClient, { queryKey });
  const known = cached(session, message);
  const leavesGap = message.seq > (known.at(-1)?.seq ?? 0) + 1;
  if (message.seq < (known[0]?.seq ?? 0) || (leavesGap && !query.isActive())) return;
  queryClient.setQueryData(queryKey, merge(known, [message]));
  if (!query.isActive()) forgetOlder(session, message);
  if (leavesGap) void queryClient.invalidateQueries({ queryKey });
}
