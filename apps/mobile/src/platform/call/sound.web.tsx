import { type ReactElement, useEffect, useRef } from "react";
import { devicesOf } from "./sensors.web";
import type { SoundProps } from "./sound";

type Props = Omit<SoundProps, "voices"> & { voices: readonly MediaStream[] };

export function Sound({ voices, speakerId, microphoneAllowed, onSpeakers }: Props): ReactElement[] {
  useEffect(() => {
    // Browsers name their speakers only once the microphone is allowed.
    if (!microphoneAllowed) return undefined;
    const list = (): void => void devicesOf("audiooutput", "speaker").then(onSpeakers);
    list();
    navigator.mediaDevices.addEventListener("devicechange", list);
    return () => navigator.mediaDevices.removeEventListener("devicechange", list);
  }, [microphoneAllowed, onSpeakers]);
  return voices.map((stream) => <Voice key={stream.id} stream={stream} speakerId={speakerId} />);
}

function Voice({ stream, speakerId }: { stream: MediaStream; speakerId: string | undefined }): ReactElement {
  const player = useRef<HTMLAudioElement>(null);
  useEffect(() => {
    if (player.current) player.current.srcObject = stream;
  }, [stream]);
  useEffect(() => {
    if (speakerId) player.current?.setSinkId(speakerId).catch(console.warn);
  }, [speakerId]);
  return <audio ref={player} autoPlay aria-hidden />;
}
