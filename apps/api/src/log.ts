import { DrizzleQueryError } from "drizzle-orm";
import pino, { type Logger } from "pino";
import type { Settings } from "./settings";

/** A failed query carries its parameters, and those are people's text and secrets. */
function describeError(error: unknown): object {
  const shown = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(shown instanceof Error)) return { message: "unknown error" };
  const query = error instanceof DrizzleQueryError ? error.query : undefined;
  return { type: shown.name, message: shown.message, stack: shown.stack, query };
}

/** The job queue reports a failure as one string, which quotes a failed query with its parameters. */
const withoutParameters = (line: string): string => line.replaceAll(/\\nparams: (?:[^"\\]|\\.)*/g, "");

export const createLog = (settings: Settings): Logger =>
  pino({
    level: settings.LOG_LEVEL,
    base: null,
    serializers: { err: describeError },
    hooks: { streamWrite: withoutParameters },
  });
