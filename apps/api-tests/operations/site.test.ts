import { expect, test } from "bun:test";
import { join } from "node:path";
import { addressReader } from "@partners/api/http/listen";
import { webAppRoutes } from "@partners/api/site/web-app";
import { Caller } from "@partners/testkit/caller";
import { scratchFolder } from "@partners/testkit/process";
import { serverForFile } from "@partners/testkit/suite";

const server = await serverForFile({ PUBLIC_URL: "https://partners.example" });

test("the web app is served compressed and cacheable, and its own routes open it", async () => {
  using dist = scratchFolder();
  const script = `_expo/static/js/web/index-${"a".repeat(32)}.js`;
  await Bun.write(join(dist.path, "index.html"), "<p>the app</p>");
  await Bun.write(join(dist.path, script), "plain");
  await Bun.write(join(dist.path, `${script}.br`), "small");
  const app = webAppRoutes("https://partners.example", dist.path);

  expect((await app.request("/")).headers.get("location")).toBe("/app/");
  const compressed = await app.request(`/app/${script}`, { headers: { "accept-encoding": "gzip, br" } });
  expect(await compressed.text()).toBe("small");
  expect(compressed.headers.toJSON()).toMatchObject({
    "content-encoding": "br",
    "cache-control": "max-age=31536000, immutable",
  });
  expect(await (await app.request(`/app/${script}`)).text()).toBe("plain");
  expect((await app.request("/app/_expo/static/js/web/gone.js")).status).toBe(404);

  const page = await app.request("/app/companies/abc/chats");
  expect(await page.text()).toBe("<p>the app</p>");
  expect(page.headers.get("cache-control")).toBe("no-cache");
  expect(page.headers.get("content-security-policy")).toContain("script-src 'self';");
});

test.each(["/health", "/companies", "/nowhere"])("%s carries the security headers", async (path) => {
  const { headers } = await new Caller(server.url).call("GET", path);
  expect(headers.toJSON()).toMatchObject({
    "cache-control": "no-store",
    "content-security-policy": expect.stringContaining("default-src 'none'"),
    "referrer-policy": "no-referrer",
    "strict-transport-security": "max-age=31536000",
    "x-content-type-options": "nosniff",
  });
});

test("the reference's scripts come from this server", async () => {
  const caller = new Caller(server.url);
  const sources = [...(await caller.get("/docs")).matchAll(/src="([^"]+)"/g)].map(([, source]) => source);
  expect(sources).toEqual(["/docs/scalar.js", "/docs/start.js"]);
  for (const source of sources) expect(await caller.get(source)).toContain("createApiReference");
});

test.each([
  [[], "127.0.0.1", "192.0.2.1", "127.0.0.1"],
  [["127.0.0.1"], "127.0.0.1", "192.0.2.9, 192.0.2.1", "192.0.2.1"],
  [["127.0.0.1", "192.0.2.0/24"], "::ffff:127.0.0.1", "198.51.100.7, 192.0.2.1", "198.51.100.7"],
  [["127.0.0.1"], "198.51.100.7", "192.0.2.1", "198.51.100.7"],
])("trusting %j, a request from %s forwarded for %s is from %s", (trusted, peer, forwarded, expected) => {
  const addressOf = addressReader({ requestIP: () => ({ address: peer }) }, trusted);
  expect(addressOf(new Request(server.url, { headers: { "x-forwarded-for": forwarded } }))).toBe(expected);
});
