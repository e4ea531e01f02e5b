import type { Route } from "../forwarder";

/**
 * A voice and a picture that the viewer plays in step. Browsers pair two sections for good when they first see them,
 * so a person's microphone and camera must share a lane, and lanes pass from person to person whole.
 */
export interface Lane {
  /** Whose it is, or was last. */
  peerId: string;
  /** A shared screen has a lane of its own. */
  screen: boolean;
  routes: Route[];
  /** Whether it has a section for a picture. Every lane has one for a voice, so that no first word waits for it. */
  wide: boolean;
}

export const isPicture = ({ source }: Route): boolean => source !== "microphone";

/** Nobody changes lane, and a lane is added only when none is free. */
export function fillLanes(before: Lane[], routes: Route[]): Lane[] {
  const routesOf = ({ peerId, screen }: Pick<Lane, "peerId" | "screen">): Route[] =>
    routes.filter((route) => route.peerId === peerId && (route.source === "screen") === screen);
  const lanes = before.map((lane) => ({ ...lane, routes: routesOf(lane) }));
  for (const route of routes) {
    if (lanes.some((lane) => lane.routes.includes(route))) continue;
    const owner = { peerId: route.peerId, screen: route.source === "screen" };
    const own = routesOf(owner);
    const free = lanes.filter((lane) => lane.routes.length === 0);
    const lane = free.find(({ wide }) => wide === own.some(isPicture)) ?? free[0];
    if (lane) Object.assign(lane, owner, { routes: own });
    else lanes.push({ ...owner, routes: own, wide: false });
  }
  for (const lane of lanes) lane.wide ||= lane.routes.some(isPicture);
  return lanes;
}
