import type { Channel } from "@partners/contracts/chats";
import { useQuery } from "@tanstack/react-query";
import { orderBy } from "es-toolkit/array";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSession, useTeamFilter } from "../../session";
import { EmptyState, FLOATING_CLEARANCE, FloatingButton, List, QueryView } from "../../ui";
import { ChannelRow } from "./ChannelRow";
import { channelsQuery } from "./channels";
import { NewChatSheet } from "./NewChatSheet";
import { useOutbox } from "./outbox";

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
});
