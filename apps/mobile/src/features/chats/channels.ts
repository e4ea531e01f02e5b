import { allPages } from "@partners/client/http";
import { Channel, type Message, ReadMark } from "@partners/contracts/chats";
import { queryOptions } from "@tanstack/react-query";
import { memoize, throttle } from "es-toolkit/function";
import { companyKey, perSession, refetch, type Session } from "../../session";

const RELOAD_EVERY_MS = 1000;

/** The app needs the members of direct chats only, and a team can have thousands. */
const ListedChannel = Channel.transform((channel) => (channel.teamId ? { ...channel, memberIds: [] } : channel));

export const channelsQuery = ({ api }: Session, id: string) =>
  queryOptions({
    queryKey: companyKey(id, "channels"),
    queryFn: (): Promise<Channel[]> =>
      allPages((query) => api.companies[":id"].channels.$get({ param: { id }, query }), ListedChannel),
  });

export const readMarksQuery = ({ api }: Session, companyId: string, id: string) =>
  queryOptions({
    queryKey: companyKey(companyId, "read-marks", id),
    queryFn: () => allPages((query) => api.channels[":id"].reads.$get({ param: { id }, query }), ReadMark),
    staleTime: 0,
    meta: { persist: false },
  });

const reloaderOf = perSession((session) =>
  memoize((companyId: string) => {
    const { queryKey } = channelsQuery(session, companyId);
    return throttle(() => void refetch(session.queryClient, { queryKey }), RELOAD_EVERY_MS, { signal: session.signal });
  }),
);

export const reloadChannels = (session: Session, companyId: string): void => reloaderOf(session)(companyId)();

/** Applies an event to the cached list. `patch` returns nothing when only the server can tell the result. */
export function patchChannel(
  session: Session,
  { companyId, channelId }: Pick<Message, "companyId" | "channelId">,
  patch: (channel: Channel) => Partial<Channel> | undefined,
): void {
  const { queryKey } = channelsQuery(session, companyId);
  const state = session.queryClient.getQueryState(queryKey);
  if (!state) return;
  const channel = state.data?.find(({ id }) => id === channelId);
  const change = channel && patch(channel);
  if (change) {
    const patched = state.data?.map((other) => (other === channel ? { ...channel, ...change } : other));
    session.queryClient.setQueryData(queryKey, patched);
  }
  if (!change || state.isInvalidated || state.fetchStatus === "fetching") reloadChannels(session, companyId);
}

export function snippetOf({ state, text, attachments }: Message): string {
  if (state === "deleted") return "Message deleted";
  return (text?.trim() || attachments.map((file) => file.fileName).join(", ")).slice(0, 200).replaceAll(/\s+/g, " ");
}
