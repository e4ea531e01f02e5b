import type { ServerEvent } from "@partners/contracts/events";
import type { ServerWebSocket } from "bun";
import { newId } from "../secrets";

export interface Identity {
  userId: string;
  sessionId: string;
}

/** Returns the function that has a link flushed when this turn of the event loop ends. */
export function flusher(): (link: Link) => void {
  const due: Link[] = [];
  function flushAll(): void {
    for (const link of due.splice(0)) link.flush();
  }
  return (link) => {
    if (due.push(link) === 1) setImmediate(flushAll);
  };
}

/** One open socket of a signed-in person. */
export class Link {
  readonly id: string = newId();
  readonly #unsent: string[] = [];
  #last: Promise<unknown> | undefined;

  constructor(
    private readonly socket: ServerWebSocket<unknown>,
    readonly userId: string,
    readonly sessionId: string,
    private readonly flushSoon: (link: Link) => void,
  ) {}

  send(event: ServerEvent): void {
    this.sendFrame(JSON.stringify(event));
  }

  /** The frames of one turn of the event loop leave in one write, which costs far more than a frame does. */
  sendFrame(frame: string): void {
    if (this.#unsent.push(frame) === 1) this.flushSoon(this);
  }

  flush(): void {
    if (this.#unsent.length === 0) return;
    this.socket.cork(() => {
      for (const frame of this.#unsent.splice(0)) this.socket.send(frame);
    });
  }

  close(code: number, reason: string): void {
    this.flush();
    this.socket.close(code, reason);
  }

  /** Handlers start in the order of their frames but run side by side. Steps passed here run one after another. */
  inOrder<Result>(step: () => Promise<Result>): Promise<Result> {
    const result = this.#last ? this.#last.then(step, step) : step();
    this.#last = result;
    return result;
  }
}
