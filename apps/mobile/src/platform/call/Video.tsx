import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RTCView } from "react-native-webrtc";
import type { VideoProps } from "./types";
import type { Stream } from "./webrtc";

/** Fills its parent. */
export function Video({ stream, fit, mirror }: VideoProps<Stream>): ReactElement {
  return <RTCView streamURL={stream.toURL()} objectFit={fit} mirror={mirror} style={StyleSheet.absoluteFill} />;
}
