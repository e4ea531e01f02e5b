import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isThisYear } from "date-fns/isThisYear";

type Moment = string | number | Date;

// Intl follows the device's language and its 12 or 24 hour clock.
const clock = new Intl.DateTimeFormat(undefined, { timeStyle: "short" });
const weekday = new Intl.DateTimeFormat(undefined, { weekday: "short" });
const monthDay = new Intl.DateTimeFormat(undefined, { month: "short", day: "numeric" });
const weekdayDate = new Intl.DateTimeFormat(undefined, { weekday: "short", month: "short", day: "numeric" });
const fullDate = new Intl.DateTimeFormat(undefined, { dateStyle: "medium" });

const NEAR_DAYS: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };
const daysFromToday = (moment: Moment): number => differenceInCalendarDays(moment, Date.now());

/** "9:05 AM" */
export const formatTime = (moment: Moment): string => clock.format(new Date(moment));

/** "Today", "Tomorrow", "Fri, Jan 15" or "Jan 15, 2031" */
export const formatDay = (moment: Moment): string =>
  NEAR_DAYS[daysFromToday(moment)] ?? (isThisYear(moment) ? weekdayDate : fullDate).format(new Date(moment));

export const formatDayAndTime = (moment: Moment): string => `${formatDay(moment)}, ${formatTime(moment)}`;

/** A past moment, as short as a list row needs it: "9:05 AM", "Yesterday", "Mon" or "Jan 15". */
export function formatRecent(moment: Moment): string {
  const days = daysFromToday(moment);
  if (days >= 0) return formatTime(moment);
  return NEAR_DAYS[days] ?? (days > -7 ? weekday : isThisYear(moment) ? monthDay : fullDate).format(new Date(moment));
}

export const formatCount = (count: number): string => (count > 99 ? "99+" : String(count));

/** "1 reply", "2 replies" */
export const plural = (count: number, one: string, many: string = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;

/** For a name inside the app's own words: one in Arabic or Hebrew would otherwise turn the sentence round. */
export const isolate = (name: string): string => (RIGHT_TO_LEFT.test(name) ? `\u200e\u2068${name}\u2069` : name);

/** "Mei Lin · Buyer", without the facts that are missing. */
export const joinFacts = (...facts: (string | false | null | undefined)[]): string => facts.filter(Boolean).join(" · ");

const fold = (text: string): string => text.normalize("NFKD").replace(/\p{M}/gu, "").toLowerCase();

/** Whether any of the texts contains what was typed, whatever its case and accents. */
export const matches = (typed: string, ...texts: (string | null)[]): boolean =>
  texts.some((text) => text !== null && fold(text).includes(fold(typed.trim())));
