import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewProps } from "react-native";
import { size, space } from "../theme";

/** True on a laptop or a large tablet. */
export const useWide = (): boolean => useWindowDimensions().width >= size.wide;

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
}

/** Children side by side, centred on one line. */
export function Row({ gap = "sm", style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[styles.row, { gap: space[gap] }, style]} />;
}

/** Children one below the other. */
export function Stack({ gap = "lg", style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[{ gap: space[gap] }, style]} />;
}

/** Keeps its children to a readable width. */
export function Column({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.column, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  column: { width: "100%", maxWidth: size.column, alignSelf: "center" },
});
