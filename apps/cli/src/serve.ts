import { join } from "node:path";
import { readSettings, type Settings } from "@partners/api/settings";
import { type RunningServer, startServer } from "@partners/api/start";
import { ensureProgram } from "./install-program";

/** Runs a server until a signal asks it to stop. `describe` gives the lines that follow its address. */
export async function runServer(
  settings: Settings,
  describe: (server: RunningServer) => string[] | Promise<string[]>,
): Promise<never> {
  if (!settings.DATABASE_URL) ensureProgram("postgres");
  // The handlers stay: one Ctrl-C arrives twice, from the terminal and again from npm.
  const stopAsked = new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, resolve);
  });
  const server = await startServer(settings);
  process.on("unhandledRejection", (err) => server.parts.log.error({ err }, "a background task failed"));
  try {
    const lines = await describe(server);
    console.log([`Partners is running at ${server.parts.publicUrl}/app/`, ...lines].join("\n"));
    await stopAsked;
  } finally {
    await server.stop();
  }
  process.exit(0);
}

export function whereThingsAre({ parts: { publicUrl, settings } }: RunningServer): string[] {
  const operatorKey = settings.OPERATOR_KEY ? "OPERATOR_KEY" : join(settings.DATA_DIR, "operator.key");
  return [
    `  API reference  ${publicUrl}/docs`,
    `  Data           ${settings.DATA_DIR}`,
    `  Operator key   in ${operatorKey}`,
    "Press Ctrl-C to stop.",
  ];
}

export const serve = (environment: NodeJS.ProcessEnv): Promise<never> =>
  runServer(readSettings(environment), whereThingsAre);
