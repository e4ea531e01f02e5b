import { meetingLimits } from "@partners/contracts/meeting-rules";
import { lte } from "drizzle-orm";
import type { Feature } from "../feature";
import type { Parts } from "../parts";
import { carrierOf } from "./carrier";
import { changeMeetingById } from "./change";
import { meetings } from "./schema";
import { releaseOrphanedRooms, resumeRooms, showAlive, showGone } from "./servers";
import { holdForSocket, openMedia, relaySignal, requestShare, socketsClosed, stopShare } from "./signalling";

async function settleDueMeetings(parts: Parts): Promise<void> {
  const due = await parts.db.select({ id: meetings.id }).from(meetings).where(lte(meetings.dueAt, parts.clock.now()));
  for (const { id } of due) await changeMeetingById(parts, id);
}

async function watchRoomServers(parts: Parts): Promise<void> {
  if (carrierOf(parts).hasRooms) await Promise.all([showAlive(parts), carrierOf(parts).reload()]);
  await releaseOrphanedRooms(parts);
}

export const meetingsFeature: Feature = {
  frames: {
    "media.open": (parts, link, event) => link.inOrder(() => openMedia(parts, link, event)),
    "media.signal": relaySignal,
    "share.request": (parts, link, event) => link.inOrder(() => requestShare(parts, link, event)),
    "share.stop": (parts, link, event) => link.inOrder(() => stopShare(parts, link, event)),
  },
  onClose: holdForSocket,
  sweeps: [
    { name: "meetings", everyMs: 1000, run: settleDueMeetings },
    { name: "room servers", everyMs: 1000, run: watchRoomServers },
  ],
  async start(parts) {
    carrierOf(parts);
    await resumeRooms(parts, parts.clock.now().getTime() + meetingLimits.seatHoldMs);
  },
  async stop(parts) {
    await socketsClosed(parts);
    await carrierOf(parts).close();
    await showGone(parts).catch(() => "The other servers notice the silence instead");
  },
};
