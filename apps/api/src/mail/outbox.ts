import type { Work } from "../db/work";
import type { Feature } from "../feature";
import { enqueue, type Job } from "../jobs/queue";
import { closeMail, deliver, Mail, MAIL_ATTEMPTS, retryIfQueued } from "./transport";

const mailJob: Job<Mail> = {
  name: "mail",
  payload: Mail,
  maxAttempts: MAIL_ATTEMPTS,
  run: async (parts, mail, attempt) => retryIfQueued(await deliver(parts, mail, attempt)),
};

/** Sent, with retries, if and only if the transaction commits. */
export const queueMail = (work: Work, mails: readonly Mail[]): Promise<void> => enqueue(work, mailJob, mails);

export const mailFeature: Feature = { jobs: [mailJob], stop: closeMail };
