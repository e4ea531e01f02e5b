import { cameraLayers, type VisibleTile } from "@partners/contracts/media";
import type { Route } from "../forwarder";
import type { Peer } from "./peer";

/** A picture may be shown this much larger than it was sent before the next layer is worth its bytes. */
const STRETCH = 1.5;
/** What one viewer's cameras may add up to, in bits a second, unless all are at the smallest layer already. */
const CAMERA_BUDGET = 3_500_000;

function layerFor({ width, height }: VisibleTile): number {
  const fitting = cameraLayers.findIndex(({ side }) => side * STRETCH >= Math.min(width, height));
  return fitting === -1 ? cameraLayers.length - 1 : fitting;
}

function withinBudget(layers: number[], ceiling: number): number {
  const bitrate = layers.reduce((sum, layer) => sum + (cameraLayers[Math.min(layer, ceiling)]?.maxBitrate ?? 0), 0);
  return ceiling === 0 || bitrate <= CAMERA_BUDGET ? ceiling : withinBudget(layers, ceiling - 1);
}

/** Everything that a viewer may receive. Seats, the share and mutes are enforced here, for every forwarder. */
export function routesFor(viewer: Peer, peers: Peer[], voices: string[], now: number): Route[] {
  const routes: Route[] = [];
  for (const peer of peers) {
    if (peer === viewer) continue;
    const add = (source: Route["source"], layer: number | null): void => {
      routes.push({ from: peer.session, peerId: peer.id, source, layer });
    };
    const tiles = viewer.tiles.filter(({ peerId, width, height }) => peerId === peer.id && width * height > 0);
    const cameraTiles = tiles.filter(({ source }) => source === "camera");
    const { camera, screen } = peer.forwarded;
    if (voices.includes(peer.id)) add("microphone", 0);
    if (camera && viewer.video) add("camera", cameraTiles.length > 0 ? Math.max(...cameraTiles.map(layerFor)) : null);
    if (screen) add("screen", tiles.length > cameraTiles.length ? 0 : null);
  }
  const wanted = routes.flatMap(({ source, layer }) => (source === "camera" && layer !== null ? layer : []));
  const ceiling = withinBudget(wanted, viewer.quality.ceiling(now));
  return routes.map((route) => ({ ...route, layer: route.layer && Math.min(route.layer, ceiling) }));
}

export function topLayerOf(routes: Route[]): number {
  return Math.max(0, ...routes.map(({ layer }) => layer ?? 0));
}
