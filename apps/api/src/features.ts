import { accountsFeature } from "./accounts/feature";
import type { Feature } from "./feature";
import { mailFeature } from "./mail/outbox";
import { discardJob } from "./storage/discard";

export const features: readonly Feature[] = [
  { jobs: [discardJob] },
  accountsFeature,
  mailFeature,
  // One feature a line.
];
