import { randomUUID } from "node:crypto";
import type { MediaSettings } from "../engine";
import { type Command, failure, type Finding, type Forwarder, type ForwarderEvents } from "../forwarder";
import type { PoolPlan } from "../pool";
import { Gateway, type Handle, type JanusId } from "./gateway";
import { Publication } from "./publication";
import { Subscription } from "./subscription";

const roomOptions = {
  is_private: true,
  publishers: 200,
  audiocodec: "opus",
  videocodec: "vp8",
  opus_fec: true,
  // Janus counts packets to tell that talk has stopped, so silence must keep sending them.
  opus_dtx: false,
  audiolevel_event: true,
  audio_active_packets: 10,
  audio_level_average: 60,
};

interface Session {
  roomId: string;
  publication: Publication;
  subscription: Subscription;
}

/** Each API server balances its own rooms, which balances their sum. The order differs so that ties spread too. */
export function janusPlan({ urls, secret }: NonNullable<MediaSettings["janus"]>): PoolPlan {
  const first = Math.floor(Math.random() * urls.length);
  const starters = [...urls.slice(first), ...urls.slice(0, first)].map(
    (url) => (events: ForwarderEvents) => new JanusForwarder(url, secret, events),
  );
  return { starters, fillTo: 0 };
}

class JanusForwarder implements Forwarder {
  private readonly gateway: Gateway;
  private readonly control: Promise<Handle>;
  private readonly roomSecret = randomUUID();
  private readonly rooms = new Map<string, Promise<JanusId | undefined>>();
  private readonly sessions = new Map<string, Session>();
  private readonly underWay = new Set<Promise<void>>();

  constructor(
    url: string,
    secret: string | undefined,
    private readonly events: ForwarderEvents,
  ) {
    this.gateway = new Gateway(url, secret, events.onLost);
    this.control = this.gateway.attach();
  }

  send(command: Command): void {
    const done = this.obey(command)
      .catch((error: unknown) => this.events.onReport({ ...failure(error), session: command.session }))
      .finally(() => this.underWay.delete(done));
    this.underWay.add(done);
  }

  async close(): Promise<void> {
    // Rooms outlive a connection to Janus, so their removal is given a moment to finish.
    await Promise.race([Promise.all(this.underWay), Bun.sleep(1000)]);
    this.gateway.end("The engine closed");
  }

  private async obey(command: Command): Promise<void> {
    const session = this.sessions.get(command.session);
    switch (command.type) {
      case "open":
        return this.open(command.session, command.roomId);
      case "offer":
        return session?.publication.takeOffer(command.sdp);
      case "answer":
        return session?.subscription.takeAnswer(command.sdp);
      case "routes":
        return session?.subscription.setRoutes(command.routes);
      case "close":
        this.sessions.delete(command.session);
        return session && this.leave(session);
    }
  }

  private open(id: string, roomId: string): void {
    const room = this.rooms.get(roomId) ?? this.createRoom();
    this.rooms.set(roomId, room);
    const report = (finding: Finding): void => {
      this.events.onReport({ ...finding, session: id });
      if (finding.type === "connection")
        for (const { subscription } of this.sessionsIn(roomId)) subscription.reconcile();
    };
    this.sessions.set(id, {
      roomId,
      publication: new Publication(this.gateway, room, report),
      subscription: new Subscription(
        this.gateway,
        room,
        ({ from, source }) => this.sessions.get(from)?.publication.sourceOf(source),
        report,
      ),
    });
  }

  private async createRoom(): Promise<JanusId | undefined> {
    const { plugindata } = await (
      await this.control
    ).request({ request: "create", secret: this.roomSecret, ...roomOptions });
    return plugindata?.data.room;
  }

  private async leave({ roomId, publication, subscription }: Session): Promise<void> {
    const emptied = this.sessionsIn(roomId).length === 0 ? this.rooms.get(roomId) : undefined;
    if (emptied) this.rooms.delete(roomId);
    await Promise.all([publication.close(), subscription.close()]);
    if (emptied)
      await (await this.control).request({ request: "destroy", room: await emptied, secret: this.roomSecret });
  }

  private sessionsIn(roomId: string): Session[] {
    return [...this.sessions.values()].filter((session) => session.roomId === roomId);
  }
}
