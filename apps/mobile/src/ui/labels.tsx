import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { drawnText } from "../platform/drawn-text";
import { radius, size, space, themedStyles, useColors } from "../theme";
import { tones } from "./Banner";
import { formatCount } from "./format";
import { Icon, type IconName } from "./Icon";
import { Row } from "./layout";
import { Text } from "./Text";

interface BadgeProps {
  count: number;
  quiet?: boolean;
  /** For a control whose own label gives the count. */
  drawn?: boolean;
}

/** An unread count. Nothing shows for zero. */
export function Badge({ count, quiet, drawn }: BadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) return null;
  const shown = formatCount(count);
  return (
    <View role="img" aria-label={`${count} unread`} style={[styles.badge, quiet && styles.quietBadge]}>
      <Text
        variant="meta"
        bold
        maxFontSizeMultiplier={1.3}
        color={quiet ? "secondary" : "onFill"}
        {...(drawn ? drawnText(shown) : { children: shown })}
      />
    </View>
  );
}

interface CapsuleProps {
  label: string;
  tone?: keyof typeof tones;
  icon?: IconName;
}

/** A small label that is not tapped: a team, a state. */
export function Capsule({ label, tone = "neutral", icon }: CapsuleProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { fill, text } = tones[tone];
  return (
    <Row gap="xs" style={[styles.capsule, { backgroundColor: colors[fill] }]}>
      {icon ? <Icon name={icon} size={12} color={text} /> : null}
      <Text variant="meta" color={text} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
}

/** One of a few choices. */
export function Chip({ label, selected, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable role="radio" aria-checked={selected} onPress={onPress} style={styles.reach}>
      {({ pressed }) => (
        <View style={[styles.chip, selected && styles.selectedChip, pressed && styles.pressedChip]}>
          <Text
            variant="secondary"
            color={selected ? "accentText" : "secondary"}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    minWidth: 22,
    paddingHorizontal: 6,
    minHeight: 22,
    justifyContent: "center",
    borderRadius: radius.card,
    alignItems: "center",
    backgroundColor: colors.danger,
  },
  quietBadge: { backgroundColor: colors.border },
  capsule: { flexShrink: 1, maxWidth: "100%", paddingHorizontal: 6, paddingVertical: 2, borderRadius: 6 },
  label: { flexShrink: 1, fontWeight: "600" },
  // A chip looks 36 high, and takes a thumb's 44.
  reach: { maxWidth: 300, marginVertical: -space.xs, paddingVertical: space.xs, borderRadius: radius.card },
  chip: {
    minHeight: size.touch - space.sm,
    justifyContent: "center",
    paddingHorizontal: space.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
  pressedChip: { backgroundColor: colors.pressed },
  selectedChip: { backgroundColor: colors.selected, borderColor: colors.accentText },
}));
