import type { Problem } from "@partners/contracts/common";

/** The server answered, and said no. */
export class Refusal extends Error {
  override readonly name = "Refusal";
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, problem: Problem) {
    super(problem.message);
    this.status = status;
    this.code = problem.code;
    this.fields = problem.fields ?? {};
  }
}

/** No usable answer came: no network, a time-out, a 5xx, or a page that is not the API's. Trying again may work. */
export class Unreachable extends Error {
  override readonly name = "Unreachable";

  constructor(cause?: unknown) {
    super("Can't reach the server. Check your connection and try again.", { cause });
  }
}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : "Something went wrong. Try again.";
