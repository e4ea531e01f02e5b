import { AppState, Platform } from "react-native";
import { createStore } from "zustand/vanilla";
import { cameraOf, capture, listDevices } from "../../platform/call/sensors";
import type { Device, Sensor } from "../../platform/call/types";
import { onEnded, release, type Stream } from "../../platform/call/webrtc";

interface SensorState {
  /** What the person wants. The stream follows a moment later. */
  on: boolean;
  stream: Stream | null;
  problem: "denied" | "unavailable" | null;
}

export interface LocalState extends Record<Sensor, SensorState> {
  devices: Device[];
  /** A phone's speakers, which it names only during a call. */
  routes: Device[];
  chosen: Partial<Record<Device["kind"], string>>;
}

export const sensors = ["microphone", "camera"] as const;
const wanted: SensorState = { on: true, stream: null, problem: null };

/** Phones take the camera from a hidden app, and Android does not give it back. */
const cameraBarred = (): boolean => Platform.OS !== "web" && AppState.currentState === "background";

/** This device's microphone and camera, from the lobby to the end of the call. */
export class LocalMedia {
  readonly state = createStore<LocalState>(() => ({
    microphone: wanted,
    camera: wanted,
    devices: [],
    routes: [],
    chosen: {},
  }));
  /** Captures run one at a time: so do the system's prompts, and a phone opens one camera only. */
  private queue: Promise<void> = Promise.resolve();
  private holders = 0;

  /** Captures until every holder has let go. */
  hold(): () => void {
    this.holders++;
    for (const sensor of sensors) this.open(sensor);
    const watch = AppState.addEventListener("change", () =>
      cameraBarred() ? this.shut("camera") : this.open("camera"),
    );
    return () => {
      watch.remove();
      if (--this.holders === 0) for (const sensor of sensors) this.shut(sensor);
    };
  }

  turn(sensor: Sensor, on: boolean): void {
    this.update(sensor, { on });
    if (on) this.open(sensor);
    // The camera's light must go out. The microphone stays open, unsent, so that unmuting clips no word.
    else if (sensor === "camera") this.shut(sensor);
  }

  choose({ id, kind }: Device): void {
    this.state.setState(({ chosen }) => ({ chosen: { ...chosen, [kind]: id } }));
    if (kind === "speaker") return;
    this.shut(kind);
    this.open(kind);
  }

  flip(): void {
    const { camera, devices } = this.state.getState();
    if (!camera.stream) return;
    const cameras = devices.filter(({ kind }) => kind === "camera");
    const { id } = cameraOf(camera.stream);
    const next = cameras[(cameras.findIndex((device) => device.id === id) + 1) % cameras.length];
    if (next) this.choose(next);
  }

  async listDevices(): Promise<void> {
    this.state.setState({ devices: await listDevices() });
  }

  readonly setRoutes = (routes: Device[]): void => this.state.setState({ routes });

  /** Until the next try fails. */
  forgetProblems(): void {
    for (const sensor of sensors) this.update(sensor, { problem: null });
  }

  private needs(sensor: Sensor): boolean {
    const { on, stream } = this.state.getState()[sensor];
    return this.holders > 0 && on && !stream && !(sensor === "camera" && cameraBarred());
  }

  private open(sensor: Sensor): void {
    this.queue = this.queue
      .then(() => (this.needs(sensor) ? this.capture(sensor) : undefined))
      .catch(() => this.lose(sensor, "unavailable"));
  }

  private async capture(sensor: Sensor): Promise<void> {
    const stream = await capture(sensor, this.state.getState().chosen[sensor]);
    if (!stream) return this.lose(sensor, "denied");
    if (!this.needs(sensor)) return release(stream);
    onEnded(stream, () => this.state.getState()[sensor].stream === stream && this.lose(sensor, "unavailable"));
    this.update(sensor, { stream, problem: null });
    await this.listDevices();
  }

  /** The choice goes too, so that the next try takes whatever device is left. */
  private lose(sensor: Sensor, problem: SensorState["problem"]): void {
    this.shut(sensor);
    this.update(sensor, { on: false, problem });
    this.state.setState(({ chosen }) => ({ chosen: { ...chosen, [sensor]: undefined } }));
  }

  private shut(sensor: Sensor): void {
    const { stream } = this.state.getState()[sensor];
    this.update(sensor, { stream: null });
    if (stream) release(stream);
  }

  private update(sensor: Sensor, change: Partial<SensorState>): void {
    this.state.setState((state) => ({ [sensor]: { ...state[sensor], ...change } }));
  }
}
