import { mkdir, rename, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { SendMailOptions, Transporter } from "nodemailer";
import * as z from "zod";
import type { Parts } from "../parts";
import { newId } from "../secrets";

export const Mail = z.object({
  to: z.string(),
  subject: z.string(),
  text: z.string(),
  html: z.string().optional(),
  calendar: z.object({ method: z.string(), content: z.string() }).optional(),
});
export type Mail = z.infer<typeof Mail>;

/** `not-sent`: there is no SMTP server, and the mail is a file. `queued`: it failed, and is worth another try. */
export interface Delivery {
  status: "sent" | "not-sent" | "failed" | "queued";
  error?: string;
}

/** The pauses between attempts grow, and add up to about three days. */
export const MAIL_ATTEMPTS = 13;

const SmtpRefusal = z.object({ command: z.enum(["RCPT TO", "DATA"]), responseCode: z.number(), response: z.string() });

const connection = (): { transporter?: Promise<Transporter> } => ({});

async function openTransporter(smtpUrl: string | undefined): Promise<Transporter> {
  const { createTransport } = await import("nodemailer");
  if (!smtpUrl) return createTransport({ streamTransport: true, buffer: true, newline: "windows" });
  const url = new URL(smtpUrl);
  // A password is never sent in the clear, even if the server, or somebody in between, offers no STARTTLS.
  const requireTLS = String(url.username !== "");
  const defaults = { requireTLS, pool: "true", connectionTimeout: "15000", socketTimeout: "60000" };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, value);
  }
  return createTransport(url.href);
}

const compose = (parts: Parts, { to, calendar, ...content }: Mail): SendMailOptions => ({
  ...content,
  from: parts.settings.MAIL_FROM ?? { name: "Partners", address: `no-reply@${new URL(parts.publicUrl).hostname}` },
  to: { name: "", address: to },
  icalEvent: calendar,
  headers: { "Auto-Submitted": "auto-generated" },
});

async function keepAsFile(parts: Parts, message: Uint8Array): Promise<void> {
  const folder = join(parts.settings.DATA_DIR, "mail");
  const path = join(folder, `${parts.clock.now().toISOString().replaceAll(":", "")}-${newId()}`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(`${path}.part`, message, { mode: 0o600 });
  await rename(`${path}.part`, `${path}.eml`);
}

/** One attempt. `error` is fit for a company to read: of the operator's own troubles, only the log has the detail. */
export async function deliver(parts: Parts, mail: Mail, attempt: { isLast: boolean }): Promise<Delivery> {
  const { SMTP_URL } = parts.settings;
  try {
    const transporter = await (parts.once(connection).transporter ??= openTransporter(SMTP_URL));
    const { message } = await transporter.sendMail(compose(parts, mail));
    if (SMTP_URL) return { status: "sent" };
    await keepAsFile(parts, message);
    return { status: "not-sent" };
  } catch (error) {
    parts.log.warn({ reason: String(error) }, "a mail was not delivered");
    const refusal = SmtpRefusal.safeParse(error).data;
    const isFinal = attempt.isLast || (refusal !== undefined && refusal.responseCode >= 500);
    return { status: isFinal ? "failed" : "queued", error: refusal?.response ?? "The mail server is not available" };
  }
}

/** Ends a job's run so that the queue tries again, if the delivery calls for it. */
export function retryIfQueued({ status, error }: Delivery): void {
  if (status === "queued") throw new Error(error);
}

export async function closeMail(parts: Parts): Promise<void> {
  (await parts.once(connection).transporter)?.close();
}
