import type * as native from "./secrets";

/** A browser has no secure store. Its refresh token lives in an HttpOnly cookie, out of any script's reach. */
export const secrets: typeof native.secrets = {
  get: () => Promise.resolve(undefined),
  set: () => Promise.resolve(),
  remove: () => Promise.resolve(),
};
