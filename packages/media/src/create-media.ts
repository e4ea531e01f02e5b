import { embeddedPlan } from "./embedded/processes";
import type { MediaEngine, MediaEvent, MediaLog, MediaSettings } from "./engine";
import { janusPlan } from "./janus/forwarder";
import { Pool } from "./pool";
import type { Peer } from "./rooms/peer";
import { Room } from "./rooms/room";
import { iceServersFor } from "./turn";

/** Keeps a forwarder that fails as soon as it starts from being retried in a tight loop. */
const RETRY_MS = 1000;

export function createMedia(settings: MediaSettings, log: MediaLog): MediaEngine {
  const listeners = new Set<(event: MediaEvent) => void>();
  const rooms = new Map<string, Room>();
  let closed = false;
  const pool = new Pool(settings.janus ? janusPlan(settings.janus) : embeddedPlan(settings), {
    onReport: (roomId, report) => rooms.get(roomId)?.report(report),
    onLost(roomIds, reason, again) {
      log.warn({ reason, rooms: roomIds.length }, "A media forwarder was lost");
      for (const roomId of roomIds) rooms.get(roomId)?.relocate(again ? RETRY_MS : 0);
    },
  });

  function openRoom(roomId: string): Room {
    const room = new Room(roomId, {
      command: (command) => pool.send(roomId, command),
      // Later, so that a listener which calls back never finds the room halfway through a change.
      emit: (event) =>
        queueMicrotask(() => {
          for (const listener of listeners) listener(event);
        }),
      iceServers: () => iceServersFor(settings.turn),
      log,
    });
    rooms.set(roomId, room);
    return room;
  }

  function withPeer(roomId: string, peerId: string, act: (room: Room, peer: Peer) => void): void {
    const room = rooms.get(roomId);
    const peer = room?.peers.get(peerId);
    if (room && peer) act(room, peer);
  }

  function closePeer(roomId: string, peerId: string): void {
    withPeer(roomId, peerId, (room, peer) => {
      room.remove(peer);
      if (room.peers.size === 0) rooms.delete(roomId);
    });
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openPeer(roomId, peerId, { video }) {
      if (!closed) (rooms.get(roomId) ?? openRoom(roomId)).open(peerId, video);
    },
    signal: (roomId, peerId, signal) => withPeer(roomId, peerId, (room, peer) => room.signal(peer, signal)),
    allowVideo: (roomId, peerId, allowed) => withPeer(roomId, peerId, (room, peer) => room.allowVideo(peer, allowed)),
    allowShare: (roomId, peerId) => rooms.get(roomId)?.allowShare(peerId),
    mute: (roomId, peerId) => withPeer(roomId, peerId, (room, peer) => room.mute(peer)),
    closePeer,
    processIds: () => pool.processIds(),
    close() {
      closed = true;
      for (const [roomId, { peers }] of rooms) for (const peerId of peers.keys()) closePeer(roomId, peerId);
      return pool.close();
    },
  };
}
