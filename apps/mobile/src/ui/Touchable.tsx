import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { type Colors, useColors } from "../theme";

interface Props extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  pressedColor?: keyof Colors;
}

/** Anything that can be tapped: a button unless `role` says otherwise, tinted while pressed. */
export function Touchable({ style, pressedColor = "pressed", ...props }: Props): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && { backgroundColor: colors[pressedColor] }]}
    />
  );
}
