import { WebSocket } from "ws";
import type { Json } from "./caller";

const PATIENCE_MS = 20_000;

export class TestSocket {
  /** Every event so far, oldest first. */
  readonly events: Json[] = [];
  /** Resolves to the close code. */
  readonly closed: Promise<number>;
  readonly #socket: WebSocket;
  readonly #untaken: Json[] = [];
  readonly #waiters = new Set<() => void>();

  constructor(url: string, token: string, received: string[] = []) {
    this.#socket = new WebSocket(`${url.replace("http", "ws")}/ws?token=${token}`);
    this.closed = new Promise((resolve) => this.#socket.on("close", resolve));
    this.#socket.on("error", () => {});
    this.#socket.on("message", (data: Buffer) => {
      received.push(data.toString());
      const event: Json = JSON.parse(data.toString());
      this.events.push(event);
      this.#untaken.push(event);
      for (const wake of this.#waiters) wake();
    });
  }

  send(frame: object | string): void {
    this.#socket.send(typeof frame === "string" ? frame : JSON.stringify(frame));
  }

  /** Takes the oldest such event that no earlier call took, waiting for it if need be. */
  next(type: string, matches: (event: Json) => boolean = () => true): Promise<Json> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        this.#waiters.delete(look);
        reject(new Error(`No ${type} arrived. Last events: ${JSON.stringify(this.events.slice(-5))}`));
      }, PATIENCE_MS);
      const look = (): void => {
        const index = this.#untaken.findIndex((event) => event.type === type && matches(event));
        if (index < 0) return;
        clearTimeout(timer);
        this.#waiters.delete(look);
        resolve(this.#untaken.splice(index, 1)[0]);
      };
      this.#waiters.add(look);
      look();
    });
  }

  /** Resolves once all that the server had sent before this call has arrived. */
  async settle(): Promise<void> {
    this.send({ type: "ping" });
    await this.next("pong");
  }

  ofType(type: string): Json[] {
    return this.events.filter((event) => event.type === type);
  }

  async close(): Promise<void> {
    this.#socket.close();
    await this.closed;
  }
}
