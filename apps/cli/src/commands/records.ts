import { writeFile } from "node:fs/promises";
import { allPages, unwrap } from "@partners/client/http";
import { AuditEntry, NewWebhook, Webhook, WEBHOOK_EVENTS, type WebhookInput } from "@partners/contracts/hosts";
import { Option, type Command } from "commander";
import { moment } from "../host/arguments";
import { connected, download, remoteCommand } from "../host/connection";
import { minute, table } from "../host/output";

const startOf = (typed: string): string => moment(typed.includes("T") ? typed : `${typed}T00:00:00Z`);

export function addAuditCommand(program: Command): void {
  remoteCommand(
    program,
    "audit",
    "Show or export the audit log, newest first",
    "audit --since 2030-01-01 --csv audit.csv",
  )
    .option("--since <day>", "from this day or time", startOf)
    .option("--until <day>", "up to this day or time", moment)
    .option("--action <action>", "such as member.removed")
    .option("--subject <id>", "only this invitation, card, team or key")
    .option("--csv <file>", "save it for a spreadsheet")
    .action(
      connected(
        async ({ api, print }, options: Partial<Record<"since" | "until" | "action" | "subject" | "csv", string>>) => {
          const query = {
            since: options.since,
            until: options.until,
            action: options.action,
            subjectId: options.subject,
          };
          if (options.csv) {
            await writeFile(options.csv, await download(api.host["audit.csv"].$get({ query })));
            return print({ file: options.csv }, `Saved ${options.csv}.`);
          }
          const items = await allPages((page) => api.host.audit.$get({ query: { ...page, ...query } }), AuditEntry);
          const about = ({ details }: AuditEntry): string | undefined =>
            [details.email, details.name].find((value) => typeof value === "string");
          print(
            { items },
            table(items, {
              TIME: ({ at }) => minute(at),
              ACTOR: ({ actor }) => actor,
              ACTION: ({ action }) => action,
              SUBJECT: ({ subjectId }) => subjectId,
              ABOUT: about,
            }),
          );
        },
      ),
    );
}

export function addWebhookCommands(program: Command): void {
  const group = program.command("webhooks").description("Have events posted to your own system");

  remoteCommand(group, "list", "List webhooks", "webhooks list").action(
    connected(async ({ api, print }) => {
      const items = await allPages(() => api.host.webhooks.$get(), Webhook);
      print(
        { items },
        table(items, {
          ID: ({ id }) => id,
          URL: ({ url }) => url,
          "LAST ATTEMPT": ({ lastAttemptAt }) => minute(lastAttemptAt),
          ERROR: ({ lastError }) => lastError,
        }),
      );
    }),
  );

  remoteCommand(group, "add <url>", "Add a webhook", "webhooks add https://erp.example.com/partners")
    .addOption(new Option("--events <events...>", "only these").choices(WEBHOOK_EVENTS))
    .action(
      connected(async ({ api, print }, url: string, { events }: Partial<WebhookInput>) => {
        const webhook = await unwrap(api.host.webhooks.$post({ json: { url, events } }), NewWebhook);
        print(webhook, `Added ${webhook.id}. Its signing secret is shown only this once:\n${webhook.secret}`);
      }),
    );

  remoteCommand(group, "remove <id>", "Remove a webhook", "webhooks remove WEBHOOK_ID").action(
    connected(async ({ api, print }, id: string) => {
      await unwrap(api.host.webhooks[":id"].$delete({ param: { id } }));
      print({ removed: id }, "Removed.");
    }),
  );
}
