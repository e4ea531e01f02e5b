import type { ReactElement } from "react";
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { type Colors, typeScale, useColors } from "../theme";

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: keyof Colors;
  bold?: boolean;
  center?: boolean;
}

export function Text({ variant = "body", color = "text", bold, center, style, ...props }: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[
        styles[variant],
        { color: colors[color] },
        props.numberOfLines !== undefined && styles.label,
        bold && styles.bold,
        center && styles.center,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  // A name in a right-to-left script stays beside its picture. Running text follows its own direction.
  label: { textAlign: "left" },
  bold: { fontWeight: "700" },
  center: { textAlign: "center" },
});
