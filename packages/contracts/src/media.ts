import * as z from "zod";

export const mediaLimits = {
  sdpCharacters: 128 * 1024,
  visibleTiles: 64,
  tilePixels: 16_384,
} as const;

/** A publish connection has one section for each of these, in this order. */
export const mediaSources = ["microphone", "camera", "screen"] as const;
export const MediaSource = z.enum(mediaSources);
export type MediaSource = z.infer<typeof MediaSource>;

/** The camera's simulcast layers, smallest first. `side` is the picture's shorter side at most. */
export const cameraLayers = [
  { rid: "l", side: 180, maxBitrate: 140_000, maxFramerate: 15 },
  { rid: "m", side: 360, maxBitrate: 450_000, maxFramerate: 24 },
  { rid: "h", side: 720, maxBitrate: 1_400_000, maxFramerate: 24 },
] as const;

const Key = z.string().min(1).max(64);
const Sdp = z.string().min(1).max(mediaLimits.sdpCharacters);
const Pixels = z.number().min(0).max(mediaLimits.tilePixels);
const Session = Key.describe("Names one pair of connections; signals of an earlier pair are ignored");

export const VisibleTile = z.object({
  peerId: Key,
  source: z.enum(["camera", "screen"]),
  width: Pixels,
  height: Pixels,
});
export type VisibleTile = z.infer<typeof VisibleTile>;

export const Sending = z.object({ microphone: z.boolean(), camera: z.boolean(), screen: z.boolean() });
export type Sending = z.infer<typeof Sending>;

export const PeerState = Sending.extend({ peerId: Key, poorConnection: z.boolean() });
export type PeerState = z.infer<typeof PeerState>;

export const IceServer = z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() });
export type IceServer = z.infer<typeof IceServer>;

export const Section = z.object({ mid: Key, peerId: Key, source: MediaSource });
export type Section = z.infer<typeof Section>;

/**
 * The client offers on its publish connection and the engine offers on the subscribe connection. Neither sends
 * candidates apart: the engine's are in its descriptions, and it learns the client's address from its checks.
 */
export const ClientSignal = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("offer"), session: Session, sdp: Sdp }),
  z.object({ kind: z.literal("answer"), session: Session, sdp: Sdp }),
  z.object({ kind: z.literal("restart"), session: Session }),
  z.object({ kind: z.literal("sending"), sending: Sending }),
  z.object({ kind: z.literal("view"), tiles: z.array(VisibleTile).max(mediaLimits.visibleTiles) }),
]);
export type ClientSignal = z.infer<typeof ClientSignal>;

export const ServerSignal = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("welcome"),
    session: Session,
    peerId: Key,
    resumed: z.boolean(),
    iceServers: z.array(IceServer),
  }),
  z.object({ kind: z.literal("answer"), session: Session, sdp: Sdp }),
  z.object({ kind: z.literal("offer"), session: Session, sdp: Sdp }),
  z.object({ kind: z.literal("sections"), session: Session, sections: z.array(Section) }),
  z.object({ kind: z.literal("peers"), peers: z.array(PeerState) }),
  z.object({ kind: z.literal("speaker"), peerId: Key.nullable().describe("Who spoke last"), talking: z.boolean() }),
  z.object({
    kind: z.literal("demand"),
    video: z.boolean().describe("Whether you may send and receive camera video"),
    topLayer: z.int().describe("The largest camera layer that anyone watches"),
  }),
  z.object({ kind: z.literal("muted") }),
]);
export type ServerSignal = z.infer<typeof ServerSignal>;
