import { newSecret } from "../secrets";

/** OWASP's first argon2id profile: 19 MiB, two passes. NFKC lets a password typed on another keyboard match. */
export const hashPassword = (password: string): Promise<string> =>
  Bun.password.hash(password.normalize("NFKC"), { algorithm: "argon2id", memoryCost: 19_456, timeCost: 2 });

/** Takes as long for an account that does not exist. */
export async function passwordMatches(password: string, hash: string | undefined): Promise<boolean> {
  if (hash) return Bun.password.verify(password.normalize("NFKC"), hash);
  await hashPassword(newSecret());
  return false;
}
