import { fieldMessages, type Problem } from "@partners/contracts/common";
import type { ClientErrorStatusCode } from "hono/utils/http-status";
import type * as z from "zod";

/** Something that the caller asked for and cannot have. Over HTTP and the socket alike it becomes a `Problem`. */
export class Refusal extends Error {
  constructor(
    readonly status: ClientErrorStatusCode | 503 | 507,
    readonly code: string,
    message: string,
    readonly details: { fields?: Record<string, string>; retryAfterSeconds?: number } = {},
  ) {
    super(message);
  }

  get problem(): Problem {
    return { code: this.code, message: this.message, fields: this.details.fields };
  }
}

export const serverFault: Problem = { code: "internal", message: "Something went wrong on the server. Try again." };

/** Also the answer for what exists and is not the caller's to see. */
export const notFound = (what: string): Refusal => new Refusal(404, "not_found", `${what} not found`);

export function found<Row>(row: Row | undefined | null, what: string): Row {
  if (row === undefined || row === null) throw notFound(what);
  return row;
}

export const forbidden = (message: string): Refusal => new Refusal(403, "forbidden", message);

export const conflict = (code: string, message: string): Refusal => new Refusal(409, code, message);

export const invalid = (fields: Record<string, string>): Refusal =>
  new Refusal(400, "invalid", Object.values(fields).join(". "), { fields });

export const invalidInput = (error: z.ZodError): Refusal => invalid(fieldMessages(error));
