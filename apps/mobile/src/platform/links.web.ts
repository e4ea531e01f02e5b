import type * as native from "./links";

/** A browser's links are its address bar, which the navigation container follows itself. */
export const watchLinks: typeof native.watchLinks = () => () => undefined;
