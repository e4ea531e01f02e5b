import { type Command, failure, type Forwarder, type ForwarderEvents, type Report } from "./forwarder";

const SHUNNED_MS = 10_000;

export interface PoolPlan {
  starters: ((events: ForwarderEvents) => Forwarder)[];
  /** Another forwarder is started only when the running ones each carry this many people. */
  fillTo: number;
}

interface Member {
  start: PoolPlan["starters"][number];
  forwarder?: Forwarder;
  /** The open sessions of each room. */
  rooms: Map<string, Set<string>>;
  lostAt: number;
}

interface PoolEvents {
  onReport(roomId: string, report: Report): void;
  onLost(roomIds: string[], reason: string, again: boolean): void;
}

/** Keeps each room on one forwarder, and gives a new room to the one with the fewest people. */
export class Pool {
  private readonly members: Member[];
  private readonly roomOfSession = new Map<string, string>();

  constructor(
    private readonly plan: PoolPlan,
    private readonly events: PoolEvents,
  ) {
    this.members = plan.starters.map((start) => ({ start, rooms: new Map(), lostAt: -Infinity }));
  }

  send(roomId: string, command: Command): void {
    const home = this.members.find(({ rooms }) => rooms.has(roomId));
    const member = home ?? (command.type === "open" ? this.leastLoaded() : undefined);
    if (!member) return;
    const sessions = member.rooms.get(roomId) ?? new Set();
    if (command.type === "open") {
      member.rooms.set(roomId, sessions.add(command.session));
      this.roomOfSession.set(command.session, roomId);
    }
    if (!sessions.has(command.session)) return;
    try {
      (member.forwarder ??= this.start(member)).send(command);
    } catch (error) {
      queueMicrotask(() => this.events.onReport(roomId, { ...failure(error), session: command.session }));
    }
    if (command.type === "close") {
      sessions.delete(command.session);
      this.roomOfSession.delete(command.session);
      if (sessions.size === 0) member.rooms.delete(roomId);
    }
  }

  processIds(): number[] {
    return this.members.flatMap(({ forwarder }) => forwarder?.processId ?? []);
  }

  async close(): Promise<void> {
    await Promise.all(this.members.flatMap((member) => this.vacate(member)?.close() ?? []));
  }

  private leastLoaded(): Member {
    const cost = ({ forwarder, rooms, lostAt }: Member): number => {
      const people = [...rooms.values()].reduce((sum, sessions) => sum + sessions.size, 0);
      // Among those lost lately, the one lost longest ago is tried first.
      const penalty = Math.max(0, lostAt + SHUNNED_MS - performance.now()) * 1000;
      return (forwarder ? people : this.plan.fillTo) + penalty;
    };
    return this.members.reduce((best, member) => (cost(member) < cost(best) ? member : best));
  }

  private start(member: Member): Forwarder {
    const forwarder = member.start({
      onReport: (report) => {
        const roomId = this.roomOfSession.get(report.session);
        if (roomId !== undefined) this.events.onReport(roomId, report);
      },
      onLost: (reason) => {
        if (member.forwarder !== forwarder) return;
        const roomIds = [...member.rooms.keys()];
        const again = performance.now() - member.lostAt < SHUNNED_MS;
        member.lostAt = performance.now();
        this.vacate(member);
        this.events.onLost(roomIds, reason, again);
      },
    });
    return forwarder;
  }

  private vacate(member: Member): Forwarder | undefined {
    const { forwarder, rooms } = member;
    for (const sessions of rooms.values()) for (const session of sessions) this.roomOfSession.delete(session);
    rooms.clear();
    member.forwarder = undefined;
    return forwarder;
  }
}
