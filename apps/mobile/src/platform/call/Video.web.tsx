import type { ReactElement } from "react";
import type { VideoProps } from "./types";

export function Video({ stream, fit, mirror, onSize }: VideoProps<MediaStream>): ReactElement {
  return (
    <video
      ref={(element) => {
        if (element && element.srcObject !== stream) element.srcObject = stream;
      }}
      onResize={({ currentTarget: { videoWidth: width, videoHeight: height } }) =>
        width > 0 && onSize?.({ width, height })
      }
      aria-hidden
      autoPlay
      muted
      playsInline
      disablePictureInPicture
      tabIndex={-1}
      style={{ position: "absolute", width: "100%", height: "100%", objectFit: fit, scale: mirror ? "-1 1" : "1" }}
    />
  );
}
