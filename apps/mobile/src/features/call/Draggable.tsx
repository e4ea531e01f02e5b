import { clamp } from "es-toolkit";
import { type ReactElement, type ReactNode, useState } from "react";
import { PanResponder, Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "../../theme";

/** Above the tab bar, the composer and the floating button. */
const RESTING_BOTTOM = 148;
const SLOP = 8;

/** Floats over the app, and can be dragged off whatever it covers but not off the screen. */
export function Draggable({ width, children }: { width: number; children: ReactNode }): ReactElement {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const [rest, setRest] = useState({ right: 0, bottom: insets.bottom + RESTING_BOTTOM });
  const [drag, setDrag] = useState<{ dx: number; dy: number; done?: boolean }>();
  const [{ panHandlers }] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) => Math.hypot(dx, dy) > SLOP,
      onPanResponderMove: (_event, { dx, dy }) => setDrag({ dx, dy }),
      onPanResponderEnd: (_event, { dx, dy }) => setDrag({ dx, dy, done: true }),
      onPanResponderTerminationRequest: () => false,
    }),
  );
  const moved = ({ right, bottom }: typeof rest, { dx, dy } = { dx: 0, dy: 0 }): typeof rest => ({
    right: clamp(right - dx, insets.right + space.md, window.width - insets.left - width - space.md),
    bottom: clamp(bottom - dy, insets.bottom + space.md, window.height - insets.top - height - space.md),
  });
  const place = moved(moved(rest), drag);
  if (drag?.done) {
    setRest(place);
    setDrag(undefined);
  }
  return (
    <View
      {...panHandlers}
      style={[styles.floating, { width }, place]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
      {/* A browser would take the end of a drag for a click on the button beneath. */}
      {drag ? <View style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { position: "absolute", ...Platform.select({ web: { touchAction: "none", userSelect: "none" } as const }) },
});
