import { accountsFeature } from "./accounts/feature";
import { attachmentsFeature } from "./attachments/feature";
import type { Feature } from "./feature";
import { mailFeature } from "./mail/outbox";
import { discardJob } from "./storage/discard";

export const features: readonly Feature[] = [
  { jobs: [discardJob] },
  accountsFeature,
  mailFeature,
  attachmentsFeature,
  // One feature a line.
];
