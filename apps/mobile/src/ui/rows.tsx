import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import { pointerOnly } from "../platform/focus";
import { space, useColors } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Row, useLargeType } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface RowProps extends Pick<
  PressableProps,
  "role" | "aria-label" | "aria-checked" | "disabled" | "onLongPress" | "onPointerDown"
> {
  title: string;
  subtitle?: ReactNode;
  /** Beside the title, such as a team's capsule. */
  tag?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  /** Goes below the texts in large type, unless it is `compact`. */
  trailing?: ReactNode;
  compact?: boolean;
  chevron?: boolean;
  unread?: boolean;
  danger?: boolean;
  /** How many lines the title and the subtitle may each take. */
  lines?: number;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  subtitle,
  tag,
  icon,
  leading,
  trailing,
  compact,
  chevron,
  unread,
  danger,
  lines = 1,
  onPress,
  ...pressable
}: RowProps): ReactElement {
  const large = useLargeType();
  const numberOfLines = large ? 2 * lines : lines;
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} color={danger ? "errorText" : "muted"} /> : leading}
      <View style={styles.texts}>
        <Row wrap={large} style={styles.heading}>
          <Text
            variant="row"
            bold={unread}
            color={danger ? "errorText" : "text"}
            numberOfLines={numberOfLines}
            style={styles.title}
          >
            {title}
          </Text>
          {tag ? <View style={large ? styles.title : styles.tag}>{tag}</View> : null}
        </Row>
        {subtitle && typeof subtitle === "string" ? (
          <Text variant="secondary" color={unread ? "secondary" : "muted"} numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : (
          subtitle || null
        )}
        {large && trailing && !compact ? <View style={styles.below}>{trailing}</View> : null}
      </View>
      {large && !compact ? null : trailing}
      {chevron ? <Icon name="chevron-right" size={18} /> : null}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      {...pressable}
      onPress={() => void onPress()}
      style={[styles.row, pressable.disabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

interface ToggleProps extends Pick<RowProps, "title" | "subtitle" | "icon" | "leading" | "lines"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: ToggleProps): ReactElement {
  const colors = useColors();
  return (
    <Row gap="xs" style={styles.switchRow}>
      {/* The words are a larger target than the switch, which alone serves keyboards and screen readers. */}
      <Pressable {...pointerOnly} accessible={false} onPress={() => onChange(!value)} style={styles.texts}>
        <ListRow lines={3} {...row} />
      </Pressable>
      <Switch accessibilityLabel={row.title} value={value} onValueChange={onChange} color={colors.accentText} />
    </Row>
  );
}

export function CheckboxRow({ value, onChange, ...row }: ToggleProps): ReactElement {
  const mark = <Icon name={value ? "square-check" : "square"} size={24} color={value ? "accentText" : "muted"} />;
  return (
    <ListRow {...row} role="checkbox" aria-checked={value} onPress={() => onChange(!value)} compact trailing={mark} />
  );
}

export function SectionHeader({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="secondary" bold color="muted" style={styles.section}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  heading: { rowGap: 0 },
  title: { flexShrink: 1, maxWidth: "100%" },
  tag: { maxWidth: "45%" },
  below: { alignItems: "flex-start", paddingTop: space.xs },
  switchRow: { paddingRight: space.lg },
  disabled: { opacity: 0.5 },
  section: { paddingHorizontal: space.lg, paddingTop: space.xl, paddingBottom: space.xs },
});
