// The child process of the embedded engine. werift is loaded here, and never in the server.
import { failure, type Finding } from "../forwarder";
import { Downlink } from "./downlink";
import { BEAT_MS, type WorkerCommand, type WorkerMessage } from "./processes";
import { Uplink } from "./uplink";

const TICK_MS = 100;
const LOSS_TICK_MS = 1000;

const sessions = new Map<string, { uplink: Uplink; downlink: Downlink }>();

const post = (message: WorkerMessage): unknown => process.send?.(message);

function report(session: string, finding: Finding): void {
  if (sessions.has(session)) post({ ...finding, session });
}

async function obey(command: WorkerCommand): Promise<void> {
  const { session } = command;
  const links = sessions.get(session);
  switch (command.type) {
    case "open": {
      const { publish, subscribe } = command.network;
      const tell = (finding: Finding): void => report(session, finding);
      sessions.set(session, {
        uplink: new Uplink(publish, tell),
        downlink: new Downlink(subscribe, ({ from, source }) => sessions.get(from)?.uplink.feeds[source], tell),
      });
      return;
    }
    case "offer":
      return links?.uplink.takeOffer(command.sdp);
    case "answer":
      return links?.downlink.takeAnswer(command.sdp);
    case "routes":
      return links?.downlink.setRoutes(command.routes);
    case "close":
      sessions.delete(session);
      await Promise.all([links?.uplink.close(), links?.downlink.close()]);
  }
}

process.on("message", (command: WorkerCommand) => {
  obey(command).catch((error: unknown) => report(command.session, failure(error)));
});
process.on("disconnect", () => process.exit());
// Ctrl-C reaches the whole process group, and the server decides when meetings end.
process.on("SIGINT", () => {});
// One connection's trouble inside werift must not end the other meetings.
process.on("unhandledRejection", (error) => console.error(error));

setInterval(() => post({ type: "beat" }), BEAT_MS);

setInterval(() => {
  const now = performance.now();
  for (const { uplink, downlink } of sessions.values()) {
    uplink.tick(now);
    downlink.tick(now);
  }
}, TICK_MS);

setInterval(() => {
  for (const [session, { uplink, downlink }] of sessions) {
    if (uplink.loss.isLossy()) report(session, { type: "loss", direction: "sending" });
    if (downlink.loss.isLossy()) report(session, { type: "loss", direction: "receiving" });
  }
}, LOSS_TICK_MS);
