import { sumBy } from "es-toolkit";
import type { Connection } from "./platform";

const BEAT_MS = 500;
/** Whoever only sends still gets a report of it every second or two. */
const missedBeats = { quiet: 3, silent: 6 };

type Watched = Pick<Connection<unknown>, "getStats">;

interface Options {
  /** Cheapest to ask first. While there are none, nothing is expected. */
  connections: () => Watched[];
  onQuiet: () => void;
  onSilent: () => void;
}

async function arrivals(connection: Watched): Promise<number> {
  const paths = [...(await connection.getStats()).values()].filter(({ type }) => type === "candidate-pair");
  return sumBy(paths, ({ bytesReceived = 0, responsesReceived = 0 }) => bytesReceived + responsesReceived);
}

/** Notices that nothing arrives any more, which WebRTC itself reports only after five to eight seconds. */
export function watchPulse({ connections, onQuiet, onSilent }: Options): () => void {
  let before = new Map<Watched, number>();
  let missed = 0;
  let stopped = false;
  let timer = setTimeout(() => void beat(), BEAT_MS);

  async function heard(): Promise<boolean> {
    const last = before;
    before = new Map();
    for (const connection of connections()) {
      const count = await arrivals(connection);
      before.set(connection, count);
      if (count > (last.get(connection) ?? count)) return true;
    }
    return before.size === 0;
  }

  async function beat(): Promise<void> {
    missed = (await heard().catch(() => true)) ? 0 : missed + 1;
    if (stopped) return;
    timer = setTimeout(() => void beat(), BEAT_MS);
    if (missed === missedBeats.quiet) onQuiet();
    if (missed === missedBeats.silent) onSilent();
  }

  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}
