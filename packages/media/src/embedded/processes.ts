import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import type { MediaSettings } from "../engine";
import type { Command, Forwarder, ForwarderEvents, Report } from "../forwarder";
import type { PoolPlan } from "../pool";
import { PortLeases, type SessionNetwork } from "./network";

/** A process costs about as much memory as this many people do, so small meetings share one. */
const PEOPLE_PER_PROCESS = 12;

/** Packets are short-lived garbage, and handing each small collection to other threads costs more than it saves. */
const SINGLE_THREADED_COLLECTOR = { BUN_JSC_numberOfGCMarkers: "1", BUN_JSC_useConcurrentGC: "0" };

export const BEAT_MS = 500;
/** Counted in beats rather than by the clock, so that a stall of the server itself condemns no process. */
const missedBeats = { starting: 40, running: 6 };

export type WorkerMessage = Report | { type: "beat" };

export type WorkerCommand =
  | Exclude<Command, { type: "open" }>
  | { type: "open"; session: string; network: SessionNetwork };

export function embeddedPlan(settings: MediaSettings): PoolPlan {
  const leases = new PortLeases(settings);
  const length = settings.processes ?? availableParallelism();
  return {
    starters: Array.from({ length }, () => (events: ForwarderEvents) => startProcess(leases, events)),
    fillTo: PEOPLE_PER_PROCESS,
  };
}

function startProcess(leases: PortLeases, { onReport, onLost }: ForwarderEvents): Forwarder {
  const sessions = new Set<string>();
  let patience = missedBeats.starting;
  const child = Bun.spawn([process.execPath, fileURLToPath(new URL("worker.ts", import.meta.url))], {
    // It parses packets from the network, and so is given none of the server's secrets.
    env: SINGLE_THREADED_COLLECTOR,
    cwd: import.meta.dirname,
    stdio: ["ignore", "inherit", "inherit"],
    serialization: "json",
    ipc(message: WorkerMessage) {
      patience = missedBeats.running;
      if (message.type !== "beat") onReport(message);
    },
    onExit(_child, code, signal) {
      clearInterval(watchdog);
      for (const session of sessions) leases.release(session);
      onLost(patience < 0 ? "The media process stopped answering" : `The media process ended with ${signal ?? code}`);
    },
  });
  const watchdog = setInterval(() => --patience < 0 && child.kill("SIGKILL"), BEAT_MS).unref();

  function post(command: WorkerCommand): void {
    try {
      child.send(command);
    } catch {
      // The process is gone, and `onExit` is about to say so.
    }
  }

  return {
    processId: child.pid,
    send(command) {
      const { session } = command;
      if (command.type === "close" && sessions.delete(session)) leases.release(session);
      if (command.type !== "open") return post(command);
      const network = leases.take(session);
      if (!network) {
        const reason = "Every port of the media port range is in use";
        return queueMicrotask(() => onReport({ type: "failure", session, reason }));
      }
      sessions.add(session);
      post({ type: "open", session, network });
    },
    async close() {
      child.kill("SIGKILL");
      await child.exited;
    },
  };
}
