import type { ServerEvent } from "@partners/contracts/events";
import type { ServerWebSocket } from "bun";
import { newId } from "../secrets";

export interface Identity {
  userId: string;
  sessionId: string;
}

/** One open socket of a signed-in person. */
export class Link {
  readonly id: string = newId();
  #last: Promise<unknown> | undefined;

  constructor(
    private readonly socket: ServerWebSocket<unknown>,
    readonly userId: string,
    readonly sessionId: string,
  ) {}

  send(event: ServerEvent): void {
    this.sendFrame(JSON.stringify(event));
  }

  sendFrame(frame: string): void {
    this.socket.send(frame);
  }

  /** In one write to the network, which costs far more than a frame does. */
  sendFrames(frames: readonly string[]): void {
    this.socket.cork(() => {
      for (const frame of frames) this.socket.send(frame);
    });
  }

  close(code: number, reason: string): void {
    this.socket.close(code, reason);
  }

  /** Handlers start in the order of their frames but run side by side. Steps passed here run one after another. */
  inOrder<Result>(step: () => Promise<Result>): Promise<Result> {
    const result = this.#last ? this.#last.then(step, step) : step();
    this.#last = result;
    return result;
  }
}
