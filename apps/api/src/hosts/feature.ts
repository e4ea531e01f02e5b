import type { Feature } from "../feature";
import { invitationMailJob, reminderSweep } from "../invitations/mailing";
import { webhookJob } from "../webhooks/delivery";
import { accessEndSweep } from "./members";

export const hostsFeature: Feature = { jobs: [invitationMailJob, webhookJob], sweeps: [reminderSweep, accessEndSweep] };
