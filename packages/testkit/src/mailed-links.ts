import { mailTo } from "./mail";

/** The token of the newest verification or reset link that was mailed to the address. */
export async function mailedToken(
  server: { dataDir: string },
  address: string,
  purpose: "verify" | "reset",
): Promise<string> {
  const link = new RegExp(`/app/${purpose}/(\\w+)`);
  const mail = await mailTo(server, address, ({ text }) => link.test(text ?? ""));
  return link.exec(mail.text ?? "")?.[1] ?? "";
}
