import { NavigationContainerRefContext, useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { use } from "react";
import { SessionContext } from "../session/hooks";
import { pathOf, stackAt } from "./links";
import type { RootParams, Target } from "./routes";

/** In an overlay, which is outside the stack, only `navigate` and `goBack` work. */
export const useAppNavigation = (): NativeStackNavigationProp<RootParams> => useNavigation();

/** Jumps to a screen or an address from anywhere, with that company's workspace beneath it. False if it cannot. */
export function useOpen(): (place: Target | string) => boolean {
  const container = use(NavigationContainerRefContext);
  const signedIn = use(SessionContext) !== null;
  return (place) => {
    const [root, ...above] = stackAt(typeof place === "string" ? place : pathOf(place), signedIn)?.routes ?? [];
    if (!root || !container?.isReady()) return false;
    // Keeping the mounted root spares its lists a new render.
    const key = root.state ? undefined : container.getRootState()?.routes[0]?.key;
    container.resetRoot({ routes: [{ ...root, key }, ...above] });
    return true;
  };
}
