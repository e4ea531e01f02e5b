import { accountsFeature } from "./accounts/feature";
import { attachmentsFeature } from "./attachments/feature";
import { chatsFeature } from "./chats/feature";
import type { Feature } from "./feature";
import { rateCountsSweep } from "./http/shared-rate-limits";
import { abandonedJobsSweep } from "./jobs/abandoned";
import { mailFeature } from "./mail/outbox";
import { discardJob } from "./storage/discard";

export const features: readonly Feature[] = [
  { jobs: [discardJob], sweeps: [abandonedJobsSweep, rateCountsSweep] },
  accountsFeature,
  mailFeature,
  attachmentsFeature,
  chatsFeature,
  // One feature a line.
];
