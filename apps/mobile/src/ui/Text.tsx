import { mapValues } from "es-toolkit/object";
import type { ReactElement } from "react";
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from "react-native";
import { textScale } from "../platform/text-scale";
import { type Colors, themedStyles, typeScale } from "../theme";

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: keyof Colors;
  bold?: boolean;
  center?: boolean;
}

/** A phone obeys `maxFontSizeMultiplier` by itself. In a browser the scale is already in the style. */
function capped(variant: keyof typeof typeScale, most?: number | null): TextStyle | null {
  if (!most || textScale <= most) return null;
  const { fontSize, lineHeight } = typeScale[variant];
  return { fontSize: (fontSize * most) / textScale, lineHeight: (lineHeight * most) / textScale };
}

export function Text({ variant = "body", color = "text", bold, center, style, ...props }: Props): ReactElement {
  const inks = useInks();
  // Titles are large already, so they grow less.
  const most = props.maxFontSizeMultiplier ?? (variant === "title" || variant === "display" ? 1.5 : undefined);
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={most}
      style={[
        styles[variant],
        inks[color],
        props.numberOfLines !== undefined && styles.label,
        bold && styles.bold,
        center && styles.center,
        capped(variant, most),
        style,
      ]}
    />
  );
}

const useInks = themedStyles((colors) => mapValues(colors, (color) => ({ color })));

const styles = StyleSheet.create({
  ...typeScale,
  // A name in a right-to-left script stays beside its picture. Running text follows its own direction.
  label: { textAlign: "left", minWidth: 0 },
  bold: { fontWeight: "700" },
  center: { textAlign: "center", maxWidth: "100%" },
});
