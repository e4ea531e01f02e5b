import type { Company } from "@partners/contracts/companies";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "../../navigation";
import { useCompanies, useSessionState } from "../../session";
import { space } from "../../theme";
import { Banner, Column, EmptyState, IconButton, List, QueryView, Screen } from "../../ui";
import { EnterCode } from "../invitations/EnterCode";
import { PendingInvitations } from "../invitations/PendingInvitations";
import { CompanyRow } from "./CompanyRow";
import { EnterCodeSheet } from "./EnterCodeSheet";
import { useCompanyFilter } from "./useCompanyFilter";

export function CompaniesScreen(): ReactElement {
  const query = useCompanies();
  const [joining, setJoining] = useState(false);
  if (query.data?.length === 0) {
    return (
      <Screen title="Companies" back={false} layout="scroll">
        <PendingInvitations />
        <View style={styles.empty}>
          <View>
            <EmptyState icon="building" message="No companies yet — open an invitation link or enter an invite code." />
          </View>
          <EnterCode />
        </View>
      </Screen>
    );
  }
  const join = <IconButton icon="plus" label="Join a company" color="onHeader" onPress={() => setJoining(true)} />;
  return (
    <Screen title="Companies" back={false} actions={join}>
      <QueryView query={query}>{(companies) => <CompanyList companies={companies} />}</QueryView>
      <EnterCodeSheet visible={joining} onClose={() => setJoining(false)} />
    </Screen>
  );
}

function CompanyList({ companies }: { companies: Company[] }): ReactElement {
  const navigation = useAppNavigation();
  const sharing = useSessionState((state) => state.sharingWith !== null);
  const { shown, filterBox } = useCompanyFilter(companies);
  return (
    <List
      data={shown}
      keyExtractor={({ id }) => id}
      automaticallyAdjustKeyboardInsets
      ListHeaderComponent={
        <Column style={styles.top}>
          {sharing ? (
            <Banner
              icon="eye-off"
              message="Other companies are hidden while you share your screen."
              style={styles.notice}
            />
          ) : (
            <PendingInvitations />
          )}
          {filterBox}
        </Column>
      }
      renderItem={({ item }) => (
        <Column>
          <CompanyRow company={item} onPress={() => navigation.navigate("Workspace", { companyId: item.id })} />
        </Column>
      )}
      ListFooterComponent={
        sharing || filterBox ? null : (
          <Column style={styles.code}>
            <EnterCode />
          </Column>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: "center", paddingHorizontal: space.lg, paddingBottom: space.xxl },
  top: { paddingTop: space.sm },
  notice: { marginHorizontal: space.lg, marginVertical: space.sm },
  code: { padding: space.lg, paddingTop: space.xxl },
});
