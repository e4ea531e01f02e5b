import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useDrawn } from "../../platform/useDrawn";
import { useCompany, useTeamFilter } from "../../session";
import { space, themedStyles } from "../../theme";
import { Chip } from "../../ui";

/** Enough to cross a phone. The rest follow the first frame. */
const FIRST_CHIPS = 6;

export function TeamFilter(): ReactElement | null {
  const styles = useStyles();
  const { teams } = useCompany();
  const [chosen, choose] = useTeamFilter();
  const drawn = useDrawn();
  if (teams.length < 2) return null;
  return (
    <View role="radiogroup" aria-label="Team filter" style={styles.strip}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {[{ id: null, name: "All teams" }, ...(drawn ? teams : teams.slice(0, FIRST_CHIPS))].map(({ id, name }) => (
          <Chip key={id ?? "all"} label={name} selected={id === chosen} onPress={() => choose(id)} />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { borderBottomWidth: 1, borderBottomColor: colors.border },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
