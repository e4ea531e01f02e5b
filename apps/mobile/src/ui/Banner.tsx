import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { radius, space, useColors } from "../theme";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Row } from "./layout";
import { Text } from "./Text";

export const tones = {
  neutral: { fill: "pressed", text: "secondary", icon: "info" },
  info: { fill: "selected", text: "accentText", icon: "info" },
  success: { fill: "successFill", text: "successText", icon: "circle-check" },
  warning: { fill: "warningFill", text: "warningText", icon: "triangle-alert" },
  error: { fill: "errorFill", text: "errorText", icon: "circle-alert" },
} as const;

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface Props {
  message: string;
  tone?: keyof typeof tones;
  icon?: IconName;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, tone = "info", icon, action, style }: Props): ReactElement {
  const colors = useColors();
  const { fill, text, icon: toneIcon } = tones[tone];
  return (
    <Row role={tone === "error" ? "alert" : "status"} style={[styles.banner, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon ?? toneIcon} size={18} color={text} />
      <Text variant="secondary" color={text} style={styles.message}>
        {message}
      </Text>
      {action ? <Button small kind="link" {...action} style={styles.action} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.field, paddingHorizontal: space.md },
  message: { flex: 1, minWidth: 0, paddingVertical: space.md },
  action: { marginRight: -space.sm },
});
