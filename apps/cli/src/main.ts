import { SetupError } from "@partners/api/system/setup-error";
import { Command } from "commander";
import { version } from "../../../package.json";
import { addHostingCommands } from "./commands/hosting";
import { addServerCommands } from "./commands/server";

const program = new Command("partners")
  .description("Runs a Partners server, and manages its companies, teams and invitations.")
  .version(version);

addServerCommands(program);
addHostingCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(`partners: ${error.message}`);
  process.exitCode = 1;
}
