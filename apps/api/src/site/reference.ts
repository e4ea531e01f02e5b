import { fileURLToPath } from "node:url";
import { Hono } from "hono";
import { contentPolicy } from "./security-headers";

const scalarScript = new URL(
  "../../../../node_modules/@scalar/api-reference/dist/browser/standalone.js",
  import.meta.url,
);

/** Everything that would reach Scalar's own services is off. */
const scalarOptions = {
  url: "/openapi.json",
  withDefaultFonts: false,
  telemetry: false,
  hideClientButton: true,
  showDeveloperTools: "never",
  agent: { disabled: true },
  mcp: { disabled: true },
};

const page = `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Partners API</title>
  </head>
  <body>
    <div id="reference"></div>
    <script src="/docs/scalar.js"></script>
    <script src="/docs/start.js"></script>
  </body>
</html>`;

const policy = contentPolicy({
  "script-src": "'self'",
  "style-src": "'unsafe-inline'",
  "img-src": "'self' data: blob:",
  "connect-src": "'self'",
});

/** The API reference. `describe` makes the OpenAPI document, and runs only once somebody asks for it. */
export function referenceRoutes(describe: () => object): Hono {
  const script = { "content-type": "text/javascript; charset=utf-8", "cache-control": "max-age=3600" };
  let document: object | undefined;
  return new Hono()
    .get("/openapi.json", (c) => c.json((document ??= describe())))
    .get("/docs", (c) => c.html(page, 200, { "content-security-policy": policy }))
    .get("/docs/scalar.js", () => new Response(Bun.file(fileURLToPath(scalarScript)), { headers: script }))
    .get("/docs/start.js", (c) =>
      c.body(`Scalar.createApiReference("#reference", ${JSON.stringify(scalarOptions)});`, 200, script),
    );
}
