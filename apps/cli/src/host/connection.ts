import { SetupError } from "@partners/api/system/setup-error";
import { Refusal, Unreachable } from "@partners/client/errors";
import { createApi, unwrap, type Api } from "@partners/client/http";
import type { Command } from "commander";

const DEFAULT_URL = "http://127.0.0.1:3000";
const TIMEOUT_MS = 120_000;

/** A command that talks to a server. */
export const remoteCommand = (parent: Command, usage: string, description: string, example: string): Command =>
  parent
    .command(usage)
    .description(description)
    .option("--json", "print JSON")
    .addHelpText(
      "after",
      `\nExample:\n  partners ${example}\n\nPARTNERS_URL is the server (${DEFAULT_URL}), and PARTNERS_KEY your key.`,
    );

export interface Connection {
  api: Api;
  /** Prints `value` if JSON was asked for, and otherwise the text. */
  print: (value: unknown, text: string) => void;
}

/** An action that gets a connection before Commander's own arguments, and whose failures end in one line. */
export function connected<Args extends unknown[]>(action: (connection: Connection, ...args: Args) => Promise<void>) {
  return async function (this: Command, ...args: Args): Promise<void> {
    const server = process.env.PARTNERS_URL || DEFAULT_URL;
    const auth = process.env.PARTNERS_KEY?.trim();
    if (!/^https?:\/\//.test(server)) throw new SetupError("PARTNERS_URL must start with http:// or https://");
    if (!auth)
      throw new SetupError("Set PARTNERS_KEY to a company's key, or for `partners operator` to the operator's.");
    const print = (value: unknown, text: string): void => {
      process.stdout.write(`${this.opts().json ? JSON.stringify(value, null, 2) : text}\n`);
    };
    try {
      await action({ api: createApi(server, { auth, timeoutMs: TIMEOUT_MS }), print }, ...args);
    } catch (error) {
      if (error instanceof Unreachable) throw new SetupError(`No usable answer from ${server}. Check PARTNERS_URL.`);
      if (error instanceof Refusal)
        throw new SetupError(error.message + (error.status === 401 ? " in PARTNERS_KEY." : ""));
      if (error instanceof Error && "syscall" in error) throw new SetupError(error.message);
      throw error;
    }
  };
}

export async function download(
  request: Promise<Pick<Response, "ok" | "status" | "json" | "arrayBuffer">>,
): Promise<Buffer> {
  await unwrap(request);
  return Buffer.from(await (await request).arrayBuffer());
}
