import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** Whether this screen is in front, in an app that is in front. */
export function useInView(): boolean {
  const active = useSyncExternalStore(subscribe, () => AppState.currentState === "active");
  return useIsFocused() && active;
}
