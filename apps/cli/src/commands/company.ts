import { readFile } from "node:fs/promises";
import { allPages, unwrap } from "@partners/client/http";
import { CompanyProfile } from "@partners/contracts/companies";
import { CompanyKey, NewCompanyKey } from "@partners/contracts/hosts";
import type { Command } from "commander";
import { connected, remoteCommand } from "../host/connection";
import { keyNotice, minute, table } from "../host/output";

export const describeCompanies = (companies: CompanyProfile[]): string =>
  table(companies, { ID: ({ id }) => id, NAME: ({ name }) => name, LOGO: ({ logoUrl }) => logoUrl });

export function addCompanyCommand(program: Command): void {
  remoteCommand(program, "company", "Show your company, or set its name and logo", "company --logo logo.png")
    .option("--name <name>", "rename it")
    .option("--logo <file>", "a JPEG, PNG or WebP")
    .option("--no-logo", "remove the logo")
    .action(
      connected(async ({ api, print }, { name, logo }: { name?: string; logo?: string | false }) => {
        if (logo)
          await unwrap(api.host.company.logo.$put({}, { init: { body: new Uint8Array(await readFile(logo)) } }));
        if (logo === false) await unwrap(api.host.company.logo.$delete());
        if (name !== undefined) await unwrap(api.host.company.$patch({ json: { name } }));
        const company = await unwrap(api.host.company.$get(), CompanyProfile);
        print(company, describeCompanies([company]));
      }),
    );
}

export function addKeyCommands(program: Command): void {
  const group = program.command("keys").description("Make, rotate and revoke your company's keys");

  remoteCommand(group, "list", "List keys", "keys list").action(
    connected(async ({ api, print }) => {
      const items = await allPages(() => api.host.keys.$get(), CompanyKey);
      print(
        { items },
        table(items, {
          ID: (key) => key.id,
          NAME: (key) => key.name,
          "ENDS WITH": (key) => key.endsWith,
          "LAST USED": (key) => minute(key.lastUsedAt),
        }),
      );
    }),
  );

  remoteCommand(group, "create <name>", "Make another key", "keys create Purchasing").action(
    connected(async ({ api, print }, name: string) => {
      const key = await unwrap(api.host.keys.$post({ json: { name } }), NewCompanyKey);
      print(key, keyNotice(key));
    }),
  );

  remoteCommand(group, "rotate <id>", "Replace a key. The old one stops at once", "keys rotate KEY_ID").action(
    connected(async ({ api, print }, id: string) => {
      const key = await unwrap(api.host.keys[":id"].rotate.$post({ param: { id } }), NewCompanyKey);
      print(key, keyNotice(key));
    }),
  );

  remoteCommand(group, "revoke <id>", "Revoke a key", "keys revoke KEY_ID").action(
    connected(async ({ api, print }, id: string) => {
      await unwrap(api.host.keys[":id"].$delete({ param: { id } }));
      print({ revoked: id }, "Revoked.");
    }),
  );
}
