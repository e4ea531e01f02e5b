import type { Meeting } from "@partners/contracts/meetings";

export const declined = (meeting: Meeting, cardId = ""): boolean => meeting.answers[cardId] === "no";

export const isInside = (meeting: Meeting, cardId?: string): boolean =>
  meeting.room.seats.some((seat) => seat.cardId === cardId);

/** Whether somebody else's meeting is going on without this person, who has not said no. */
export const awaits = (meeting: Meeting, cardId?: string): boolean =>
  meeting.state === "live" && meeting.hostCardId !== cardId && !declined(meeting, cardId) && !isInside(meeting, cardId);
