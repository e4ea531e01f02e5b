import { createHash, randomBytes, timingSafeEqual } from "node:crypto";
import { customAlphabet } from "nanoid";

/** 119 random bits, in characters that are safe in URLs, file names and command lines. */
export const newId: () => string = customAlphabet("0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz", 20);

export const newSecret = (): string => randomBytes(32).toString("hex");

/** What is stored in place of a random secret. Passwords need a slow hash instead. */
export const digest = (secret: string): string => createHash("sha256").update(secret).digest("hex");

export const sameSecret = (given: string, expected: string): boolean =>
  timingSafeEqual(Buffer.from(digest(given)), Buffer.from(digest(expected)));
