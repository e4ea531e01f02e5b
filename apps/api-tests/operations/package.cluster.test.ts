import { expect, test } from "bun:test";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { Caller } from "@partners/testkit/caller";
import { enter, teamOf } from "@partners/testkit/meetings";
import { launch, runCli, scratchFolder } from "@partners/testkit/process";

const root = join(import.meta.dir, "../../..");

// The npm that runs these tests passes its own settings on, and they are not for this one.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_(package|config_(local|allow))/.test(name)),
);

async function tarball(folder) {
  await Bun.$`npm pack --pack-destination ${folder}`.cwd(root).env(env).quiet();
  return `./${readdirSync(folder)[0]}`;
}

test.each([
  ["the tarball", tarball],
  ["the last commit, from a git URL", () => `git+${Bun.pathToFileURL(root)}`],
])(
  "%s, installed outside the checkout, runs the whole product",
  async (_source, prepare) => {
    using folder = scratchFolder();
    await Bun.$`npm install --prefix . ${await prepare(folder.path)}`.cwd(folder.path).env(env).quiet();
    const partners = [join(folder.path, "node_modules/.bin/partners")];

    const settings = { DATA_DIR: join(folder.path, "data") };
    await using server = await launch(["demo"], settings, partners);
    const visitor = new Caller(server.url);
    const [, script] = /src="(\/app\/_expo[^"]+)"/.exec(await visitor.get("/"));
    expect((await visitor.call("GET", script)).headers.get("cache-control")).toContain("immutable");
    expect(await visitor.get("/docs/scalar.js")).toContain("createApiReference");

    const { company, team, people } = await teamOf(server, "Ann");
    await enter(people[0], (await people[0].post(`/teams/${team.id}/meetings`)).id);
    const list = join(folder.path, "list.csv");
    await Bun.write(list, Buffer.from("Name,E-mail,Teams\nJörg Weiß,j@mill.example,Suppliers\n", "latin1"));
    const asHost = { PARTNERS_URL: server.url, PARTNERS_KEY: company.token };
    expect((await runCli(["invite", "--from", list, "--inviter", "Ann"], asHost, partners)).stdout).toContain(
      "Jörg Weiß",
    );
    expect(await runCli(["backup", join(folder.path, "backup")], settings, partners)).toMatchObject({ code: 0 });
  },
  600_000,
);
