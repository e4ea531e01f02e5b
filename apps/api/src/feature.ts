import type { Job } from "./jobs/queue";
import type { Sweep } from "./jobs/sweeps";
import type { Parts } from "./parts";
import type { SocketHandlers } from "./realtime/frames";

/** What a feature runs besides its routes. */
export interface Feature extends SocketHandlers {
  jobs?: Job[];
  sweeps?: Sweep[];
  start?(parts: Parts): Promise<void> | void;
  stop?(parts: Parts): Promise<void> | void;
}
