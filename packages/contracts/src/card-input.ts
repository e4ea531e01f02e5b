import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import * as z from "zod";
import { limits } from "./limits";
import { EmailAddress, line, requiredLine } from "./text";

// Apart from cards.ts, so that only the card form loads the phone number tables.

const PhoneNumber = z
  .string()
  .max(40, "This is too long for a phone number")
  .transform((typed, context) => {
    // Numbers copied from a contacts app come wrapped in invisible direction marks.
    const plain = typed
      .normalize("NFKC")
      .replaceAll(/\p{Cf}/gu, "")
      .trim()
      .replace(/^00/, "+");
    const number = parsePhoneNumberFromString(plain.replace(/^\(\+/, "+("), { extract: false });
    if (number?.isPossible() && !number.ext) return String(number.number);
    const flaw = number?.ext ? "Leave out the extension" : "This number has too few or too many digits";
    context.addIssue({ code: "custom", message: number ? flaw : "Enter a phone number with its country code" });
    return z.NEVER;
  });

/** Blank, null and absent all mean that the card does not have it. */
const optional = (value: z.ZodType<string, string>) =>
  z
    .string("This must be text")
    .nullish()
    .transform((typed) => (typed?.trim() ? typed : null))
    .pipe(value.nullable());

export const CardInput = z.object({
  displayName: requiredLine("The display name", limits.displayName),
  title: optional(line("The job title", limits.jobTitle)),
  email: optional(EmailAddress),
  phone: optional(PhoneNumber),
});
export type CardInput = z.output<typeof CardInput>;
