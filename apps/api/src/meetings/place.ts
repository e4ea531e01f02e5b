import { isOver, startOf } from "@partners/contracts/meeting-rules";
import type { MeetingRow } from "./schema";

/** Above every start in milliseconds. */
export const FIRST_PAST_PLACE = 10 ** 14;

/** Meetings to come count up with their start. Past ones follow them, latest first. */
export const placeOf = (meeting: MeetingRow): number =>
  isOver(meeting) ? 2 * FIRST_PAST_PLACE - startOf(meeting) : startOf(meeting);
