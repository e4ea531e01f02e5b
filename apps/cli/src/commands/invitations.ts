import { writeFile } from "node:fs/promises";
import { allPages, unwrap } from "@partners/client/http";
import { HostInvitation, INVITATION_FILTERS, type HostInvitationQuery } from "@partners/contracts/host-invitations";
import type { PartyKind } from "@partners/contracts/hosts";
import { formatCode } from "@partners/contracts/invitations";
import { Option, type Command } from "commander";
import { invitationId, kindOption, moment, teamId } from "../host/arguments";
import { connected, download, remoteCommand } from "../host/connection";
import { minute, table } from "../host/output";

const columns = {
  CODE: ({ code }: HostInvitation) => formatCode(code),
  TO: ({ email, name, cardId }: HostInvitation) => email ?? name ?? cardId,
  TEAMS: ({ teams }: HostInvitation) => teams.map(({ name }) => name).join(", "),
  STATUS: ({ reason, status, renewalAskedAt }: HostInvitation) => reason ?? (renewalAskedAt ? "renewal-asked" : status),
  EXPIRES: ({ expiresAt }: HostInvitation) => minute(expiresAt),
  MAIL: ({ mailStatus, mailError }: HostInvitation) => (mailError ? `${mailStatus}: ${mailError}` : mailStatus),
};

export const describeInvitation = (invitation: HostInvitation): string =>
  `${table([invitation], columns)}${invitation.status === "pending" ? `\n${invitation.link}` : ""}`;

interface Filters {
  status?: HostInvitationQuery["status"];
  team?: string;
  kind?: PartyKind;
  search?: string;
}

export function addInvitationCommands(program: Command): void {
  const group = program.command("invitations").description("List, resend, extend, reissue and withdraw invitations");

  remoteCommand(group, "list", "List invitations, newest first", "invitations list --status renewal-asked")
    .addOption(new Option("--status <status>", "only these").choices(INVITATION_FILTERS))
    .option("--team <name>", "only those to this team")
    .addOption(kindOption("only this kind of party"))
    .option("--search <text>", "a code, or part of a name or address")
    .action(
      connected(async ({ api, print }, { status, team, kind, search }: Filters) => {
        const filter = { status, partyKind: kind, q: search, teamId: team && (await teamId(api, team)) };
        const items = await allPages(
          (page) => api.host.invitations.$get({ query: { ...page, ...filter } }),
          HostInvitation,
        );
        print({ items }, table(items, columns));
      }),
    );

  const changes = [
    ["withdraw", "Withdraw an invitation"],
    ["resend", "Mail an invitation again"],
    ["extend", "Give an invitation a new term, with the same code"],
    ["reissue", "Give an invitation a new code and term, and kill the old code"],
  ] as const;
  for (const [verb, description] of changes) {
    const command = remoteCommand(group, `${verb} <code>`, description, `invitations ${verb} ABCD-EFGH`);
    if (verb === "extend" || verb === "reissue")
      command.option("--expires <when>", "such as 30d or 2030-01-31 (default: 14d)", moment);
    command.action(
      connected(async ({ api, print }, code: string, { expires }: { expires?: string }) => {
        const request = { param: { id: await invitationId(api, code) }, json: { expiresAt: expires } };
        const invitation = await unwrap(api.host.invitations[":id"][verb].$post(request), HostInvitation);
        print(invitation, describeInvitation(invitation));
      }),
    );
  }

  remoteCommand(
    group,
    "qr <code> <file>",
    "Save an invitation's QR code as a PNG",
    "invitations qr ABCD-EFGH invitation.png",
  ).action(
    connected(async ({ api, print }, code: string, file: string) => {
      const param = { id: await invitationId(api, code) };
      await writeFile(file, await download(api.host.invitations[":id"]["qr.png"].$get({ param })));
      print({ file }, `Saved ${file}.`);
    }),
  );
}
