import type { Size } from "@partners/client/call/layout";
import type { VisibleTile } from "@partners/contracts/media";
import { useEffect, useId, useSyncExternalStore } from "react";
import { AppState, PixelRatio } from "react-native";
import type { MeetingCall } from "./meeting-call";

export type Picture = Pick<VisibleTile, "peerId" | "source"> & Size;

function watchAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

const pixels = (points: number): number => PixelRatio.getPixelSizeForLayoutSize(Math.max(1, points));

/** Asks for these pictures, at their size, and for none while the app is hidden. */
export function useView(call: MeetingCall, pictures: Picture[]): void {
  const viewer = useId();
  const hidden = useSyncExternalStore(watchAppState, () => AppState.currentState === "background");
  useEffect(() => {
    const wanted = hidden ? [] : pictures.filter(({ peerId }) => peerId !== call.cardId);
    call.watch(
      viewer,
      wanted.map(({ peerId, source, width, height }) => ({
        peerId,
        source,
        width: pixels(width),
        height: pixels(height),
      })),
    );
  }, [call, viewer, pictures, hidden]);
  useEffect(() => () => call.watch(viewer, []), [call, viewer]);
}
