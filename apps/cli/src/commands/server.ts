import type { Command } from "commander";

const lanHelp = "listen on every address, so that phones on this network can connect";

/** The server's code is imported only when one of these runs, so that other commands start quickly. */
export function addServerCommands(program: Command): void {
  program.command("serve").description("run the server").option("--lan", lanHelp);
}
