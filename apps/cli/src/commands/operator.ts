import { allPages, unwrap } from "@partners/client/http";
import { ResetLink } from "@partners/contracts/accounts";
import { CompanyProfile } from "@partners/contracts/companies";
import { NewCompany, NewCompanyKey } from "@partners/contracts/hosts";
import type { Command } from "commander";
import { connected, remoteCommand } from "../host/connection";
import { keyNotice, minute } from "../host/output";
import { describeCompanies } from "./company";

export function addOperatorCommands(program: Command): void {
  const group = program
    .command("operator")
    .description("Create companies and issue password resets, with the operator key");

  remoteCommand(
    group,
    "create-company <name>",
    "Create a company and its first key",
    'operator create-company "Northwind Foods"',
  ).action(
    connected(async ({ api, print }, name: string) => {
      const created = await unwrap(api.operator.companies.$post({ json: { name } }), NewCompany);
      print(created, `${describeCompanies([created.company])}\n${keyNotice(created)}`);
    }),
  );

  remoteCommand(group, "companies", "List the companies on the server", "operator companies").action(
    connected(async ({ api, print }) => {
      const items = await allPages((query) => api.operator.companies.$get({ query }), CompanyProfile);
      print({ items }, describeCompanies(items));
    }),
  );

  remoteCommand(
    group,
    "new-key <company>",
    "Make a key for a company that has lost its own",
    "operator new-key COMPANY_ID",
  ).action(
    connected(async ({ api, print }, id: string) => {
      const key = await unwrap(
        api.operator.companies[":id"].keys.$post({ param: { id }, json: { name: "From the operator" } }),
        NewCompanyKey,
      );
      print(key, keyNotice(key));
    }),
  );

  remoteCommand(
    group,
    "reset-password <email>",
    "Make a link that sets an account's password",
    "operator reset-password mei@supplier.example",
  ).action(
    connected(async ({ api, print }, email: string) => {
      const reset = await unwrap(api.operator["password-resets"].$post({ json: { email } }), ResetLink);
      print(reset, `Good once, until ${minute(reset.expiresAt)}:\n${reset.link}`);
    }),
  );
}
