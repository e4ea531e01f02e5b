import { countGraphemes } from "unicode-segmenter/grapheme";
import * as z from "zod";
import { limits } from "./limits";

/** The longest emoji sequences take 15 code units. More per character is a pile of combining marks. */
const UNITS_PER_CHARACTER = 16;
// oxlint-disable-next-line no-control-regex -- PostgreSQL cannot store NUL or half of a surrogate pair
const UNSTORABLE = /[\u0000\p{Cs}]/u;
const BREAKS_A_LINE = /[\p{Cc}\u2028\u2029]/u;
const VISIBLE = /[^\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Cc}\p{M}\u2800]/u;

export const hasVisibleCharacter = (value: string): boolean => VISIBLE.test(value);

export const fitsLength = (value: string, max: number): boolean =>
  value.length <= max || (value.length <= max * UNITS_PER_CHARACTER && countGraphemes(value) <= max);

const bounded = (text: z.ZodString, label: string, max: number): z.ZodString =>
  text
    .refine((value) => fitsLength(value, max), { error: `${label} can have at most ${max} characters`, abort: true })
    .refine((value) => !UNSTORABLE.test(value), `${label} contains a character that cannot be stored`)
    .meta({ maxLength: max });

/** Text that may be empty and span lines. It is kept exactly as typed. */
export const freeText = (label: string, max: number): z.ZodString =>
  bounded(z.string(`${label} is required`), label, max);

/** One trimmed line, which may be empty. */
export const line = (label: string, max: number): z.ZodString =>
  bounded(z.string(`${label} is required`).trim(), label, max).refine(
    (value) => !BREAKS_A_LINE.test(value),
    `${label} must be a single line`,
  );

export const requiredLine = (label: string, max: number): z.ZodString =>
  line(label, max).refine(hasVisibleCharacter, `${label} is required`);

/** Trimmed and lower-cased, so that two spellings of an address compare equal. */
export const EmailAddress = z
  .string("Enter an e-mail address")
  .trim()
  .toLowerCase()
  .max(limits.email, { error: `An e-mail address can have at most ${limits.email} characters`, abort: true })
  .regex(
    /^[\w!#$%&'*+/=?^`{|}~-]+(?:\.[\w!#$%&'*+/=?^`{|}~-]+)*@(?:[a-z\d](?:[a-z\d-]*[a-z\d])?\.)+[a-z][a-z\d-]*[a-z\d]$/,
    "Enter an e-mail address like name@example.com",
  );
