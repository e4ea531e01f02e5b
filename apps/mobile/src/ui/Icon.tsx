import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { type Colors, useColors } from "../theme";
import { glyphs } from "./glyphs";

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  color?: keyof Colors;
  /** Without one, screen readers skip the icon. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Icon({ name, size = 20, color = "muted", label, style }: Props): ReactElement {
  const Glyph = glyphs[name];
  const colors = useColors();
  return (
    <View style={style} {...(label ? { accessible: true, role: "img", "aria-label": label } : { "aria-hidden": true })}>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
