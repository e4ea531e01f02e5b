import type { Invitation } from "@partners/contracts/invitations";
import { isolate } from "../../ui";

export const UNKNOWN_CODE = "No invitation has this code. Check it, or look for a newer message from the company.";

interface Standing {
  tone: "neutral" | "success" | "warning";
  title: string;
  message: string;
}

/** Why an invitation cannot be accepted, and what to do instead. Null if it can be. */
export function standingOf({ status, reason, membership, ...names }: Invitation): Standing | null {
  const [companyName, inviterName] = [isolate(names.companyName), isolate(names.inviterName)];
  const warn = (title: string, message: string): Standing => ({ tone: "warning", title, message });
  const askAgain = `Ask ${inviterName} for a new one.`;
  if (reason === "used")
    return warn(
      "Invitation already used",
      `Another account accepted it. If that was you, switch account. Otherwise ask ${inviterName} for one of your own.`,
    );
  if (reason === "withdrawn")
    return warn(
      "Invitation withdrawn",
      `${companyName} took it back. If you did not expect that, talk to ${inviterName}.`,
    );
  if (status === "expired") return warn("Invitation expired", `It can no longer be accepted. ${askAgain}`);
  if (status === "declined")
    return { tone: "neutral", title: "Invitation declined", message: `Changed your mind? ${askAgain}` };
  if (reason === "addressed_to_another") {
    return warn(
      "Only its recipient can accept this invitation",
      "If it was sent to you, verify the address that it came to, or switch to the account that has it.",
    );
  }
  if (status === "pending") return null;
  if (membership === "none")
    return warn("Invitation already used", `You accepted it earlier, and are no longer a member. ${askAgain}`);
  const message =
    membership === "member" ? `You are a member of ${companyName}.` : "Set up your card to finish joining.";
  return { tone: "success", title: "Invitation accepted", message };
}
