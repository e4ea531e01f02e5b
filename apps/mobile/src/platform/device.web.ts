import type * as native from "./device";

export const device: typeof native.device = {
  defaultServer: location.origin,
  signInOptions: { cookie: true, deviceName: undefined },
  visitServer: (server) => location.assign(`${server}/app/`),
  forgetAddress: () => history.replaceState(null, "", "/app/"),

  watchNetwork(onChange) {
    const watching = new AbortController();
    addEventListener("online", () => onChange(true), watching);
    addEventListener("offline", () => onChange(false), watching);
    return () => watching.abort();
  },
};
