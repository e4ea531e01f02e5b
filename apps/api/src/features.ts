import { accountsFeature } from "./accounts/feature";
import type { Feature } from "./feature";
import { discardJob } from "./storage/discard";

export const features: readonly Feature[] = [
  { jobs: [discardJob] },
  accountsFeature,
  // One feature a line.
];
