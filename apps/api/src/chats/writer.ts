import { setImmediate as nextTurn } from "node:timers/promises";
import type { Message, MessageSend } from "@partners/contracts/chats";
import { eq } from "drizzle-orm";
import { attachTo } from "../attachments/carry";
import { only } from "../db/columns";
import type { Statement } from "../db/prepare";
import { transact } from "../db/work";
import { conflict, notFound } from "../http/refusal";
import { ownCard } from "../memberships/access";
import type { Parts } from "../parts";
import type { Link } from "../realtime/link";
import { digest } from "../secrets";
import { deliver, type Run } from "./delivery";
import { messagesBefore } from "./history";
import { channels } from "./schema";
import { storeStatement, type Stored, type Submission } from "./store";
import { messageView } from "./views";

const BATCH_SIZE = 256;
const LANES = 3;
/** After a batch this large, the next message is seldom alone, and a short wait saves a commit of its own. */
const BUSY_BATCH_SIZE = 4;
const GATHER_MS = 1;

interface Waiting {
  submission: Submission;
  resolve(message: Message | Promise<Message>): void;
  reject(error: unknown): void;
}

type Outcome = Stored & { message?: Message };

async function store(
  parts: Parts,
  statement: Statement<Stored>,
  batch: Submission[],
): Promise<Array<Outcome | undefined>> {
  const sentAt = parts.clock.now().toISOString();
  const byChannel = batch.toSorted((a, b) => Number(a.channelId > b.channelId) - Number(a.channelId < b.channelId));
  const rows: Outcome[] = await statement.execute({ batch: JSON.stringify(byChannel), sentAt });
  const outcomes = new Map(rows.map((row) => [row.id, row]));
  return batch.map((submission) => {
    const outcome = outcomes.get(submission.id);
    if (outcome?.seq) {
      const row = { ...submission, seq: outcome.seq, senderCardId: outcome.cardId, deleted: false, sentAt };
      outcome.message = messageView(row, { id: submission.channelId, companyId: outcome.companyId });
    }
    return outcome;
  });
}

/** The message and the claim on its files commit together or not at all. */
const storeWithFiles = (parts: Parts, submission: Submission): Promise<Array<Outcome | undefined>> =>
  transact(parts, async (work) => {
    const outcomes = await store(work, storeStatement(work.db), [submission]);
    const message = outcomes[0]?.message;
    if (!message) return outcomes;
    const { teamId, pair } = only(await work.db.select().from(channels).where(eq(channels.id, message.channelId)));
    const card = await ownCard(work, submission.userId, message.companyId);
    const readers = teamId ? { teamId } : { cardIds: pair ?? [] };
    message.attachments = await attachTo(work, card, message.attachmentIds, {
      id: message.id,
      ...readers,
    });
    return outcomes;
  });

function runsOf(outcomes: Array<Outcome | undefined>): Run[] {
  const stored = outcomes.filter((outcome) => outcome !== undefined);
  return [...Map.groupBy(stored, (outcome) => outcome.channelId)]
    .map(([channelId, rows]) => ({
      channelId,
      messages: rows.flatMap((row) => row.message ?? []),
      audience: rows.at(-1)?.audience ?? [],
    }))
    .filter((run) => run.messages.length > 0);
}

async function originalOf(parts: Parts, { userId, channelId }: Submission, outcome?: Outcome): Promise<Message> {
  if (!outcome) throw notFound("Chat");
  if (!outcome.originalSeq) throw conflict("read_only", "You no longer share a team, so this chat is read-only");
  const [original] = await messagesBefore(parts, { userId, channelId, before: outcome.originalSeq + 1, limit: 1 });
  if (!original) throw notFound("Chat");
  return original;
}

/** Group commit: whatever queued during one commit goes into the next. */
class Writer {
  readonly #queue: Waiting[] = [];
  readonly #statement: Statement<Stored>;
  #lastBatchSize: number = 0;
  #writing: Promise<void> | undefined;

  constructor(private readonly parts: Parts) {
    this.#statement = storeStatement(parts.db);
  }

  write(submission: Submission): Promise<Message> {
    return new Promise((resolve, reject) => {
      this.#queue.push({ submission, resolve, reject });
      this.#writing ??= this.#drain();
    });
  }

  async finish(): Promise<void> {
    await this.#writing;
  }

  async #drain(): Promise<void> {
    if (this.#lastBatchSize >= BUSY_BATCH_SIZE) await Bun.sleep(GATHER_MS);
    while (this.#queue.length > 0) {
      const batch = this.#takeBatch();
      this.#lastBatchSize = batch.length;
      await this.#commit(batch);
      // Frames that have already reached the machine join the next batch.
      await nextTurn();
    }
    this.#writing = undefined;
  }

  /** A batch ends before a retry of something in it. A message with files goes alone. */
  #takeBatch(): Waiting[] {
    const ids = new Set<string>();
    for (const { submission } of this.#queue) {
      if (ids.size === BATCH_SIZE || ids.has(submission.id) || (submission.attachmentIds && ids.size > 0)) break;
      ids.add(submission.id);
      if (submission.attachmentIds) break;
    }
    return this.#queue.splice(0, ids.size);
  }

  /** After a failure each is tried once more alone, which also settles a retry that raced on another server. */
  async #commit(batch: Waiting[], lastTry: boolean = false): Promise<void> {
    const { parts } = this;
    const submissions = batch.map((waiting) => waiting.submission);
    const withFiles = submissions.find((submission) => submission.attachmentIds);
    let outcomes: Array<Outcome | undefined>;
    try {
      outcomes = await (withFiles ? storeWithFiles(parts, withFiles) : store(parts, this.#statement, submissions));
    } catch (error) {
      for (const waiting of batch) {
        if (lastTry) waiting.reject(error);
        else await this.#commit([waiting], true);
      }
      return;
    }
    deliver(parts, runsOf(outcomes));
    for (const [index, waiting] of batch.entries()) {
      waiting.resolve(outcomes[index]?.message ?? originalOf(parts, waiting.submission, outcomes[index]));
    }
  }
}

const writersOf = (parts: Parts): Writer[] => Array.from({ length: LANES }, () => new Writer(parts));

/** A channel keeps to one lane, which keeps its order. One lane delivers while another waits for the disk. */
const writerOf = (parts: Parts, channelId: string): Writer =>
  only(parts.once(writersOf).slice(Bun.hash.crc32(channelId) % LANES));

export async function finishWriting(parts: Parts): Promise<void> {
  await Promise.all(parts.once(writersOf).map((writer) => writer.finish()));
}

export async function sendMessage(parts: Parts, link: Link, frame: MessageSend): Promise<void> {
  const { userId } = link;
  const { channelId, clientId } = frame;
  const message = await writerOf(parts, channelId).write({
    // One unique index thus serves both finding a message and recognising its retry.
    id: digest(`${userId}/${channelId}/${clientId}`).slice(0, 30),
    userId,
    cardId: frame.cardId,
    channelId,
    clientId,
    text: frame.text || null,
    attachmentIds: frame.attachmentIds?.length ? frame.attachmentIds : null,
  });
  link.send({ type: "message.state", clientId, state: "sent", message });
  // The sender is waiting, and so is served before the others.
  link.flush();
}
