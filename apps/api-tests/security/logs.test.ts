import { expect, test } from "bun:test";
import { Caller } from "@partners/testkit/caller";
import { eventually } from "@partners/testkit/mail";
import { mailedToken } from "@partners/testkit/mailed-links";
import { signUp } from "@partners/testkit/people";
import { launch, sharedDatabase } from "@partners/testkit/process";
import postgres from "postgres";
import { furnishCompany } from "../isolation/world";

test("the debug log names routes, and holds no token, code or text, also when queries fail", async () => {
  await using database = await sharedDatabase();
  await using server = await launch(["serve"], { ...database.environment, LOG_LEVEL: "debug" });
  const nobody = new Caller(server.url);
  const [author, colleague] = [await signUp(server), await signUp(server)];
  const socket = await author.connect();
  const { host, team, ids, roomToken } = await furnishCompany(server, "Secret", author, socket, colleague);
  const { code } = await host.invite([team]);
  const { downloadUrl } = await author.get(`/attachments/${ids.file}`);
  for (const path of [`/i/${code}`, downloadUrl, `/nowhere/${code}`]) await nobody.call("GET", path);
  await nobody.post("/auth/forgot", { email: author.email });
  const resetToken = await mailedToken({ dataDir: database.environment.DATA_DIR }, author.email, "reset");
  await nobody.call("GET", `/app/reset/${resetToken}`);

  const sql = postgres(database.environment.DATABASE_URL, { max: 1 });
  for (const table of ["topics", "messages"]) await sql`alter table ${sql(table)} add check (false) not valid`;
  await sql`alter table invitations add check (mail_status = 'queued') not valid`;
  await sql.end();
  expect((await author.call("POST", `/teams/${team.id}/topics`, { title: "Secret title" })).status).toBe(500);
  socket.send({ type: "message.send", clientId: crypto.randomUUID(), channelId: ids.channel, text: "Secret text" });
  await host.invite([team], { email: "late@people.example" });
  for (const line of ["a request failed", "a frame failed", "Failed task"]) {
    await eventually(line, async () => server.output().includes(line));
  }

  const log = server.output();
  for (const route of ["/i/:code", "/downloads/:token", "/ws"]) expect(log).toContain(`"route":"${route}`);
  const tokens = [author.token, author.refreshToken, host.token, server.operatorKey, roomToken, resetToken];
  for (const secret of [...tokens, code, downloadUrl.slice(-30), author.password, author.email, "Secret", "params:"]) {
    expect(log).not.toContain(secret);
  }
}, 120_000);
