import { expect, test } from "bun:test";
import { join } from "node:path";
import { findProgram } from "@partners/api/system/programs";
import { say, teamChat } from "@partners/testkit/chats";
import { eventually } from "@partners/testkit/mail";
import { freePort, launch, scratchFolder } from "@partners/testkit/process";
import { makeCertificate } from "./certificate";

const deploy = join(import.meta.dir, "../../../deploy");

test("certificate settings turn on HTTPS", async () => {
  using folder = scratchFolder();
  const { cert, key } = await makeCertificate(folder.path);
  const DATA_DIR = join(folder.path, "data");
  await using server = await launch(["demo"], { DATA_DIR, TLS_CERT_FILE: cert, TLS_KEY_FILE: key });
  expect(server.url).toStartWith("https://127.0.0.1:");
  const health = await fetch(`${server.url}/health`, { tls: { ca: await Bun.file(cert).text() } });
  expect(health.status).toBe(200);
  expect(health.headers.has("strict-transport-security")).toBe(true);
});

test("the compose file's settings are accepted, and its proxy carries requests and sockets", async () => {
  using folder = scratchFolder();
  const { services } = Bun.YAML.parse(await Bun.file(join(deploy, "compose.yaml")).text());
  const given = Object.entries(services.partners.environment).filter(([, value]) => value);
  // Plain HTTP on loopback stands in for the domain, since no certificate can be issued here.
  const DOMAIN = `http://127.0.0.1:${await freePort()}`;
  const PORT = await freePort();
  const settings = { ...Object.fromEntries(given), PORT, PUBLIC_URL: DOMAIN, DATA_DIR: join(folder.path, "data") };
  await using server = await launch(["serve"], settings);
  const config = join(folder.path, "Caddyfile");
  const caddyfile = await Bun.file(join(deploy, "Caddyfile")).text();
  await Bun.write(config, caddyfile.replace("reverse_proxy", "bind 127.0.0.1\n reverse_proxy"));
  await using proxy = Bun.spawn([findProgram("caddy"), "run", "--config", config], {
    env: { HOME: folder.path, DOMAIN, PORT },
    stderr: "pipe",
  });
  await eventually("the proxy", () =>
    fetch(`${DOMAIN}/health`).then(
      ({ ok }) => ok,
      () => false,
    ),
  );

  const { ann, channel } = await teamChat(server);
  expect((await say(await ann.connect(), channel, "through the proxy")).seq).toBe(1);
  await server.signal("SIGTERM");
  expect((await fetch(`${DOMAIN}/ws?token=${ann.token}`)).status).toBe(502);
  proxy.kill();
  const log = await new Response(proxy.stderr).text();
  expect(log).toContain("502");
  expect(log).not.toContain(ann.token);
});
