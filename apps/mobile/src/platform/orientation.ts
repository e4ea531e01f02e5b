import { Dimensions } from "react-native";

const TABLET_SIDE = 600;

/** A phone turns only in a meeting, whose screens keep clear of a notch at the side. A tablet always turns. */
export function orientationOf(routeName: string): "default" | "portrait_up" {
  const { width, height } = Dimensions.get("screen");
  return routeName === "Call" || Math.min(width, height) >= TABLET_SIDE ? "default" : "portrait_up";
}
