import type { Channel } from "@partners/contracts/chats";
import { useEffect } from "react";
import { useSession } from "../../session";
import { useInView } from "./useInView";

/** Marks a chat as read while its end is in front of the person, and again after a lost connection. */
export function useMarkRead({ id: channelId, unread }: Channel, seq: number, atEnd: boolean): void {
  const { socket } = useSession();
  const due = useInView() && atEnd && unread > 0;
  useEffect(() => {
    if (!due) return undefined;
    const mark = (): boolean => socket.send({ type: "read", channelId, seq });
    mark();
    return socket.on("ready", mark);
  }, [socket, channelId, seq, due]);
}
