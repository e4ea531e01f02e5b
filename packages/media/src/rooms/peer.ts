import type { Sending, ServerSignal, VisibleTile } from "@partners/contracts/media";
import type { Route } from "../forwarder";
import { Quality } from "./quality";

export class Peer {
  session = "";
  sessionStartedAt = -Infinity;
  restartTimer: ReturnType<typeof setTimeout> | undefined;
  /** The descriptions that the client owes. Any other is ignored. */
  readonly expected = new Set<"offer" | "answer">();
  connected = false;
  video = false;
  sharing = false;
  /** Holds from the host's mute until the client confirms it, so that a lost signal cannot undo it. */
  mutedByHost = false;
  sending: Sending = { microphone: false, camera: false, screen: false };
  tiles: VisibleTile[] = [];
  routes: Route[] = [];
  readonly quality = new Quality();
  /** The latest signal of each kind that describes a state. */
  readonly told = new Map<ServerSignal["kind"], ServerSignal>();

  constructor(readonly id: string) {}

  get forwarded(): Sending {
    const { microphone, camera, screen } = this.sending;
    return {
      microphone: microphone && !this.mutedByHost,
      camera: camera && this.video,
      screen: screen && this.sharing,
    };
  }
}
