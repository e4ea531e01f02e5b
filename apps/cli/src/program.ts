import { Command } from "commander";
import { version } from "../../../package.json";
import { addCompanyCommand, addKeyCommands } from "./commands/company";
import { addInvitationCommands } from "./commands/invitations";
import { addInviteCommand } from "./commands/invite";
import { addMemberCommands } from "./commands/members";
import { addOperatorCommands } from "./commands/operator";
import { addAuditCommand, addWebhookCommands } from "./commands/records";
import { addServerCommands } from "./commands/server";
import { addTeamCommands } from "./commands/teams";

export function createProgram(): Command {
  const program = new Command("partners")
    .description("Runs a Partners server, and manages its companies, teams and invitations.")
    .version(version);
  addServerCommands(program);
  addOperatorCommands(program);
  program.commandsGroup("Commands for a company, with its key:");
  addInviteCommand(program);
  addInvitationCommands(program);
  addTeamCommands(program);
  addMemberCommands(program);
  addCompanyCommand(program);
  addKeyCommands(program);
  addAuditCommand(program);
  addWebhookCommands(program);
  return program;
}
