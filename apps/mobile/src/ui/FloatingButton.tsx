import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, space } from "../theme";
import { Button } from "./Button";

/** The bottom padding that lets a list's last row scroll clear of the button and the home bar. */
export const FLOATING_CLEARANCE = 120;

export function FloatingButton(props: ComponentProps<typeof Button>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.corner, { bottom: bottom + space.lg }]}>
      <Button {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: "absolute",
    right: space.lg,
    borderRadius: radius.button,
    boxShadow: "0 4px 12px rgba(0, 0, 0, 0.2)",
  },
});
