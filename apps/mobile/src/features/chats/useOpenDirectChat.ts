import { messageOf } from "@partners/client/errors";
import { unwrap } from "@partners/client/http";
import { Channel } from "@partners/contracts/chats";
import { useAppNavigation } from "../../navigation";
import { useSession } from "../../session";
import { useDialogs } from "../../ui";
import { channelsQuery } from "./channels";

/** Opens the direct chat with a card, starting it if need be. One that is cached opens offline too. */
export function useOpenDirectChat(companyId: string): (cardId: string) => Promise<void> {
  const session = useSession();
  const navigation = useAppNavigation();
  const { toast } = useDialogs();

  async function chatWith(cardId: string): Promise<Channel> {
    const { api, queryClient } = session;
    const { queryKey } = channelsQuery(session, companyId);
    const known = queryClient.getQueryData(queryKey)?.find((channel) => channel.memberIds.includes(cardId));
    if (known) return known;
    const request = api.companies[":id"].channels.$post({ param: { id: companyId }, json: { cardId } });
    const made = await unwrap(request, Channel);
    queryClient.setQueryData(
      queryKey,
      (channels) => channels && [made, ...channels.filter(({ id }) => id !== made.id)],
    );
    void queryClient.invalidateQueries({ queryKey });
    return made;
  }

  return (cardId) =>
    chatWith(cardId).then(
      ({ id }) => navigation.navigate("Conversation", { companyId, channelId: id }),
      (error: unknown) => toast(messageOf(error)),
    );
}
