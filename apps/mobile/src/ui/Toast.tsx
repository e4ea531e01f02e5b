import { type ReactElement, useEffect, useState } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, size, space, themedStyles } from "../theme";
import { Text } from "./Text";

const LEAST_MS = 4000;
const READING_MS_A_LETTER = 60;

/** Shows for as long as it takes to read, clear of a footer or a floating button. */
export function Toast({ message }: { message: string }): ReactElement | null {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [shown, setShown] = useState(true);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => setShown(false), Math.max(LEAST_MS, message.length * READING_MS_A_LETTER));
    return () => clearTimeout(timer);
  }, [message]);
  if (!shown) return null;
  return (
    <View style={[styles.lane, { bottom: bottom + 88 }]}>
      <View style={styles.toast}>
        <Text role="status" variant="secondary" color="surface">
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  lane: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    flexDirection: "row",
    justifyContent: "center",
    pointerEvents: "none",
  },
  toast: {
    flexShrink: 1,
    maxWidth: size.column,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.text,
  },
}));
