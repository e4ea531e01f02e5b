import { mapValues } from "es-toolkit/object";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewProps } from "react-native";
import { textScale } from "../platform/text-scale";
import { size, space } from "../theme";

/** True on a laptop or a large tablet. */
export const useWide = (): boolean => useWindowDimensions().width >= size.wide;

/** True when the person has made text so large that things which sit side by side must be stacked. */
export const useLargeType = (): boolean => useWindowDimensions().fontScale * textScale >= 1.4;

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
}

/** Children side by side, centred on one line, or with `wrap` on as many as they need. */
export function Row({ gap = "sm", wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactElement {
  return <View {...props} style={[styles.row, wrap && styles.wrap, gaps[gap], style]} />;
}

/** Children one below the other. */
export function Stack({ gap = "lg", style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[gaps[gap], style]} />;
}

/** Keeps its children to a readable width. */
export function Column({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.column, style]} />;
}

// Each way apart, so that a style can change one of them.
const gaps = StyleSheet.create(mapValues(space, (gap) => ({ rowGap: gap, columnGap: gap })));

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  column: { width: "100%", maxWidth: size.column, alignSelf: "center" },
});
