import { type ReactElement, useEffect, useRef } from "react";
import type { SoundProps } from "./sound";

type Props = Omit<SoundProps, "voices"> & { voices: readonly MediaStream[] };

export function Sound({ voices, speakerId }: Props): ReactElement[] {
  return voices.map((stream) => <Voice key={stream.id} stream={stream} speakerId={speakerId} />);
}

function Voice({ stream, speakerId }: { stream: MediaStream; speakerId: string | undefined }): ReactElement {
  const player = useRef<HTMLAudioElement>(null);
  useEffect(() => {
    if (player.current) player.current.srcObject = stream;
  }, [stream]);
  useEffect(() => {
    const audio = player.current;
    if (!speakerId || !audio) return undefined;
    // While the chosen speaker is unplugged, the system's own plays.
    const route = async (): Promise<void> => {
      const devices = await navigator.mediaDevices.enumerateDevices();
      await audio.setSinkId(devices.some(({ deviceId }) => deviceId === speakerId) ? speakerId : "");
    };
    const follow = (): void => void route().catch(console.warn);
    follow();
    navigator.mediaDevices.addEventListener("devicechange", follow);
    return () => navigator.mediaDevices.removeEventListener("devicechange", follow);
  }, [speakerId]);
  return <audio ref={player} autoPlay aria-hidden />;
}
