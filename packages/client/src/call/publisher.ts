import { cameraLayers, type MediaSource, mediaSources } from "@partners/contracts/media";
import type { CallTrack, Connection, Encoding, Sender } from "./platform";

export type LocalTracks<Track> = Record<MediaSource, Track | null>;

const encodings: Record<MediaSource, Encoding[]> = {
  microphone: [{ active: true }],
  camera: cameraLayers.map(({ rid, maxBitrate, maxFramerate }, layer) => ({
    rid,
    active: true,
    maxBitrate,
    maxFramerate,
    scaleResolutionDownBy: 2 ** (cameraLayers.length - 1 - layer),
  })),
  screen: [{ active: true, maxBitrate: 1_500_000, maxFramerate: 15 }],
};

/** Every source has its section from the start, so that turning one on or off needs no negotiation. */
export class Publisher<Track extends CallTrack> {
  private readonly senders: { source: MediaSource; sender: Sender<Track>; track: Track | null }[];

  constructor(connection: Connection<Track>) {
    this.senders = mediaSources.map((source) => {
      const kind = source === "microphone" ? "audio" : "video";
      const { sender } = connection.addTransceiver(kind, { direction: "sendonly", sendEncodings: encodings[source] });
      return { source, sender, track: null };
    });
  }

  async send(tracks: LocalTracks<Track>, topLayer: number): Promise<void> {
    for (const slot of this.senders) {
      const track = tracks[slot.source];
      if (track && slot.source === "camera") await fitLayers(slot.sender, track, topLayer);
      if (track !== slot.track) await slot.sender.replaceTrack(track);
      slot.track = track;
    }
  }
}

/** Encodes only the layers that someone watches and that the camera is large enough to fill. */
async function fitLayers<Track extends CallTrack>(
  sender: Sender<Track>,
  camera: Track,
  topLayer: number,
): Promise<void> {
  const { width = 1280, height = 720 } = camera.getSettings();
  const side = Math.min(width, height);
  const parameters = sender.getParameters();
  let changed = false;
  for (const [layer, encoding] of parameters.encodings.entries()) {
    const scale = Math.max(1, side / (cameraLayers[layer]?.side ?? side));
    const active = layer <= topLayer && side >= 1.5 * (cameraLayers[layer - 1]?.side ?? 0);
    changed ||= encoding.active !== active || encoding.scaleResolutionDownBy !== scale;
    encoding.active = active;
    encoding.scaleResolutionDownBy = scale;
  }
  if (changed) await sender.setParameters(parameters);
}
