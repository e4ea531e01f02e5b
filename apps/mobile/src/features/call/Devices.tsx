import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { cameraOf } from "../../platform/call/sensors";
import { Icon, IconButton, ListRow, SectionHeader, Sheet } from "../../ui";
import { lookOf, type LocalControl } from "./Controls";

const sections = [
  { kind: "speaker", title: "Speaker" },
  { kind: "microphone", title: "Microphone" },
  { kind: "camera", title: "Camera" },
] as const;

export function DevicesButton({ local, large }: LocalControl): ReactElement | null {
  const { devices: listed, routes, chosen, camera } = useStore(local.state);
  const [open, setOpen] = useState(false);
  const devices = [...routes, ...listed];
  // A phone lists its speakers only during a call, and its cameras have the flip button.
  if (devices.every(({ kind }) => kind === "camera")) return null;
  const show = (): Promise<void> => {
    setOpen(true);
    return local.listDevices();
  };
  const inUse = { ...chosen, camera: camera.stream ? cameraOf(camera.stream).id : chosen.camera };
  return (
    <>
      <IconButton {...lookOf(large)} icon="volume-2" label="Sound and camera" onPress={show} />
      <Sheet visible={open} title="Sound and camera" onClose={() => setOpen(false)}>
        {sections.map(({ kind, title }) => {
          const choices = devices.filter((device) => device.kind === kind);
          const current = (choices.find(({ id }) => id === inUse[kind]) ?? choices[0])?.id;
          return choices.length === 0 ? null : (
            <View key={kind} role="radiogroup" aria-label={title}>
              <SectionHeader title={title} />
              {choices.map((device) => (
                <ListRow
                  key={device.id}
                  role="radio"
                  aria-checked={device.id === current}
                  title={device.label}
                  lines={2}
                  compact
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
