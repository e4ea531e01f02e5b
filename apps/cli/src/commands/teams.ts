import { createInterface } from "node:readline/promises";
import { unwrap } from "@partners/client/http";
import { Team } from "@partners/contracts/teams";
import type { Command } from "commander";
import { allTeams, teamId } from "../host/arguments";
import { connected, remoteCommand } from "../host/connection";
import { table } from "../host/output";

const describe = (teams: Team[]): string =>
  table(teams, { ID: (team) => team.id, NAME: (team) => team.name, MEMBERS: (team) => team.memberIds.length });

async function askForName(): Promise<string | undefined> {
  if (!process.stdin.isTTY) return undefined;
  const terminal = createInterface({ input: process.stdin, output: process.stderr });
  return terminal
    .question("Its posts, chat and files will be gone for good. Type the team's name: ")
    .finally(() => terminal.close());
}

export function addTeamCommands(program: Command): void {
  const group = program.command("teams").description("Create, rename, fill and delete teams");

  remoteCommand(group, "list", "List teams", "teams list").action(
    connected(async ({ api, print }) => {
      const items = await allTeams(api);
      print({ items }, describe(items));
    }),
  );

  remoteCommand(group, "create <name>", "Create a team", "teams create Packaging").action(
    connected(async ({ api, print }, name: string) => {
      const team = await unwrap(api.host.teams.$post({ json: { name } }), Team);
      print(team, describe([team]));
    }),
  );

  remoteCommand(group, "rename <team> <name>", "Rename a team", 'teams rename Packaging "Packaging and print"').action(
    connected(async ({ api, print }, old: string, name: string) => {
      const team = await unwrap(
        api.host.teams[":id"].$patch({ param: { id: await teamId(api, old) }, json: { name } }),
        Team,
      );
      print(team, describe([team]));
    }),
  );

  for (const [verb, description] of [
    ["add", "Add members to a team"],
    ["remove", "Remove members from a team"],
  ]) {
    remoteCommand(
      group,
      `${verb} <team> <cards...>`,
      `${description}, by card id`,
      `teams ${verb} Packaging CARD_ID`,
    ).action(
      connected(async ({ api, print }, name: string, cardIds: string[]) => {
        const { members } = api.host.teams[":id"];
        const request = { param: { id: await teamId(api, name) }, json: { cardIds } };
        const team = await unwrap(verb === "add" ? members.$post(request) : members.remove.$post(request), Team);
        print(team, describe([team]));
      }),
    );
  }

  remoteCommand(
    group,
    "delete <team>",
    "Delete a team with its posts, chat, meetings and files",
    "teams delete Press --confirm Press",
  )
    .option("--confirm <name>", "the team's exact name; asked for at a terminal")
    .action(
      connected(async ({ api, print }, name: string, { confirm }: { confirm?: string }) => {
        const id = await teamId(api, name);
        await unwrap(
          api.host.teams[":id"].$delete({ param: { id }, query: { confirm: confirm ?? (await askForName()) } }),
        );
        print({ deleted: id }, "Deleted.");
      }),
    );
}
