import type { Meeting } from "@partners/contracts/meetings";
import type { ReactElement } from "react";
import { useCompanies } from "../../session";
import { Banner, formatDayAndTime, isolate } from "../../ui";
import { useCommitments } from "./hooks";
import { clashesOf } from "./wording";

interface Props {
  slots: Array<Pick<Meeting, "startAt" | "durationMin">>;
  ownId?: string;
}

/** Worked out on the device, so that no company learns of another. */
export function ClashWarning({ slots, ownId }: Props): ReactElement | null {
  const companies = useCompanies().data;
  const [first, ...others] = clashesOf(slots, useCommitments(), ownId);
  if (!first) return null;
  const company = companies?.find(({ id }) => id === first.companyId)?.name ?? "";
  const more = others.length > 0 ? ` and ${others.length} more` : "";
  const message = `Clashes with “${isolate(first.title)}” at ${isolate(company)} (${formatDayAndTime(first.startAt)})${more}. Only you see this.`;
  return <Banner tone="warning" message={message} />;
}
