import { limits } from "@partners/contracts/limits";
import { invalid } from "../http/refusal";

const MOST_COMMON = 3000;

/** The list is in order of frequency, and is loaded on first use. */
export async function refuseCommonPassword(field: string, password: string): Promise<void> {
  const { dictionary } = await import("@zxcvbn-ts/language-common");
  const rank = dictionary["passwords-common"]
    .filter((common) => common.length >= limits.passwordMin)
    .indexOf(password.normalize("NFKC").toLowerCase());
  if (rank >= 0 && rank < MOST_COMMON) throw invalid({ [field]: "This password is too common. Choose another" });
}
