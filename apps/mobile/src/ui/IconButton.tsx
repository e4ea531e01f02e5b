import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { type Colors, size, useColors } from "../theme";
import { Icon, type IconName } from "./Icon";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: keyof Colors;
  /** Makes it a filled circle. */
  fill?: keyof Colors;
  diameter?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  fill,
  diameter = size.touch,
  disabled,
}: Props): ReactElement {
  const colors = useColors();
  const circle = { width: diameter, height: diameter, borderRadius: diameter / 2 };
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.button,
        circle,
        fill && { backgroundColor: colors[fill] },
        (pressed || disabled) && styles.dimmed,
      ]}
    >
      <Icon name={icon} size={diameter > size.touch ? 24 : 22} color={color ?? (fill ? "onFill" : "secondary")} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
  dimmed: { opacity: 0.45 },
});
