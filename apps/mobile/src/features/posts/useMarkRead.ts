import { unwrap } from "@partners/client/http";
import type { Topic } from "@partners/contracts/posts";
import { useEffect } from "react";
import { useOnline, useSession } from "../../session";
import { useInView } from "../chats/useInView";

/** The server's answer arrives as `topic.read`, on this device as on the person's others. */
export function useMarkRead({ id, seq, unread }: Topic, repliesShown: boolean): void {
  const { api } = useSession();
  const online = useOnline();
  const seen = useInView() && repliesShown && online;
  useEffect(() => {
    if (seen && unread) unwrap(api.topics[":id"].read.$post({ param: { id }, json: { seq } })).catch(() => undefined);
  }, [api, id, seq, seen, unread]);
}
