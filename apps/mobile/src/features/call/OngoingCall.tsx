import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { type ReactElement, useEffect } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { ScreenPicker } from "../../platform/call/screen";
import { Sound } from "../../platform/call/sound";
import { useSession } from "../../session";
import { ThemeProvider } from "../../theme";
import { useDialogs } from "../../ui";
import { currentCallOf, useCurrentCall } from "./current";
import { FloatingTile } from "./FloatingTile";
import { useMedia } from "./hooks";
import type { MeetingCall } from "./meeting-call";
import { endings } from "./wording";

/** A browser may refuse the lock, and takes it back whenever the page is hidden. */
function keepAwake(tag: string): () => void {
  const lock = (): void => void activateKeepAwakeAsync(tag).catch(() => undefined);
  const returns = AppState.addEventListener("change", (status) => status === "active" && lock());
  lock();
  return () => {
    returns.remove();
    deactivateKeepAwake(tag).catch(() => undefined);
  };
}

/** What lasts as long as the call, whichever screen is open. */
export function OngoingCall({ call }: { call: MeetingCall }): ReactElement {
  const session = useSession();
  const { toast } = useDialogs();
  const inRoom = useCurrentCall((current) => current.inRoom);
  const voices = useMedia(call, (snapshot) => snapshot.voices);
  const speakerId = useStore(call.local.state, ({ chosen }) => chosen.speaker);
  const microphoneAllowed = useStore(call.local.state, ({ microphone }) => microphone.stream !== null);
  useEffect(() => keepAwake(call.meetingId), [call]);
  // If the interface goes, by a crash or by being swiped away on Android, no microphone stays open behind it.
  useEffect(() => () => call.leave(), [call]);
  useEffect(
    () =>
      call.state.subscribe(({ notice, ended }, before) => {
        if (notice && notice !== before.notice) toast(notice.message);
        if (ended && ended !== "left" && !currentCallOf(session).getState().inRoom) toast(endings[ended]);
      }),
    [call, session, toast],
  );
  return (
    <ThemeProvider dark>
      <Sound
        voices={voices}
        speakerId={speakerId}
        microphoneAllowed={microphoneAllowed}
        onSpeakers={call.local.setRoutes}
      />
      <ScreenPicker />
      {inRoom ? null : <FloatingTile call={call} />}
    </ThemeProvider>
  );
}
