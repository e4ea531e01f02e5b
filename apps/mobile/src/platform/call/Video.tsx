import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RTCView } from "react-native-webrtc";
import type { VideoProps } from "./types";
import type { Stream } from "./webrtc";

/** Fills its parent. */
export function Video({ stream, fit, mirror, onSize }: VideoProps<Stream>): ReactElement {
  return (
    <RTCView
      streamURL={stream.toURL()}
      objectFit={fit}
      mirror={mirror}
      onDimensionsChange={({ nativeEvent: { width, height } }) => width > 0 && onSize?.({ width, height })}
      style={StyleSheet.absoluteFill}
    />
  );
}
