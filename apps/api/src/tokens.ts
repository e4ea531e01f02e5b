import { jwtVerify, SignJWT, type JWTPayload } from "jose";
import type { Parts } from "./parts";

export type Signer = Pick<Parts, "keys" | "clock">;

/** `purpose` keeps one kind of token from passing for another. */
export const signToken = (
  { keys, clock }: Signer,
  purpose: string,
  claims: JWTPayload,
  seconds: number,
): Promise<string> =>
  new SignJWT(claims)
    .setProtectedHeader({ alg: "HS256" })
    .setAudience(purpose)
    .setExpirationTime(new Date(clock.now().getTime() + seconds * 1000))
    .sign(keys.signing);

/** Undefined for a token that is forged, expired or made for another purpose. */
export async function readToken(
  { keys, clock }: Signer,
  purpose: string,
  token: string,
): Promise<JWTPayload | undefined> {
  const options = { algorithms: ["HS256"], audience: purpose, currentDate: clock.now() };
  return (await jwtVerify(token, keys.signing, options).catch(() => undefined))?.payload;
}
