import type { ServerEvent } from "@partners/contracts/events";
import type * as z from "zod";
import type { Link } from "./link";

/** A note from one server to all servers, itself included. */
export interface Signal<Payload> {
  name: string;
  payload: z.ZodType<Payload>;
}

/** Delivers events to the sockets of the people they name. There are no rooms to subscribe to, or to fail to leave. */
export class Hub {
  readonly #linksOfUser = new Map<string, Link[]>();
  readonly #listeners = new Map<string, Array<(payload: unknown) => void>>();
  readonly #resets: Array<() => void> = [];

  add(link: Link): void {
    this.#linksOfUser.set(link.userId, [...this.linksOf(link.userId), link]);
  }

  remove(link: Link): void {
    const rest = this.linksOf(link.userId).filter((other) => other !== link);
    if (rest.length > 0) this.#linksOfUser.set(link.userId, rest);
    else this.#linksOfUser.delete(link.userId);
  }

  /** The person's sockets on this server. */
  linksOf(userId: string): readonly Link[] {
    return this.#linksOfUser.get(userId) ?? [];
  }

  publish(userIds: readonly string[], event: ServerEvent): void {
    const frame = JSON.stringify(event);
    for (const userId of userIds) for (const link of this.linksOf(userId)) link.sendFrame(frame);
  }

  publishToLink(userId: string, linkId: string, event: ServerEvent): void {
    this.linksOf(userId)
      .find((link) => link.id === linkId)
      ?.send(event);
  }

  signal<Payload>(signal: Signal<Payload>, payload: Payload): void {
    for (const listener of this.#listeners.get(signal.name) ?? []) listener(payload);
  }

  onSignal<Payload>(signal: Signal<Payload>, listener: (payload: Payload) => void): void {
    const others = this.#listeners.get(signal.name) ?? [];
    this.#listeners.set(signal.name, [...others, (payload) => listener(signal.payload.parse(payload))]);
  }

  /** Called when signals may have been missed: whatever they keep fresh must be dropped. */
  onReset(listener: () => void): void {
    this.#resets.push(listener);
  }
}
