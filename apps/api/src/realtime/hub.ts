import type { ServerEvent } from "@partners/contracts/events";
import type * as z from "zod";
import type { Link } from "./link";
import { openRelay, type Relay } from "./relay";

type Relayed = { userIds: readonly string[]; linkId?: string; frame: string } | { signal: string; payload: unknown };

const SERVICE_RESTART = 1012;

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
  #relay: Relay<Relayed> | undefined;

  /** From here on, events and signals also cross to and from the other servers of this database. */
  async joinOthers(databaseUrl: string, onError: (error: unknown) => void): Promise<Relay<Relayed>> {
    this.#relay = await openRelay<Relayed>(databaseUrl, {
      receive: (message) => {
        try {
          this.#deliver(message);
        } catch (error) {
          onError(error);
        }
      },
      gap: () => {
        for (const listener of this.#resets) listener();
        this.dropLinks();
      },
    });
    return this.#relay;
  }

  hearsOthers(): boolean {
    return this.#relay?.isListening() ?? true;
  }

  links(): Link[] {
    return [...this.#linksOfUser.values()].flat();
  }

  /** Makes every device reconnect, which is how it catches up. */
  dropLinks(): void {
    for (const link of this.links()) link.close(SERVICE_RESTART, "Reconnect");
  }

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
    this.#send({ userIds, frame: JSON.stringify(event) });
  }

  publishToLink(userId: string, linkId: string, event: ServerEvent): void {
    const here = this.linksOf(userId).find((link) => link.id === linkId);
    if (here) here.send(event);
    else this.#relay?.send({ userIds: [userId], linkId, frame: JSON.stringify(event) });
  }

  /** The payload must survive JSON. */
  signal<Payload>(signal: Signal<Payload>, payload: Payload): void {
    this.#send({ signal: signal.name, payload });
  }

  #send(message: Relayed): void {
    this.#relay?.send(message);
    this.#deliver(message);
  }

  #deliver(message: Relayed): void {
    if ("signal" in message) {
      for (const listener of this.#listeners.get(message.signal) ?? []) listener(message.payload);
      return;
    }
    const { userIds, linkId, frame } = message;
    for (const userId of userIds) {
      for (const link of this.linksOf(userId)) if (!linkId || link.id === linkId) link.sendFrame(frame);
    }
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
