import type { Feature } from "../feature";
import { clearAbandoned } from "./uploads";

export const attachmentsFeature: Feature = {
  sweeps: [{ name: "abandoned uploads", everyMs: 60 * 60 * 1000, run: clearAbandoned }],
};
