import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { radius, space, useColors } from "../theme";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Row, useLargeType } from "./layout";
import { Text } from "./Text";

/** A longer message needs the whole width, so its action goes below it. */
const SHORT_MESSAGE = 60;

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
  title?: string;
  message: string;
  tone?: keyof typeof tones;
  icon?: IconName;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ title, message, tone = "info", icon, action, style }: Props): ReactElement {
  const colors = useColors();
  const { fill, text, icon: toneIcon } = tones[tone];
  const stacked = useLargeType() || message.length > SHORT_MESSAGE;
  const button = action && <Button small kind="link" {...action} style={stacked ? styles.below : styles.beside} />;
  return (
    <Row role={tone === "error" ? "alert" : "status"} style={[styles.banner, { backgroundColor: colors[fill] }, style]}>
      <Row style={styles.body}>
        <View style={styles.icon}>
          <Icon name={icon ?? toneIcon} size={18} color={text} />
        </View>
        <View style={styles.words}>
          {title ? (
            <Text bold color={text}>
              {title}
            </Text>
          ) : null}
          <Text variant="secondary" color={text}>
            {message}
          </Text>
          {stacked ? button : null}
        </View>
      </Row>
      {stacked ? null : button}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.field, paddingHorizontal: space.md },
  body: { flex: 1, alignItems: "flex-start", paddingVertical: space.md },
  icon: { paddingTop: 1 },
  words: { flex: 1, gap: 2 },
  beside: { marginRight: -space.sm },
  below: { alignSelf: "flex-start", marginLeft: -space.md, marginTop: -space.xs, marginBottom: -space.sm },
});
