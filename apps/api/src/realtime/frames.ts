import type { Problem } from "@partners/contracts/common";
import { ClientEvent, type ClientEventOf, type ServerEvent } from "@partners/contracts/events";
import * as z from "zod";
import { invalidInput, Refusal, serverFault } from "../http/refusal";
import type { Parts } from "../parts";
import type { Link } from "./link";

type FrameHandler<Event> = (parts: Parts, link: Link, event: Event) => Promise<void> | void;
type FrameHandlers = { [Type in ClientEvent["type"]]?: FrameHandler<ClientEventOf<Type>> };

export interface SocketHandlers {
  frames?: FrameHandlers;
  /** The answer to a refused frame, where the feature has its own in place of `error`. */
  refusalOf?(frame: unknown, problem: Problem): ServerEvent | undefined;
  onClose?(parts: Parts, link: Link): Promise<void> | void;
}

const Typed = z.object({ type: z.string().max(40) });

function readJson(data: string | Buffer): unknown {
  try {
    return JSON.parse(data.toString());
  } catch {
    throw new Refusal(400, "invalid", "A frame must be one JSON object");
  }
}

/** Returns the function that takes one frame to its handler. `overLimit` refuses it, in the frame's own terms. */
export function frameDispatcher(parts: Parts, features: readonly SocketHandlers[]) {
  const handlers: FrameHandlers = Object.assign({}, ...features.map((feature) => feature.frames));
  handlers.ping = (_parts, link) => link.send({ type: "pong", now: parts.clock.now().toISOString() });

  function answerTo(frame: unknown, error: unknown): ServerEvent {
    const about = Typed.safeParse(frame).data?.type;
    if (!(error instanceof Refusal)) {
      parts.log.error({ err: error, about }, "a frame failed");
      return { type: "error", error: serverFault, about };
    }
    const own = features.map((feature) => feature.refusalOf?.(frame, error.problem)).find(Boolean);
    return own ?? { type: "error", error: error.problem, about };
  }

  return async (link: Link, data: string | Buffer, overLimit?: Refusal): Promise<void> => {
    let frame: unknown;
    try {
      frame = readJson(data);
      if (overLimit) throw overLimit;
      const parsed = ClientEvent.safeParse(frame);
      if (!parsed.success) throw invalidInput(parsed.error);
      // TypeScript cannot see that the handler was looked up by this very event's type.
      const handle = handlers[parsed.data.type] as FrameHandler<ClientEvent> | undefined;
      await handle?.(parts, link, parsed.data);
    } catch (error) {
      link.send(answerTo(frame, error));
    }
  };
}
