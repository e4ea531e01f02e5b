import { ClientEvent, type ServerEvent } from "@partners/contracts/events";

/** An in-process stand-in for /ws, with the real event names. */
export function createBus(accepts: (token: string) => boolean) {
  const open = new Set<BusSocket>();
  const now = () => new Date().toISOString();

  class BusSocket {
    private readonly listeners: [string, (event: object) => void][] = [];

    constructor(url: string) {
      setTimeout(() => {
        if (!accepts(new URL(url).searchParams.get("token") ?? "")) return this.end(1006);
        open.add(this);
        this.deliver({ type: "ready", now: now() });
      });
    }

    addEventListener(type: string, listener: (event: object) => void) {
      this.listeners.push([type, listener]);
    }

    send(frame: string) {
      const event = ClientEvent.parse(JSON.parse(frame));
      if (event.type === "ping") return this.deliver({ type: "pong", now: now() });
      bus.received.push(event);
      bus.onReceive(event);
    }

    close() {
      open.delete(this);
    }

    deliver(event: ServerEvent) {
      this.dispatch("message", { data: JSON.stringify(event) });
    }

    end(code: number) {
      this.close();
      this.dispatch("close", { code });
    }

    private dispatch(type: string, event: object) {
      for (const [name, listener] of this.listeners) if (name === type) listener(event);
    }
  }

  const bus = {
    WebSocket: BusSocket,
    /** What the app sent. Set `onReceive` to answer. */
    received: [] as ClientEvent[],
    onReceive: (_event: ClientEvent): void => undefined,
    emit: (event: ServerEvent) => open.forEach((socket) => socket.deliver(event)),
    disconnect: (code = 1006) => open.forEach((socket) => socket.end(code)),
    connections: () => open.size,
  };
  return bus;
}
