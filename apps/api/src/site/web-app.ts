import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { serveStatic } from "@hono/bun";
import { Hono } from "hono";
import { contentPolicy } from "./security-headers";

const builtApp = fileURLToPath(new URL("../../../mobile/dist", import.meta.url));
const hashedName = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** The web build of the app under /app/. Any path that is not a file opens the app, which has its own routes. */
export function webAppRoutes(publicUrl: string, root: string = builtApp): Hono {
  // Files' addresses are absolute, and the page may have been opened under another name of this server.
  const server = `'self' ${new URL(publicUrl).origin}`;
  const pageHeaders = {
    "cache-control": "no-cache",
    "content-security-policy": contentPolicy({
      "script-src": "'self'",
      // react-native-web writes its styles into the page.
      "style-src": "'self' 'unsafe-inline'",
      // The converter of HEIC photos runs in a worker made from a blob.
      "worker-src": "'self' blob:",
      "font-src": "'self'",
      "manifest-src": "'self'",
      "img-src": `${server} blob: data:`,
      "media-src": `${server} blob:`,
      "connect-src": `${server} ${new URL(publicUrl).origin.replace("http", "ws")} blob: data:`,
    }),
    "permissions-policy": "camera=(self), microphone=(self), display-capture=(self), geolocation=()",
  };
  const files = serveStatic({ root, precompressed: true, rewriteRequestPath: (path) => path.slice("/app".length) });

  return new Hono()
    .on("GET", ["/", "/app"], (c) => c.redirect("/app/"))
    .get("/app/:file{(?:_expo/|assets/).+|[\\w-]+\\.(?:ico|png|svg|json|webmanifest)}", async (c) => {
      const response = await files(c, () => Promise.resolve());
      if (!response) return c.notFound();
      response.headers.set("cache-control", hashedName.test(c.req.path) ? "max-age=31536000, immutable" : "no-cache");
      return response;
    })
    .get("/app/worker.js", () => {
      // A service worker fetches under the policy of its own response.
      const headers = {
        "cache-control": "no-cache",
        "content-security-policy": contentPolicy({ "connect-src": "'self'" }),
      };
      const worker = Bun.file(`${root}/worker.js`);
      return worker.size > 0 ? new Response(worker, { headers }) : new Response(null, { status: 404 });
    })
    .get("/app/*", (c) => {
      const page = `${root}/index.html`;
      if (!existsSync(page)) return c.text("The web app is not built. Start the server with `npm run serve`.", 503);
      return new Response(Bun.file(page), { headers: pageHeaders });
    });
}
