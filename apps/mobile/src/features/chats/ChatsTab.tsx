import type { Channel, Message } from "@partners/contracts/chats";
import { useQuery } from "@tanstack/react-query";
import { orderBy } from "es-toolkit/array";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "../../navigation";
import { useCompany, useSession, useTeamFilter } from "../../session";
import {
  Badge,
  Capsule,
  EmptyState,
  FLOATING_CLEARANCE,
  FloatingButton,
  formatRecent,
  List,
  ListRow,
  QueryView,
  Stack,
  Text,
} from "../../ui";
import { useCard } from "../cards/use-card";
import { channelsQuery, snippetOf } from "./channels";
import { ChatAvatar } from "./ChatAvatar";
import { NewChatSheet } from "./NewChatSheet";
import { useOutbox } from "./outbox";
import { useChatFace } from "./useChatFace";

function Snippet({ channel, message }: { channel: Channel; message: Message }): ReactElement {
  const { card } = useCompany();
  const { displayName } = useCard(channel.companyId, message.senderCardId);
  const sender = message.senderCardId === card.id ? "You" : channel.teamId && displayName;
  return (
    <Text variant="secondary" color={channel.unread > 0 ? "secondary" : "muted"} numberOfLines={1}>
      {sender && message.state === "sent" ? `${sender}: ` : ""}
      {snippetOf(message)}
    </Text>
  );
}

function ChannelRow({ channel }: { channel: Channel }): ReactElement {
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
      onPress={() => navigation.navigate("Conversation", { companyId, channelId })}
    />
  );
}

export function ChatsTab({ companyId }: { companyId: string }): ReactElement {
  const session = useSession();
  const channels = useQuery(channelsQuery(session, companyId));
  const [teamId] = useTeamFilter();
  const [choosing, setChoosing] = useState(false);
  // Opening a direct chat shows the other person nothing until something is said in it.
  const unused = channels.data?.filter(({ kind, lastMessage }) => kind === "direct" && !lastMessage) ?? [];
  const hiddenIds = useOutbox((queued) =>
    unused.flatMap(({ id }) => (queued.some(({ channelId }) => channelId === id) ? [] : id)).join(),
  );
  const isListed = ({ id, teamIds }: Channel): boolean =>
    (!teamId || teamIds.includes(teamId)) && !hiddenIds.includes(id);
  return (
    <View style={styles.fill}>
      <QueryView query={channels}>
        {(all) => (
          <List
            data={orderBy(all.filter(isListed), ["lastActivityAt"], ["desc"])}
            keyExtractor={(channel) => channel.id}
            renderItem={({ item }) => <ChannelRow channel={item} />}
            contentContainerStyle={styles.list}
            ListEmptyComponent={
              <EmptyState icon="message-circle" message="Chats appear here once the company adds you to a team." />
            }
          />
        )}
      </QueryView>
      <FloatingButton icon="plus" label="New chat" onPress={() => setChoosing(true)} />
      <NewChatSheet visible={choosing} onClose={() => setChoosing(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingBottom: FLOATING_CLEARANCE },
  trailing: { alignItems: "flex-end", alignSelf: "flex-start", paddingTop: 3 },
});
