import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, useColors } from "../../theme";
import { Row, Text } from "../../ui";

/** The largest type would crowd out the pictures. The list of people has each name in full. */
export const CAPTION = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

interface Props {
  name: string;
  detail?: string | null;
  small?: boolean;
  /** Marks before the name. */
  children?: ReactNode;
}

/** Names a picture, from its lower left corner. */
export function Pill({ name, detail, small, children }: Props): ReactElement {
  return (
    <Row gap="xs" style={[styles.pill, small && styles.small, { backgroundColor: useColors().overVideo }]}>
      {children}
      <View style={styles.words}>
        <Text {...CAPTION} variant={small ? "meta" : "secondary"} bold color="onFill">
          {name}
        </Text>
        {detail ? (
          <Text {...CAPTION} variant="meta">
            {detail}
          </Text>
        ) : null}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    margin: space.sm,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  small: { margin: space.xs, paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.field },
  words: { flexShrink: 1 },
});
