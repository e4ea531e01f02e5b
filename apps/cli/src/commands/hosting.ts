import type { Command } from "commander";
import { addCompanyCommand, addKeyCommands } from "./company";
import { addInvitationCommands } from "./invitations";
import { addInviteCommand } from "./invite";
import { addMemberCommands } from "./members";
import { addOperatorCommands } from "./operator";
import { addAuditCommand, addWebhookCommands } from "./records";
import { addTeamCommands } from "./teams";

export function addHostingCommands(program: Command): void {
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
}
