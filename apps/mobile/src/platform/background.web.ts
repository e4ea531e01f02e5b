import type * as native from "./background";

/** An open tab keeps its socket, and nothing wakes a closed one. */
export const defineBackgroundRefresh: typeof native.defineBackgroundRefresh = () => undefined;
