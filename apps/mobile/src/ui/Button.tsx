import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Button as PaperButton } from "react-native-paper";
import { radius, size, space, useColors } from "../theme";
import { Icon, type IconName } from "./Icon";

const kinds = {
  primary: { mode: "contained", fill: "accent", text: "onFill" },
  success: { mode: "contained", fill: "success", text: "onFill" },
  danger: { mode: "contained", fill: "danger", text: "onFill" },
  secondary: { mode: "outlined", fill: "surface", text: "text" },
  link: { mode: "text", fill: null, text: "accentText" },
  dangerLink: { mode: "text", fill: null, text: "errorText" },
} as const;

interface Props {
  label: string;
  /** May return a promise, whose failure the caller handles. */
  onPress: () => unknown;
  kind?: keyof typeof kinds;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  small?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = "primary",
  icon,
  busy,
  disabled,
  small,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  const { mode, fill, text } = kinds[kind];
  return (
    <PaperButton
      mode={mode}
      buttonColor={fill ? colors[fill] : undefined}
      textColor={colors[text]}
      icon={icon && (() => <Icon name={icon} size={18} color={disabled ? "muted" : text} />)}
      loading={busy}
      disabled={disabled}
      onPress={() => (busy ? undefined : void onPress())}
      accessibilityLabel={rest.accessibilityLabel ?? label}
      style={[styles.button, rest.style]}
      contentStyle={[small ? styles.smallContent : styles.content, mode !== "text" && !small && styles.padded]}
      labelStyle={[small ? styles.smallLabel : styles.label, (icon || busy) && styles.afterIcon]}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.button },
  content: { minHeight: 48 },
  padded: { paddingHorizontal: space.xs },
  smallContent: { minHeight: size.touch },
  label: { fontSize: 16, lineHeight: 22, fontWeight: "600", marginHorizontal: space.lg, flexShrink: 1 },
  smallLabel: { fontSize: 14, fontWeight: "600", marginHorizontal: space.md, flexShrink: 1 },
  afterIcon: { marginLeft: space.xxl },
});
