import { allPages, unwrap } from "@partners/client/http";
import { Meeting } from "@partners/contracts/meetings";
import { Stroke } from "@partners/contracts/whiteboard";
import { type QueryKey, useQuery } from "@tanstack/react-query";
import { companyKey, useSession } from "../../session";

export const boardKey = (companyId: string, meetingId: string): QueryKey => companyKey(companyId, "board", meetingId);

/** The strokes, and the epoch that tells an empty board from a cleared one. Fetched again on each connection. */
export function useStoredBoard(companyId: string, id: string) {
  const meeting = useSession().api.meetings[":id"];
  return useQuery({
    queryKey: boardKey(companyId, id),
    async queryFn() {
      const [{ boardEpoch, title }, strokes] = await Promise.all([
        unwrap(meeting.$get({ param: { id } }), Meeting),
        allPages((query) => meeting.strokes.$get({ param: { id }, query }), Stroke),
      ]);
      return { epoch: boardEpoch, title, strokes };
    },
    staleTime: 0,
    structuralSharing: false,
    meta: { persist: false },
  });
}
