import { joinWindow, type JoinWindow } from "@partners/contracts/meeting-rules";
import type { Meeting } from "@partners/contracts/meetings";
import { useEffect, useState } from "react";
import { useCompanies, useSession } from "../../session";
import { useAgenda } from "./queries";
import { declined } from "./standing";

/** Follows the server's clock. */
export function useJoinWindow(meeting: Meeting): JoinWindow {
  const { socket } = useSession();
  const [window, setWindow] = useState(() => ({ meeting, value: joinWindow(meeting, socket.now()) }));
  if (window.meeting !== meeting) setWindow({ meeting, value: joinWindow(meeting, socket.now()) });
  useEffect(() => {
    const timer = setInterval(() => {
      const value = joinWindow(meeting, socket.now());
      setWindow((shown) => (shown.value === value ? shown : { meeting, value }));
    }, 1000);
    return () => clearInterval(timer);
  }, [meeting, socket]);
  return window.value;
}

/** The meetings that take up the person's time: all but those that they declined. */
export function useCommitments(): Meeting[] {
  const cardIds = new Map(useCompanies().data?.map(({ id, card }) => [id, card.id]));
  return useAgenda().data?.filter((meeting) => !declined(meeting, cardIds.get(meeting.companyId))) ?? [];
}
