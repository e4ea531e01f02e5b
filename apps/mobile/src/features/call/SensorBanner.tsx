import type { ReactElement } from "react";
import { useStore } from "zustand";
import { openPermissionSettings } from "../../platform/call/sensors";
import { DismissibleBanner } from "./DismissibleBanner";
import { type LocalMedia, sensors } from "./local-media";

/** Says why the microphone or the camera is off against the person's wish. */
export function SensorBanner({ local }: { local: LocalMedia }): ReactElement | null {
  const state = useStore(local.state);
  const denied = sensors.filter((sensor) => state[sensor].problem === "denied");
  const failed = denied.length > 0 ? denied : sensors.filter((sensor) => state[sensor].problem);
  if (failed.length === 0) return null;
  const names = failed.join(" and ");
  const retry = { label: "Try again", onPress: () => failed.forEach((sensor) => local.turn(sensor, true)) };
  const banner = { tone: "warning", onDismiss: () => local.forgetProblems() } as const;
  if (denied.length === 0) {
    const message = `Your ${names} could not be opened. Check that no other app has ${failed.length > 1 ? "them" : "it"}.`;
    return <DismissibleBanner {...banner} message={message} action={retry} />;
  }
  const place = openPermissionSettings ? "Settings" : "your browser's site settings";
  return (
    <DismissibleBanner
      {...banner}
      message={`Access to your ${names} is blocked. Allow it in ${place}.`}
      action={openPermissionSettings ? { label: "Open settings", onPress: openPermissionSettings } : retry}
    />
  );
}
