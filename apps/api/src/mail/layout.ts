import { escapeHTML } from "bun";

/** What a mail says. Every value is plain text. */
export interface Letter {
  heading: string;
  paragraphs: string[];
  /** Somebody's own words. */
  quote?: string | null;
  facts?: Array<[label: string, value: string]>;
  action?: { label: string; url: string };
  footer?: string;
}

const FONT = "font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

const markup = (text: string): string => escapeHTML(text).replaceAll("\n", "<br>");

function asText({ heading, paragraphs, quote, facts = [], action, footer }: Letter): string {
  const blocks = [
    heading,
    ...paragraphs,
    quote?.replaceAll(/^/gm, "> "),
    action && `${action.label}:\n${action.url}`,
    facts.map(([label, value]) => `${label}: ${value}`).join("\n"),
    footer,
  ];
  return `${blocks.filter(Boolean).join("\n\n")}\n`;
}

// Tables and inline styles, since mail programs drop everything else.
function asHtml({ heading, paragraphs, quote, facts = [], action, footer }: Letter): string {
  const factRows = facts.map(
    ([label, value]) =>
      `<tr><td style="padding:4px 16px 4px 0;color:#6b7280;vertical-align:top;white-space:nowrap">${markup(label)}</td>` +
      `<td style="padding:4px 0;font-weight:600">${markup(value)}</td></tr>`,
  );
  const blocks = [
    `<h1 style="margin:0 0 16px;font-size:22px;line-height:1.3">${markup(heading)}</h1>`,
    ...paragraphs.map((paragraph) => `<p style="margin:0 0 16px">${markup(paragraph)}</p>`),
    quote &&
      `<p style="margin:0 0 16px;padding:8px 16px;border-left:4px solid #e5e7eb;color:#374151">${markup(quote)}</p>`,
    action &&
      `<p style="margin:24px 0"><a href="${escapeHTML(action.url)}" style="display:inline-block;padding:12px 24px;border-radius:8px;background:#1264a3;color:#ffffff;font-weight:600;text-decoration:none">${markup(action.label)}</a></p>`,
    facts.length > 0 && `<table role="presentation" style="${FONT};font-size:15px">${factRows.join("")}</table>`,
    footer && `<p style="margin:24px 0 0;font-size:13px;color:#6b7280">${markup(footer)}</p>`,
  ];
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHTML(heading)}</title></head>
<body style="margin:0;padding:16px;background:#f3f4f6">
<table role="presentation" align="center" cellspacing="0" style="width:100%;max-width:560px;${FONT};font-size:16px;line-height:1.5">
<tr><td style="padding:14px 24px;background:#111827;color:#ffffff;font-weight:700">Partners</td></tr>
<tr><td style="padding:24px;background:#ffffff;color:#111827;overflow-wrap:anywhere">
${blocks.filter(Boolean).join("\n")}
</td></tr></table></body></html>`;
}

export const layOut = (letter: Letter): { text: string; html: string } => ({
  text: asText(letter),
  html: asHtml(letter),
});
