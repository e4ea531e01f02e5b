import { allPages, unwrap } from "@partners/client/http";
import { HostMember, type PartyKind } from "@partners/contracts/hosts";
import type { Team } from "@partners/contracts/teams";
import type { Command } from "commander";
import { allTeams, kindOption, moment, pickTeam } from "../host/arguments";
import { connected, remoteCommand } from "../host/connection";
import { minute, table } from "../host/output";

function describe(members: HostMember[], teams: Team[]): string {
  const names = new Map(teams.map(({ id, name }) => [id, name]));
  return table(members, {
    CARD: (member) => member.id,
    NAME: (member) => member.displayName,
    "E-MAIL": (member) => member.email,
    KIND: (member) => (member.staff ? "staff" : member.partyKind),
    TEAMS: (member) => member.teamIds.map((id) => names.get(id)).join(", "),
    "ACCESS ENDS": (member) => minute(member.accessEndsAt),
  });
}

export function addMemberCommands(program: Command): void {
  const group = program.command("members").description("List, change and remove members");

  remoteCommand(group, "list", "List members", "members list --kind media")
    .option("--team <name>", "only this team's")
    .addOption(kindOption("only this kind of party"))
    .option("--search <text>", "part of the name, job title or address on the card")
    .action(
      connected(
        async ({ api, print }, { team, kind, search }: { team?: string; kind?: PartyKind; search?: string }) => {
          const teams = await allTeams(api);
          const filter = { partyKind: kind, q: search, teamId: team && pickTeam(teams, team).id };
          const items = await allPages((page) => api.host.members.$get({ query: { ...page, ...filter } }), HostMember);
          print({ items }, describe(items, teams));
        },
      ),
    );

  remoteCommand(group, "set <card>", "Change a member", "members set CARD_ID --access-ends 2030-06-30")
    .addOption(kindOption("your own label for the party"))
    .option("--staff", "give the company's badge")
    .option("--no-staff", "take the badge away")
    .option("--access-ends <when>", "such as 30d, 2030-01-31 or never", (typed) =>
      typed === "never" ? typed : moment(typed),
    )
    .action(
      connected(
        async ({ api, print }, id: string, options: { kind?: PartyKind; staff?: boolean; accessEnds?: string }) => {
          const json = {
            partyKind: options.kind,
            staff: options.staff,
            accessEndsAt: options.accessEnds === "never" ? null : options.accessEnds,
          };
          const member = await unwrap(api.host.members[":id"].$patch({ param: { id }, json }), HostMember);
          print(member, describe([member], await allTeams(api)));
        },
      ),
    );

  remoteCommand(
    group,
    "remove <cards...>",
    "Remove members from the company, at once",
    "members remove CARD_ID",
  ).action(
    connected(async ({ api, print }, cardIds: string[]) => {
      await unwrap(api.host.members.remove.$post({ json: { cardIds } }));
      print({ removed: cardIds }, `Removed ${new Set(cardIds).size}.`);
    }),
  );
}
