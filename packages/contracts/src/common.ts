import * as z from "zod";
import { limits } from "./limits";

export const Id = z.string("An id is required").regex(/^[\w-]{1,64}$/, "This is not an id");

/** A place in a channel, a topic or a whiteboard, counted from 1. 0 is before the first. */
export const Seq = z.int32().min(0);

/** A moment as the server writes it: ISO 8601 in UTC. */
export const Timestamp = z.string().meta({ format: "date-time" });

/** A moment as a caller may write it: ISO 8601 with any offset. */
export const TimestampInput = z.iso
  .datetime({ offset: true, error: "Give a time like 2030-01-31T09:00:00Z", abort: true })
  .refine((value) => value >= "1970" && value < "3000", "Give a time between the years 1970 and 2999");

export const Problem = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type Problem = z.infer<typeof Problem>;

export const ProblemBody = z.object({ error: Problem });

export const PageQuery = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce
    .number<string | number>("limit must be a number")
    .int("limit must be a whole number")
    .min(1, "limit must be at least 1")
    .max(limits.pageMax, `limit can be at most ${limits.pageMax}`)
    .default(limits.pageDefault),
});
export type PageQuery = z.infer<typeof PageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** The first message of each field, as `fields` of a refusal and as a form's inline errors. */
export function fieldMessages(error: z.ZodError): Record<string, string> {
  const messages = error.issues.map((issue) => [String(issue.path[0] ?? "body"), issue.message] as const);
  return Object.fromEntries(messages.reverse());
}
