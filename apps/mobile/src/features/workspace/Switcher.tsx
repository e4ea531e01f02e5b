import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppNavigation } from "../../navigation";
import { useCompanies, useCompany } from "../../session";
import { radius, space, themedStyles } from "../../theme";
import { List, ListRow, Text } from "../../ui";
import { CompanyRow } from "../companies/CompanyRow";
import { useCompanyFilter } from "../companies/useCompanyFilter";

export function Switcher({ onClose, onEnterCode }: { onClose: () => void; onEnterCode: () => void }): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const currentId = useCompany().id;
  const { shown, filterBox } = useCompanyFilter(useCompanies().data ?? []);
  const choose = (companyId: string): unknown =>
    companyId === currentId ? onClose() : navigation.replace("Workspace", { companyId });
  return (
    <View
      role="navigation"
      aria-label="Your companies"
      style={[styles.panel, { borderTopWidth: top, paddingBottom: bottom }]}
    >
      <Text role="heading" aria-level={2} variant="header" maxFontSizeMultiplier={1.4} style={styles.title}>
        Your companies
      </Text>
      {filterBox}
      <List
        data={shown}
        keyExtractor={({ id }) => id}
        rowHeight={76}
        renderItem={({ item }) => (
          <View aria-current={item.id === currentId} style={[styles.card, item.id === currentId && styles.current]}>
            <CompanyRow company={item} onPress={() => choose(item.id)} />
          </View>
        )}
      />
      <View style={styles.foot}>
        <ListRow
          icon="building"
          title="All companies"
          onPress={() => navigation.popTo("Home", { screen: "Companies" })}
        />
        <ListRow icon="ticket" title="Enter code" onPress={onEnterCode} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // The status bar is light on every screen, so the strip beneath it stays dark.
  panel: { flex: 1, backgroundColor: colors.field, borderTopColor: colors.header },
  title: { padding: space.lg },
  card: {
    marginHorizontal: space.sm,
    marginBottom: space.sm,
    overflow: "hidden",
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: "transparent",
    backgroundColor: colors.surface,
  },
  current: { borderColor: colors.accentText },
  foot: { paddingVertical: space.xs, borderTopWidth: 1, borderTopColor: colors.border },
}));
