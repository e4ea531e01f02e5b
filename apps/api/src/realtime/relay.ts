import { randomUUID } from "node:crypto";
import postgres from "postgres";

export interface RelayListener<Message> {
  /** Another server's message. Each server's messages arrive once, in the order that it sent them. */
  receive(message: Message): void;
  /** Messages may have been missed, so whatever was learned from earlier ones is now in doubt. */
  gap(): void;
}

export interface Relay<Message> {
  send(message: Message): void;
  /** False while this server cannot hear the others. */
  isListening(): boolean;
  /** Sends what is queued first. */
  close(): Promise<void>;
}

const channel = "partners_relay";
/** NOTIFY carries under 8,000 bytes, header included. */
const pieceLength = 7800;
const backlogLength = 32 * 1024 * 1024;
const retryMs = 200;
const missedBeats = 4;

interface Sender {
  batch: number;
  heardAt: number;
  pieces: string[];
}

/**
 * Carries messages between the servers of one database, over LISTEN and NOTIFY.
 *
 * Whatever queued during the last send goes out as one numbered batch, in one transaction, so that its pieces
 * arrive together. A failed batch is sent again under its number. Every server also beats with an empty batch:
 * not hearing its own shows a dead connection, and another's silence shows that it died, perhaps between
 * a commit and telling of it. A server that hears nobody sends only its beats.
 */
export async function openRelay<Message>(
  databaseUrl: string,
  listener: RelayListener<Message>,
  beatMs: number = 2000,
): Promise<Relay<Message>> {
  const self = randomUUID();
  const senders = new Map<string, Sender>();
  const connect = (): postgres.Sql =>
    postgres(databaseUrl, {
      max: 1,
      max_lifetime: null,
      backoff: () => retryMs / 1000,
      connection: { application_name: "partners-relay", synchronous_commit: "off" },
    });
  const outbound = connect();
  let inbound: postgres.Sql | undefined;
  let listening = false;
  let listeningSince = 0;
  let echoAt = 0;
  let closed = false;
  let queue: string[] = [];
  let queuedLength = 0;
  let batch = 0;
  let skipped = false;
  let flushing: Promise<void> | undefined;

  function hear(notification: string): void {
    const [from = "", number, remaining, piece = ""] = notification.split(" ");
    if (from === self) return void (echoAt = performance.now());
    if (number === "bye") return void senders.delete(from);
    const sender = senders.get(from) ?? { batch: Number(number) - 1, heardAt: 0, pieces: [] };
    // A newcomer learns our number at once, so that it can tell if it misses anything.
    if (!senders.has(from)) void flush();
    senders.set(from, sender);
    sender.heardAt = performance.now();
    if (Number(number) <= sender.batch) return;
    sender.pieces.push(piece);
    if (Number(remaining) > 0) return;

    if (Number(number) > sender.batch + 1) listener.gap();
    sender.batch = Number(number);
    const messages: Message[] = JSON.parse(Buffer.from(sender.pieces.splice(0).join(""), "base64").toString());
    for (const message of messages) listener.receive(message);
  }

  async function listen(): Promise<void> {
    listening = false;
    echoAt = performance.now();
    void inbound?.end({ timeout: 0 });
    const sql = connect();
    inbound = sql;
    const onListening = (): void => {
      senders.clear();
      listening = true;
      listeningSince = performance.now();
      if (batch > 0) listener.gap();
    };
    await sql.listen(channel, hear, onListening, () => {
      if (inbound !== sql || closed) return;
      listening = false;
      listener.gap();
    });
  }

  function takeBatch(): string[] {
    const text = Buffer.from(`[${queue.join(",")}]`).toString("base64");
    queue = [];
    queuedLength = 0;
    // Skipping a number tells the others that something is missing.
    batch += skipped ? 2 : 1;
    skipped = false;
    const count = Math.ceil(text.length / pieceLength);
    return Array.from({ length: count }, (_, index) =>
      [self, batch, count - 1 - index, text.slice(index * pieceLength, (index + 1) * pieceLength)].join(" "),
    );
  }

  async function notify(notifications: string[]): Promise<boolean> {
    const sent = outbound`select pg_notify(${channel}, piece) from unnest(${notifications}::text[]) as piece`;
    return sent.then(
      () => true,
      () => false,
    );
  }

  function flush(): Promise<void> {
    return (flushing ??= Promise.resolve().then(async () => {
      do {
        const notifications = takeBatch();
        while (!(await notify(notifications)) && !closed) await Bun.sleep(retryMs);
      } while (queue.length > 0);
      flushing = undefined;
    }));
  }

  function beat(): void {
    const silentSince = performance.now() - beatMs * missedBeats;
    if (echoAt < silentSince) listen().catch(() => "The next beat tries again");
    for (const [id, sender] of senders) if (sender.heardAt < silentSince && senders.delete(id)) listener.gap();
    void flush();
  }

  await listen();
  await flush();
  const beats = setInterval(beat, beatMs);

  return {
    isListening: () => listening,
    send(message) {
      const alone = listening && senders.size === 0 && performance.now() - listeningSince > beatMs * 2;
      if (alone) return void (skipped = true);
      const text = JSON.stringify(message);
      if (queuedLength > backlogLength) {
        queue = [];
        queuedLength = 0;
        skipped = true;
      }
      queue.push(text);
      queuedLength += text.length;
      void flush();
    },
    async close() {
      clearInterval(beats);
      closed = true;
      await Promise.race([flush().then(() => notify([`${self} bye`])), Bun.sleep(beatMs)]);
      await Promise.all([outbound.end({ timeout: 0 }), inbound?.end({ timeout: 0 })]);
    },
  };
}
