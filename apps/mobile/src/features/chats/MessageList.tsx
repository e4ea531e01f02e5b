import type { Channel, ReadMark } from "@partners/contracts/chats";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useCompany, useOnline, useSession } from "../../session";
import { space } from "../../theme";
import { Button, Capsule, List, type ListHandle, plural } from "../../ui";
import { type Entry, isQueued, isSent, keyOfEntry, type Lead, leadOf, readersOf } from "./entries";
import { loadOlder } from "./history";
import { MessageRow, ONE_LINE_HEIGHTS } from "./MessageRow";
import { useMarkRead } from "./useMarkRead";

interface Props {
  channel: Channel;
  entries: Entry[];
  marks: ReadMark[] | undefined;
}

export function MessageList({ channel, entries, marks }: Props): ReactElement {
  const session = useSession();
  const ownCardId = useCompany().card.id;
  const online = useOnline();
  const list = useRef<ListHandle>(null);
  const [atEnd, setAtEnd] = useState(true);
  const older = useMutation({
    mutationFn: (before: number) => loadOlder(session, { companyId: channel.companyId, channelId: channel.id }, before),
  });
  const oldest = entries.find(isSent)?.seq ?? 1;
  const newest = entries.findLast(isSent)?.seq ?? 0;
  const hasOlder = oldest > 1;
  // A row's heading depends on the message before it. Withholding the oldest keeps it from changing as pages arrive.
  const withheld = hasOlder && newest > oldest ? 1 : 0;
  const leadAt = (index: number): Lead => leadOf(entries, index + withheld);
  useMarkRead(channel, newest, atEnd);

  const last = entries.at(-1);
  const justWritten = last && isQueued(last) ? last.position : 0;
  const shownPosition = useRef(justWritten);
  useEffect(() => {
    if (justWritten > shownPosition.current && !atEnd) list.current?.scrollToEnd();
    shownPosition.current = justWritten;
  }, [justWritten, atEnd]);

  return (
    <View style={styles.fill}>
      <List
        ref={list}
        data={entries.slice(withheld)}
        keyExtractor={keyOfEntry}
        rowHeight={(index) => ONE_LINE_HEIGHTS[leadAt(index)]}
        renderItem={({ item, index }) => (
          <MessageRow
            entry={item}
            lead={leadAt(index)}
            readers={item.senderCardId === ownCardId ? readersOf(item, marks) : undefined}
          />
        )}
        fromEnd={{
          onAtEndChange: setAtEnd,
          onStartReached: () => hasOlder && older.variables !== oldest && older.mutate(oldest),
        }}
        keyboardDismissMode="interactive"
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
              onPress={() => older.mutate(oldest)}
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
            onPress={() => list.current?.scrollToEnd()}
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
