import type { Feature } from "../feature";
import { tokenMemory } from "./access-tokens";
import { dropExpiredLinks } from "./links";
import { endIdleSessions } from "./sessions";

export const accountsFeature: Feature = {
  start: (parts) => void parts.once(tokenMemory),
  sweeps: [
    { name: "idle sessions", everyMs: 60 * 60 * 1000, run: endIdleSessions },
    { name: "expired account links", everyMs: 60 * 60 * 1000, run: dropExpiredLinks },
  ],
};
