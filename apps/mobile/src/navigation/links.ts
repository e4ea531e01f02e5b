import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from "@react-navigation/native";
import * as z from "zod";
import type { Route } from "./route";
import { featureRoutes, type RootParams, type Target } from "./routes";

type State = PartialState<NavigationState>;

const rules: Record<string, Pick<Route<unknown>, "access" | "under"> | undefined> = {
  ...featureRoutes,
  SignIn: { access: "signedOut" },
};

export const linkConfig: LinkingOptions<RootParams>["config"] = {
  path: "app",
  screens: {
    ...Object.fromEntries(Object.entries(featureRoutes).map(([name, { path }]) => [name, path])),
    SignIn: "sign-in",
    Home: { screens: { Companies: "", Agenda: "agenda", Settings: "settings" } },
    Workspace: "c/:companyId/:tab?",
  },
};

export const pathOf = (target: Target): string => getPathFromState({ routes: [target] }, linkConfig);

/** A workspace's tab is one of its parameters, so its inner navigator adds nothing to the address. */
export function addressOf(state: Parameters<typeof getPathFromState>[0]): string {
  const top = state.routes.at(-1);
  const path = getPathFromState(
    top?.name === "Workspace" ? { routes: [{ name: top.name, params: top.params }] } : state,
    linkConfig,
  );
  // Without its slash, home would lie outside the service worker's scope.
  return path === "/app" ? "/app/" : path;
}

export function isOpenTo(routeName: string, signedIn: boolean): boolean {
  const access = rules[routeName]?.access;
  return access === "anyone" || (access === "signedOut") !== signedIn;
}

function routeAt(path: string): State["routes"][number] | undefined {
  try {
    return getStateFromPath(path, linkConfig)?.routes.at(-1);
  } catch {
    // A mangled percent sign.
    return undefined;
  }
}

/** Whether a signed-out person should be brought here once they have signed in. */
export function awaitsSignIn(path: string): boolean {
  const name = routeAt(path)?.name;
  return name !== undefined && name !== "Home" && !isOpenTo(name, false);
}

/** The whole stack for an address, so that Back stays in the company that the address is in. */
export function stackAt(path: string, signedIn: boolean): State | undefined {
  const route = routeAt(path);
  if (!route || !isOpenTo(route.name, signedIn)) return undefined;
  const root = signedIn ? "Home" : "SignIn";
  // The tab is named afresh: the path that parsing leaves on it would replace the one from `addressOf`.
  const tab = route.state?.routes[0]?.name;
  if (route.name === root) return { routes: [{ name: root, state: tab ? { routes: [{ name: tab }] } : undefined }] };
  const { access, under } = rules[route.name] ?? {};
  const companyId = z.object({ companyId: z.string() }).safeParse(route.params).data?.companyId;
  const workspace = access === "member" ? [{ name: "Workspace", params: { companyId, tab: under } }] : [];
  return { routes: [{ name: root }, ...workspace, route] };
}

/** A server's address as a person may type it, reduced to its origin. */
export const ServerAddress = z
  .string()
  .trim()
  .transform((typed) => (typed.includes("://") ? typed : `https://${typed}`))
  .pipe(z.url({ protocol: /^https?$/, error: "Enter an address like partners.example.com" }))
  .transform((address) => new URL(address).origin);

/** Reads `https://HOST/i/CODE`, `https://HOST/app/...` and `partners://i/CODE?server=ORIGIN`. */
export function parseLink(link: string): { path: string; server?: string } | undefined {
  const [, origin, rest = ""] = /^(?:(https?:\/\/[^/?#]+)|partners:\/*)\/?(?:app\/)?(.*)$/i.exec(link) ?? [];
  const [place = "", query] = rest.replace(/#.*/, "").split("?");
  const params = new URLSearchParams(query);
  const named = origin ?? params.get("server");
  const server = named ? ServerAddress.safeParse(named).data : undefined;
  params.delete("server");
  const path = [`/app/${place}`, params.toString()].filter(Boolean).join("?");
  return place && routeAt(path) && (server || !named) ? { path, server } : undefined;
}
