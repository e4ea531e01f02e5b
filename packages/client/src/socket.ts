import { type ClientEvent, closeCodes, ServerEvent, type ServerEventOf } from "@partners/contracts/events";

const HEARTBEAT_MS = 20_000;
const ANSWER_WITHIN_MS = 10_000;
const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 8000;

interface Options {
  server: string;
  /** `retrying` is true after a failed attempt, which may have been a rejected token: a socket cannot tell. */
  token: (retrying: boolean) => Promise<string>;
  onSignedOut?: () => void;
}

type Unsubscribe = () => void;

const isEvent = <Type extends ServerEvent["type"]>(event: ServerEvent, type: Type): event is ServerEventOf<Type> =>
  event.type === type;

function parseFrame(data: unknown): ServerEvent | undefined {
  try {
    return ServerEvent.parse(JSON.parse(String(data)));
  } catch {
    // A newer server may send events that this app does not know.
    return undefined;
  }
}

/** The connection to /ws. Every connection, first or not, begins with `ready`: catch up there. */
export class Socket {
  connected = false;
  private readonly options: Options;
  private readonly listeners = new Set<(event: ServerEvent) => void>();
  private readonly dropListeners = new Set<() => void>();
  private link?: WebSocket;
  private timer?: ReturnType<typeof setTimeout>;
  /** Rises whenever a connection is given up, so that its late results are ignored. */
  private attempt = 0;
  private failures = 0;
  private running = false;
  private clockOffset = 0;

  constructor(options: Options) {
    this.options = options;
  }

  start(): void {
    this.running = true;
    void this.connect();
  }

  stop(): void {
    this.running = false;
    this.release();
  }

  /** For when the network or the app comes back: tests the connection, or retries without waiting. */
  wake(): void {
    if (this.connected) this.ping();
    else if (this.running) void this.connect();
  }

  /** Gives up a connection that is known to be dead, and retries. */
  drop(): void {
    if (!this.running) return;
    this.release();
    const ceiling = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
    this.after(ceiling * (0.5 + Math.random() / 2), () => void this.connect());
    for (const listener of this.dropListeners) listener();
  }

  /** False, with nothing sent or queued, while there is no connection. */
  send(event: ClientEvent): boolean {
    if (this.connected) this.link?.send(JSON.stringify(event));
    return this.connected;
  }

  on<Type extends ServerEvent["type"]>(type: Type, handler: (event: ServerEventOf<Type>) => void): Unsubscribe {
    const listener = (event: ServerEvent): void => {
      if (isEvent(event, type)) handler(event);
    };
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Called when a connection is lost, and when an attempt fails. */
  onDrop(handler: () => void): Unsubscribe {
    this.dropListeners.add(handler);
    return () => void this.dropListeners.delete(handler);
  }

  /** The server's time in milliseconds, whatever the device's clock says. */
  now(): number {
    return Date.now() + this.clockOffset;
  }

  private async connect(): Promise<void> {
    this.release();
    const { attempt } = this;
    try {
      const token = await this.options.token(this.failures > 1);
      if (attempt !== this.attempt) return;
      this.link = new WebSocket(`${this.options.server.replace(/^http/, "ws")}/ws?token=${encodeURIComponent(token)}`);
    } catch {
      if (attempt === this.attempt) this.drop();
      return;
    }
    this.after(ANSWER_WITHIN_MS, () => this.drop());
    this.link.addEventListener("message", ({ data }) => {
      if (attempt === this.attempt) this.receive(data);
    });
    this.link.addEventListener("close", ({ code }) => {
      if (attempt !== this.attempt) return;
      this.drop();
      if (code === closeCodes.signedOut) this.options.onSignedOut?.();
    });
  }

  private receive(data: unknown): void {
    const event = parseFrame(data);
    if (!event) return;
    if (event.type === "ready" || event.type === "pong") {
      this.connected = true;
      this.failures = 0;
      this.clockOffset = Date.parse(event.now) - Date.now();
      this.after(HEARTBEAT_MS, () => this.ping());
    }
    for (const listener of this.listeners) listener(event);
  }

  private ping(): void {
    this.after(ANSWER_WITHIN_MS, () => this.drop());
    this.send({ type: "ping" });
  }

  private after(ms: number, action: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, ms);
  }

  private release(): void {
    this.attempt++;
    this.connected = false;
    clearTimeout(this.timer);
    this.link?.close();
    this.link = undefined;
  }
}
