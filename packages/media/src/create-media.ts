import type { MediaEngine, MediaLog, MediaSettings } from "./engine";

export function createMedia(_settings: MediaSettings, _log: MediaLog): MediaEngine {
  const nothing = (): void => {};
  return {
    subscribe: () => nothing,
    openPeer: nothing,
    signal: nothing,
    allowVideo: nothing,
    allowShare: nothing,
    mute: nothing,
    closePeer: nothing,
    closeRoom: nothing,
    processIds: () => [],
    close: () => Promise.resolve(),
  };
}
