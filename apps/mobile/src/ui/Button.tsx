import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { radius, size, space, useColors } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const kinds = {
  primary: { fill: "accent", text: "onFill" },
  success: { fill: "success", text: "onFill" },
  danger: { fill: "danger", text: "onFill" },
  secondary: { fill: "surface", text: "text" },
  link: { fill: null, text: "accentText" },
  dangerLink: { fill: null, text: "errorText" },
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

/** Paper's own button cuts its label to one line, which large type cannot spare. */
export function Button({
  label,
  onPress,
  kind = "primary",
  icon,
  busy,
  disabled,
  small,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const colors = useColors();
  const { fill, text } = kinds[kind];
  const ink = disabled ? "muted" : text;
  const ground = fill && { backgroundColor: colors[disabled && text === "onFill" ? "pressed" : fill] };
  const outline = kind === "secondary" && { borderWidth: 1, borderColor: colors.border };
  return (
    <View style={[styles.button, ground, style]}>
      <TouchableRipple
        role="button"
        aria-label={accessibilityLabel}
        aria-busy={busy}
        disabled={disabled}
        rippleColor={`${colors[ink]}24`}
        onPress={() => (busy ? undefined : void onPress())}
        style={[styles.touch, small && styles.small, outline]}
      >
        <View style={styles.content}>
          {busy ? (
            <ActivityIndicator aria-hidden color={colors[ink]} />
          ) : icon ? (
            <Icon name={icon} size={18} color={ink} />
          ) : null}
          <Text center selectable={false} variant={small ? "secondary" : "row"} color={ink} style={styles.label}>
            {label}
          </Text>
        </View>
      </TouchableRipple>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: "100%", overflow: "hidden", borderRadius: radius.button },
  touch: {
    flexGrow: 1,
    justifyContent: "center",
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  small: { minHeight: size.touch, paddingHorizontal: space.md },
  content: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.sm },
  label: { flexShrink: 1, minWidth: 0, fontWeight: "600" },
});
