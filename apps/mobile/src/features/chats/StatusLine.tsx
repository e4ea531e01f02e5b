import type { Channel, ReadMark } from "@partners/contracts/chats";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { useCompany, useSession } from "../../session";
import { space } from "../../theme";
import { isolate, Row, Text } from "../../ui";
import { useCard } from "../cards/use-card";
import { type Entry, isQueued, readersOf } from "./entries";

/** A typist repeats the signal this often, and is shown for a little longer. */
export const TYPING_EVERY_MS = 3000;
const TYPING_SHOWN_MS = 5000;

function useTypists(channelId: string): string[] {
  const { socket } = useSession();
  const [typists, setTypists] = useState<string[]>([]);
  useEffect(() => {
    const timers = new Map<string, ReturnType<typeof setTimeout>>();
    function mark(cardId: string, typing: boolean): void {
      clearTimeout(timers.get(cardId));
      if (typing)
        timers.set(
          cardId,
          setTimeout(() => mark(cardId, false), TYPING_SHOWN_MS),
        );
      else if (!timers.delete(cardId)) return;
      setTypists([...timers.keys()]);
    }
    const subscriptions = [
      socket.on("typing", (event) => event.channelId === channelId && mark(event.cardId, true)),
      socket.on("message.new", ({ message }) => message.channelId === channelId && mark(message.senderCardId, false)),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      for (const timer of timers.values()) clearTimeout(timer);
    };
  }, [socket, channelId]);
  return typists;
}

function Typist({ companyId, cardId, others }: { companyId: string; cardId: string; others: number }): string {
  const name = isolate(useCard(companyId, cardId).displayName);
  return others > 0 ? `${name} and ${others} more are typing…` : `${name} is typing…`;
}

function receiptOf(entry: Entry, readers: number, direct: boolean): string {
  if (isQueued(entry)) return entry.failure ? "" : "Sending";
  if (entry.state === "deleted") return "";
  if (readers === 0) return "Sent";
  return direct ? "Read" : `Read by ${readers}`;
}

interface Props {
  channel: Channel;
  last: Entry | undefined;
  marks: ReadMark[] | undefined;
}

/** Who is typing, and what became of one's own last message. It keeps its height, and so moves nothing. */
export function StatusLine({ channel, last, marks }: Props): ReactElement {
  const { card } = useCompany();
  const [typist, ...others] = useTypists(channel.id);
  return (
    <Row role="status" style={styles.line}>
      <Text variant="meta" color="muted" numberOfLines={1} style={styles.typing}>
        {typist ? <Typist companyId={channel.companyId} cardId={typist} others={others.length} /> : " "}
      </Text>
      <Text variant="meta" color="muted">
        {last?.senderCardId === card.id ? receiptOf(last, readersOf(last, marks), channel.kind === "direct") : null}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 22, paddingLeft: space.lg, paddingRight: space.md },
  typing: { flex: 1 },
});
