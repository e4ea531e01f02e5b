import type { Channel, Message } from "@partners/contracts/chats";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useAppNavigation } from "../../navigation";
import { useCompany } from "../../session";
import { Badge, Capsule, formatRecent, isolate, ListRow, Stack, Text } from "../../ui";
import { useCard } from "../cards/use-card";
import { snippetOf } from "./channels";
import { ChatAvatar } from "./ChatAvatar";
import { useOutbox } from "./outbox";
import { useChatFace } from "./useChatFace";

function Snippet({ channel, message }: { channel: Channel; message: Message }): ReactElement {
  const { card } = useCompany();
  const { displayName } = useCard(channel.companyId, message.senderCardId);
  const sender = message.senderCardId === card.id ? "You" : channel.teamId && displayName && isolate(displayName);
  return (
    <Text variant="secondary" color={channel.unread > 0 ? "secondary" : "muted"} numberOfLines={1}>
      {sender && message.state === "sent" ? `${sender}: ` : ""}
      {snippetOf(message)}
    </Text>
  );
}

export function ChannelRow({ channel }: { channel: Channel }): ReactElement {
  const { id: channelId, companyId, lastMessage, unread } = channel;
  const navigation = useAppNavigation();
  const { teams } = useCompany();
  const face = useChatFace(channel);
  const refused = useOutbox((queued) =>
    queued.some((message) => message.channelId === channelId && message.failure !== undefined),
  );
  const sharedTeam = !channel.teamId && teams.length > 1 && teams.find((team) => channel.teamIds.includes(team.id));
  const label = channel.readOnly ? "Read-only" : sharedTeam && sharedTeam.name;
  return (
    <ListRow
      compact
      title={face.name}
      unread={unread > 0}
      leading={<ChatAvatar face={face} size={40} />}
      tag={refused ? <Capsule label="Not sent" tone="error" /> : label ? <Capsule label={label} /> : null}
      subtitle={lastMessage ? <Snippet channel={channel} message={lastMessage} /> : "No messages yet"}
      trailing={
        lastMessage && (
          <Stack gap="xs" style={styles.trailing}>
            <Text variant="meta" color="muted">
              {formatRecent(lastMessage.sentAt)}
            </Text>
            <Badge count={unread} />
          </Stack>
        )
      }
      // In a browser the chat is built while the finger is still down.
      onPointerDown={() => navigation.preload("Conversation", { companyId, channelId })}
      onPress={() => navigation.navigate("Conversation", { companyId, channelId })}
    />
  );
}

const styles = StyleSheet.create({ trailing: { alignItems: "flex-end", alignSelf: "flex-start", paddingTop: 3 } });
