import type { Company } from "@partners/contracts/companies";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme";
import { matches, SearchField, Text } from "../../ui";

/** From this many companies on, typing is quicker than looking. */
const MANY = 8;

export function useCompanyFilter(companies: Company[]): { shown: Company[]; filterBox: ReactElement | null } {
  const [typed, setTyped] = useState("");
  if (companies.length < MANY) return { shown: companies, filterBox: null };
  const shown = companies.filter(({ name, card }) => matches(typed, name, card.title));
  const filterBox = (
    <View style={styles.box}>
      <SearchField label="Filter companies" value={typed} onChangeText={setTyped} />
      {shown.length === 0 ? (
        <Text role="status" color="muted" center>
          No company matches.
        </Text>
      ) : null}
    </View>
  );
  return { shown, filterBox };
}

const styles = StyleSheet.create({ box: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.sm } });
