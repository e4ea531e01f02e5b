import * as z from "zod";

const KEEPALIVE_MS = 3000;
const REPLY_MS = 8000;

const Id = z.union([z.number(), z.string()]);
export type JanusId = z.infer<typeof Id>;

const Stream = z.object({
  mid: z.string(),
  active: z.boolean().optional(),
  feed_id: Id.optional(),
  feed_mid: z.string().optional(),
});

const RoomData = z.object({
  videoroom: z.string().optional(),
  error: z.string().optional(),
  room: Id.optional(),
  id: Id.optional(),
  streams: z.array(Stream).optional(),
  "audio-level-dBov-avg": z.number().optional(),
});

const Message = z.object({
  janus: z.string(),
  transaction: z.string().optional(),
  sender: z.number().optional(),
  data: z.object({ id: z.number() }).optional(),
  error: z.object({ reason: z.string() }).optional(),
  plugindata: z.object({ data: RoomData }).optional(),
  jsep: z.object({ sdp: z.string() }).optional(),
  reason: z.string().optional(),
  uplink: z.boolean().optional(),
});
export type JanusMessage = z.infer<typeof Message>;

/** An attachment to the VideoRoom plugin. */
export interface Handle {
  request(body: object, jsep?: { type: "offer" | "answer"; sdp: string; rid_order?: "lmh" }): Promise<JanusMessage>;
  detach(): Promise<unknown>;
}

interface Pending {
  resolve(message: JanusMessage): void;
  reject(error: Error): void;
  endsWithAck: boolean;
}

/** One session on one Janus server, over its WebSocket API. */
export class Gateway {
  private readonly socket: WebSocket;
  private readonly session: Promise<number | undefined>;
  private readonly pending = new Map<string, Pending>();
  private readonly handlers = new Map<number | undefined, (message: JanusMessage) => void>();
  private readonly keepalive: ReturnType<typeof setInterval>;
  private heardAt = performance.now();
  private transactions = 0;
  private ended = false;

  constructor(
    url: string,
    private readonly secret: string | undefined,
    private readonly onLost: (reason: string) => void,
  ) {
    const lose = (error: Error): void => this.end(`Janus at ${new URL(url).host}: ${error.message}`);
    this.socket = new WebSocket(url, "janus-protocol");
    this.socket.addEventListener("message", ({ data }) => this.receive(String(data)));
    this.socket.addEventListener("close", () => lose(new Error("the connection closed")));
    this.session = new Promise((resolve) => this.socket.addEventListener("open", resolve))
      .then(() => this.transact({ janus: "create" }))
      .then(({ data }) => data?.id);
    this.session.catch(lose);
    this.keepalive = setInterval(() => {
      if (performance.now() - this.heardAt > REPLY_MS) lose(new Error("it does not answer"));
      else this.call({ janus: "keepalive" }).catch(lose);
    }, KEEPALIVE_MS);
  }

  async attach(onEvent: (message: JanusMessage) => void = () => {}): Promise<Handle> {
    const { data } = await this.call({ janus: "attach", plugin: "janus.plugin.videoroom" });
    const id = data?.id;
    this.handlers.set(id, onEvent);
    return {
      request: (body, jsep) => this.call({ janus: "message", handle_id: id, body, jsep }),
      detach: () => {
        this.handlers.delete(id);
        return this.call({ janus: "detach", handle_id: id });
      },
    };
  }

  end(reason: string): void {
    if (this.ended) return;
    this.ended = true;
    clearInterval(this.keepalive);
    this.socket.close();
    this.onLost(reason);
    for (const pending of this.pending.values()) pending.reject(new Error(reason));
    this.pending.clear();
  }

  private async call(request: { janus: string; [field: string]: unknown }): Promise<JanusMessage> {
    return this.transact({ ...request, session_id: await this.session });
  }

  private transact(request: { janus: string; [field: string]: unknown }): Promise<JanusMessage> {
    if (this.ended) return Promise.reject(new Error("The connection to Janus has ended"));
    const transaction = String(this.transactions++);
    this.socket.send(JSON.stringify({ ...request, transaction, apisecret: this.secret }));
    return new Promise((resolve, reject) => {
      this.pending.set(transaction, { resolve, reject, endsWithAck: request.janus === "keepalive" });
    });
  }

  private receive(text: string): void {
    let message: JanusMessage;
    try {
      message = Message.parse(JSON.parse(text));
    } catch {
      return this.end("Janus sent a message of an unknown form");
    }
    this.heardAt = performance.now();
    const { transaction = "", janus, sender } = message;
    const pending = this.pending.get(transaction);
    if (!pending) return this.handlers.get(sender)?.(message);
    if (janus === "ack" && !pending.endsWithAck) return;
    this.pending.delete(transaction);
    const refusal = message.error?.reason ?? message.plugindata?.data.error;
    if (refusal) pending.reject(new Error(refusal));
    else pending.resolve(message);
  }
}
