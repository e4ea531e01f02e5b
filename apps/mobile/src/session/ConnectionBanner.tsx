import { type ReactElement, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { space, useColors } from "../theme";
import { Text } from "../ui";
import { useSessionState } from "./hooks";

/** A reconnection quicker than this passes unseen. */
const PATIENCE_MS = 1500;

const OFFLINE = {
  text: "You're offline. Showing what is saved on this device.",
  fill: "danger",
  color: "onFill",
} as const;
const RECONNECTING = { text: "Reconnecting…", fill: "warning", color: "onWarning" } as const;

export function ConnectionBanner(): ReactElement | null {
  const reachable = useSessionState((state) => state.reachable);
  const socketLost = useSessionState((state) => state.socketLost);
  if (!reachable) return <Strip {...OFFLINE} />;
  return socketLost ? <SlowReconnection /> : null;
}

function SlowReconnection(): ReactElement | null {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return slow ? <Strip {...RECONNECTING} /> : null;
}

function Strip({ text, fill, color }: typeof OFFLINE | typeof RECONNECTING): ReactElement {
  const colors = useColors();
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View role="alert" aria-label="Connection" style={[styles.strip, { backgroundColor: colors[fill] }]}>
      <Text variant="meta" bold center color={color} maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ strip: { paddingVertical: 6, paddingHorizontal: space.lg } });
