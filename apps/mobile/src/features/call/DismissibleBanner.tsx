import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { size } from "../../theme";
import { Banner, IconButton } from "../../ui";

type Props = ComponentProps<typeof Banner> & { onDismiss: () => void };

/** For what stays true through a whole meeting, and should not take its room for that long. */
export function DismissibleBanner({ onDismiss, ...banner }: Props): ReactElement {
  return (
    <View>
      <Banner {...banner} style={styles.banner} />
      <View style={styles.corner}>
        <IconButton icon="x" label="Dismiss" onPress={onDismiss} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingRight: size.touch + 4 },
  corner: { position: "absolute", top: 0, right: 0 },
});
