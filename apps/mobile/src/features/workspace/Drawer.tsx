import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { Animated, Platform, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { Layer } from "../../platform/Layer";
import { themedStyles } from "../../theme";

/** Slides in from the left over a scrim. */
export function Drawer({ onClose, children }: { onClose: () => void; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width * 0.8, 380);
  const [offset] = useState(() => new Animated.Value(-width));
  useEffect(() => {
    Animated.timing(offset, { toValue: 0, duration: 180, useNativeDriver: Platform.OS !== "web" }).start();
  }, [offset]);
  return (
    <Layer label="Switch company" onClose={onClose}>
      <View style={styles.scrim}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { left: width }]}
        />
        <Animated.View style={{ flex: 1, width, transform: [{ translateX: offset }] }}>{children}</Animated.View>
      </View>
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({ scrim: { flex: 1, backgroundColor: colors.scrim } }));
