import { useQuery } from "@tanstack/react-query";
import { useSession } from "../../session";
import { readMarksQuery } from "./channels";
import { type Entry, isQueued } from "./entries";

/** How many others have read one's own message. The conversation keeps the marks fresh. */
export function useReaderCount(entry: Entry): number {
  const seq = isQueued(entry) ? Infinity : entry.seq;
  const { data } = useQuery({
    ...readMarksQuery(useSession(), entry.companyId, entry.channelId),
    enabled: false,
    select: (marks) => marks.filter((mark) => mark.seq >= seq && mark.cardId !== entry.senderCardId).length,
  });
  return data ?? 0;
}
