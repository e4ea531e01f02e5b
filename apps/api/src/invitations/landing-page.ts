import { createHash } from "node:crypto";
import { formatCode } from "@partners/contracts/invitations";
import { escapeHTML } from "bun";
import { contentPolicy } from "../site/security-headers";

const STYLE = `
:root { color-scheme: light dark; --surface: #fff; --field: #f9fafb; --text: #111827; --muted: #6b7280; --border: #e5e7eb; --header: #111827; --link: #1264a3 }
@media (prefers-color-scheme: dark) { :root { --surface: #1a1d21; --field: #222529; --text: #e5e7eb; --muted: #9ca3af; --border: #374151; --header: #0d0f12; --link: #7cb8ea } }
body { margin: 0; background: var(--surface); color: var(--text); font: 16px/1.5 system-ui, sans-serif }
header { padding: 14px 16px; background: var(--header); color: #fff; font-size: 18px; font-weight: 700 }
main { max-width: 400px; margin: 0 auto; padding: 40px 16px; text-align: center }
h1 { margin: 0 0 8px; font-size: 24px; line-height: 1.25 }
p { margin: 0 0 24px; color: var(--muted) }
a, button { padding: 12px 16px; border: 1px solid var(--border); border-radius: 8px; background: none; color: var(--link); font: inherit; font-weight: 600; text-decoration: none; cursor: pointer }
a { display: block; margin-bottom: 12px }
a:active, button:active { opacity: .7 }
.first { border-color: #1264a3; background: #1264a3; color: #fff }
.hint { margin: 32px 0 8px; font-size: 14px }
.code { display: flex; align-items: center; justify-content: space-between; padding: 8px 8px 8px 16px; border: 1px solid var(--border); border-radius: 8px; background: var(--field) }
code { font: 600 22px ui-monospace, monospace; letter-spacing: 2px; user-select: all }`;

const SCRIPT = `
const button = document.querySelector("button");
if (button && navigator.clipboard) {
  button.hidden = false;
  button.onclick = () => navigator.clipboard.writeText(document.querySelector("code").textContent).then(() => (button.textContent = "Copied"));
}`;

const allowing = (source: string): string => `'sha256-${createHash("sha256").update(source).digest("base64")}'`;

export const landingPolicy = contentPolicy({ "style-src": allowing(STYLE), "script-src": allowing(SCRIPT) });

const page = (title: string, content: string): string => `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex"><title>${title}</title><style>${STYLE}</style></head>
<body><header>Partners</header><main><h1>${title}</h1>${content}</main><script>${SCRIPT}</script></body></html>`;

/** The same for every well-formed code, so that it cannot be used to try codes without an account. */
export const landingPage = (publicUrl: string, code: string): string =>
  page(
    "You are invited",
    `<p>See who invites you, and to which teams, before you decide.</p>
<a class="first" href="${escapeHTML(publicUrl)}/app/i/${code}">Continue in the browser</a>
<a href="partners://i/${code}?server=${encodeURIComponent(publicUrl)}">Open in the app</a>
<p class="hint">Or enter this invite code in the app</p>
<div class="code"><code>${formatCode(code)}</code><button hidden aria-live="polite">Copy</button></div>`,
  );

export const brokenLinkPage = (publicUrl: string): string =>
  page(
    "This link is incomplete",
    `<p>It may have been cut off. Your invitation also has a code of 8 letters and digits.</p>
<a class="first" href="${escapeHTML(publicUrl)}/app/">Enter the code</a>`,
  );
