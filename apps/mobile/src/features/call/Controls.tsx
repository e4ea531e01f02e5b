import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { canCaptureScreen } from "../../platform/call/screen";
import { cameraOf } from "../../platform/call/sensors";
import type { Sensor } from "../../platform/call/types";
import { useSession } from "../../session";
import { Icon, IconButton, ListRow, SectionHeader, Sheet, useWide } from "../../ui";
import { fetchCard } from "../cards/use-card";
import type { LocalMedia } from "./local-media";
import type { MeetingCall } from "./meeting-call";

export const CONTROL = { diameter: 56, fill: "headerPressed" } as const;
const IN_HEADER = { color: "onHeader" } as const;

const faces = {
  microphone: { on: { icon: "mic", label: "Mute" }, off: { icon: "mic-off", label: "Unmute" } },
  camera: { on: { icon: "video", label: "Turn camera off" }, off: { icon: "video-off", label: "Turn camera on" } },
} as const;

interface Props {
  local: LocalMedia;
  /** A circle among the controls, rather than an icon in the header. */
  large?: boolean;
}

export function SensorButton({
  local,
  sensor,
  large = true,
  disabled,
}: Props & { sensor: Sensor; disabled?: boolean }): ReactElement {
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

export function FlipButton({ local, large }: Props): ReactElement | null {
  const wide = useWide();
  const possible = useStore(
    local.state,
    ({ camera, sensors }) => camera.on && sensors.filter(({ kind }) => kind === "camera").length > 1,
  );
  if (!possible || wide) return null;
  return (
    <IconButton
      {...(large ? CONTROL : IN_HEADER)}
      icon="switch-camera"
      label="Flip camera"
      onPress={() => local.flip()}
    />
  );
}

const sections = [
  { kind: "speaker", title: "Speaker" },
  { kind: "microphone", title: "Microphone" },
  { kind: "camera", title: "Camera" },
] as const;

export function DevicesButton({ local, large }: Props): ReactElement | null {
  const { sensors, speakers, chosen, camera } = useStore(local.state);
  const [open, setOpen] = useState(false);
  const devices = [...speakers, ...sensors];
  // A phone lists its speakers only during a call, and its cameras have the flip button.
  if (devices.every(({ kind }) => kind === "camera")) return null;
  const show = (): Promise<void> => {
    setOpen(true);
    return local.listDevices();
  };
  const inUse = { ...chosen, camera: camera.stream ? cameraOf(camera.stream).id : chosen.camera };
  return (
    <>
      <IconButton {...(large ? CONTROL : IN_HEADER)} icon="volume-2" label="Sound and camera" onPress={show} />
      <Sheet visible={open} title="Sound and camera" onClose={() => setOpen(false)}>
        {sections.map(({ kind, title }) => {
          const choices = devices.filter((device) => device.kind === kind);
          const current = inUse[kind] ?? choices[0]?.id;
          return choices.length === 0 ? null : (
            <View key={kind} role="radiogroup" aria-label={title}>
              <SectionHeader title={title} />
              {choices.map((device) => (
                <ListRow
                  key={device.id}
                  role="radio"
                  aria-checked={device.id === current}
                  title={device.label}
                  trailing={device.id === current ? <Icon name="check" color="accentText" /> : null}
                  onPress={() => local.choose(device)}
                />
              ))}
            </View>
          );
        })}
      </Sheet>
    </>
  );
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
