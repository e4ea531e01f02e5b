import type { Channel } from "@partners/contracts/chats";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { type NativeScrollEvent, StyleSheet, View } from "react-native";
import { useCompany, useOnline, useSession } from "../../session";
import { space } from "../../theme";
import { Button, Capsule, plural } from "../../ui";
import { type Entry, isQueued, keyOfEntry, leadOf } from "./entries";
import { loadOlder } from "./history";
import { MessageRow } from "./MessageRow";
import { useInView } from "./useInView";

/** Of the list's height. Within it, the list follows new messages and they count as read. */
const NEAR_END = 0.25;
const keepPlace = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END,
  animateAutoScrollToBottom: false,
};

const isNearEnd = ({ contentSize, contentOffset, layoutMeasurement: { height } }: NativeScrollEvent): boolean =>
  contentSize.height - contentOffset.y - height <= height * NEAR_END;

/** Marks what is shown as read, again after a lost connection. */
function useMarkRead({ id: channelId, unread }: Channel, seq: number, atEnd: boolean): void {
  const { socket } = useSession();
  const due = useInView() && atEnd && unread > 0;
  useEffect(() => {
    if (!due) return undefined;
    const mark = (): boolean => socket.send({ type: "read", channelId, seq });
    mark();
    return socket.on("ready", mark);
  }, [socket, channelId, seq, due]);
}

export function MessageList({ channel, entries }: { channel: Channel; entries: Entry[] }): ReactElement {
  const session = useSession();
  const ownCardId = useCompany().card.id;
  const online = useOnline();
  const list = useRef<FlashListRef<Entry>>(null);
  const [atEnd, setAtEnd] = useState(true);
  const older = useMutation({
    mutationFn: () => loadOlder(session, { companyId: channel.companyId, channelId: channel.id }),
  });
  const seqs = entries.flatMap((entry) => (isQueued(entry) ? [] : entry.seq));
  const hasOlder = (seqs[0] ?? 1) > 1;
  // A row's heading depends on the message before it. Withholding the oldest keeps it from changing as pages arrive.
  const withheld = hasOlder && seqs.length > 1 ? 1 : 0;
  useMarkRead(channel, seqs.at(-1) ?? 0, atEnd);

  const last = entries.at(-1);
  const justWritten = last && isQueued(last) ? last.position : 0;
  const shownPosition = useRef(justWritten);
  useEffect(() => {
    if (justWritten > shownPosition.current && !atEnd) list.current?.scrollToEnd({ animated: false });
    shownPosition.current = justWritten;
  }, [justWritten, atEnd]);

  return (
    <View style={styles.fill}>
      <FlashList
        ref={list}
        data={entries.slice(withheld)}
        keyExtractor={keyOfEntry}
        renderItem={({ item, index }) => (
          <MessageRow
            entry={item}
            lead={leadOf(item, entries[index + withheld - 1])}
            own={item.senderCardId === ownCardId}
          />
        )}
        maintainVisibleContentPosition={keepPlace}
        onStartReached={() => hasOlder && !older.isPending && older.mutate()}
        onStartReachedThreshold={0.5}
        onScroll={({ nativeEvent }) => setAtEnd(isNearEnd(nativeEvent))}
        onLayout={() => atEnd && list.current?.scrollToEnd({ animated: false })}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {/* Floats, because a header would be replaced by rows of another height and shift the list. */}
      {atEnd || !hasOlder ? null : (
        <View style={styles.start}>
          {older.isPending ? <Capsule label="Loading earlier messages…" /> : null}
          {older.isError ? (
            <Button
              small
              kind="secondary"
              label="Load earlier messages"
              disabled={!online}
              onPress={() => older.mutate()}
            />
          ) : null}
        </View>
      )}
      {atEnd ? null : (
        <View style={styles.latest}>
          <Button
            small
            icon="chevron-down"
            label={channel.unread > 0 ? plural(channel.unread, "new message") : "Latest"}
            onPress={() => list.current?.scrollToEnd({ animated: false })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  start: { position: "absolute", top: space.sm, alignSelf: "center" },
  latest: { position: "absolute", right: space.lg, bottom: space.sm },
});
