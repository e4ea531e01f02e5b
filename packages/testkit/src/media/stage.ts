import { join } from "node:path";
import { ClientSignal } from "@partners/contracts/media";
import { createMedia } from "@partners/media/create-media";
import type { MediaEvent, MediaSettings } from "@partners/media/engine";
import type { ServerWebSocket } from "bun";

export interface Seat {
  roomId: string;
  peerId: string;
  video: boolean;
}

/** An engine behind the plainest possible relay of signals, and the page that runs the call client. */
export class Stage {
  readonly events: MediaEvent[] = [];
  readonly warnings: string[] = [];
  media;
  private readonly sockets = new Map<string, ServerWebSocket<Seat>>();
  private readonly server;

  constructor(private readonly settings: MediaSettings) {
    this.media = this.startEngine();
    this.server = Bun.serve<Seat>({
      hostname: "127.0.0.1",
      port: 0,
      routes: {
        "/": new Response('<!doctype html><script type="module" src="/page.js"></script>', {
          headers: { "content-type": "text/html" },
        }),
        "/page.js": async () =>
          new Response((await Bun.build({ entrypoints: [join(import.meta.dirname, "page.ts")] })).outputs[0]),
      },
      fetch(request, server) {
        const query = new URL(request.url).searchParams;
        const data = {
          roomId: query.get("roomId") ?? "",
          peerId: query.get("peerId") ?? "",
          video: query.get("video") === "true",
        };
        return server.upgrade(request, { data }) ? undefined : new Response(null, { status: 404 });
      },
      websocket: {
        open: (socket) => {
          const { roomId, peerId, video } = socket.data;
          this.sockets.set(`${roomId} ${peerId}`, socket);
          this.media.openPeer(roomId, peerId, { video });
        },
        message: ({ data }, text) =>
          this.media.signal(data.roomId, data.peerId, ClientSignal.parse(JSON.parse(String(text)))),
      },
    });
  }

  get url(): string {
    return this.server.url.origin;
  }

  /** Clients come back by themselves, as the app's socket does. */
  dropSockets(): void {
    for (const socket of this.sockets.values()) socket.terminate();
    this.sockets.clear();
  }

  /** What a restart of the server does: the new engine knows nobody. */
  async restart(): Promise<void> {
    await this.media.close();
    this.media = this.startEngine();
    this.dropSockets();
  }

  async [Symbol.asyncDispose](): Promise<void> {
    await this.media.close();
    void this.server.stop(true);
  }

  private startEngine(): ReturnType<typeof createMedia> {
    const media = createMedia(this.settings, {
      warn: (details, message) => this.warnings.push(`${message} ${JSON.stringify(details)}`),
    });
    media.subscribe((event) => {
      if (event.type === "signal")
        this.sockets.get(`${event.roomId} ${event.peerId}`)?.send(JSON.stringify(event.signal));
      else this.events.push(event);
    });
    return media;
  }
}
