import { accountsFeature } from "./accounts/feature";
import { attachmentsFeature } from "./attachments/feature";
import { chatsFeature } from "./chats/feature";
import type { Feature } from "./feature";
import { hostsFeature } from "./hosts/feature";
import { rateCountsSweep } from "./http/shared-rate-limits";
import { abandonedJobsSweep } from "./jobs/abandoned";
import { mailFeature } from "./mail/outbox";
import { meetingsFeature } from "./meetings/feature";
import { discardJob } from "./storage/discard";
import { whiteboardFeature } from "./whiteboard/feature";

export const features: readonly Feature[] = [
  { jobs: [discardJob], sweeps: [abandonedJobsSweep, rateCountsSweep] },
  accountsFeature,
  mailFeature,
  attachmentsFeature,
  chatsFeature,
  meetingsFeature,
  whiteboardFeature,
  hostsFeature,
  // One feature a line.
];
