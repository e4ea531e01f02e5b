import type { ReactElement } from "react";
import { useStore } from "zustand";
import { canCaptureScreen } from "../../platform/call/screen";
import type { Sensor } from "../../platform/call/types";
import { useSession } from "../../session";
import { IconButton, useWide } from "../../ui";
import { fetchCard } from "../cards/use-card";
import type { LocalMedia } from "./local-media";
import type { MeetingCall } from "./meeting-call";

export const CONTROL = { diameter: 56, fill: "headerPressed" } as const;
const IN_HEADER = { color: "onHeader" } as const;

export const lookOf = (large?: boolean): typeof CONTROL | typeof IN_HEADER => (large ? CONTROL : IN_HEADER);

const faces = {
  microphone: { on: { icon: "mic", label: "Mute" }, off: { icon: "mic-off", label: "Unmute" } },
  camera: { on: { icon: "video", label: "Turn camera off" }, off: { icon: "video-off", label: "Turn camera on" } },
} as const;

export interface LocalControl {
  local: LocalMedia;
  /** A circle among the controls, rather than an icon in the header. */
  large?: boolean;
}

export function SensorButton({
  local,
  sensor,
  large = true,
  disabled,
}: LocalControl & { sensor: Sensor; disabled?: boolean }): ReactElement {
  const on = useStore(local.state, (state) => state[sensor].on);
  return (
    <IconButton
      {...faces[sensor][on ? "on" : "off"]}
      diameter={large ? CONTROL.diameter : undefined}
      fill={on ? CONTROL.fill : "danger"}
      disabled={disabled}
      onPress={() => local.turn(sensor, !on)}
    />
  );
}

export function FlipButton({ local, large }: LocalControl): ReactElement | null {
  const wide = useWide();
  const possible = useStore(
    local.state,
    ({ camera, devices }) => camera.on && devices.filter(({ kind }) => kind === "camera").length > 1,
  );
  if (!possible || wide) return null;
  return <IconButton {...lookOf(large)} icon="switch-camera" label="Flip camera" onPress={() => local.flip()} />;
}

export function ShareButton({ call, sharerId }: { call: MeetingCall; sharerId: string | null }): ReactElement | null {
  const session = useSession();
  const phase = useStore(call.share.state, (state) => state.phase);
  if (!canCaptureScreen) return null;
  if (phase !== "idle") {
    return (
      <IconButton
        {...CONTROL}
        fill="accent"
        icon="screen-share-off"
        label="Stop sharing"
        onPress={() => call.share.stop()}
      />
    );
  }
  // The server has the last word. Refusing here spares the person a prompt that would lead nowhere.
  const start = async (): Promise<void> =>
    sharerId && sharerId !== call.cardId
      ? call.refuseShare((await fetchCard(session, call.companyId, sharerId)).displayName)
      : call.share.start();
  return <IconButton {...CONTROL} icon="screen-share" label="Share screen" onPress={start} />;
}
