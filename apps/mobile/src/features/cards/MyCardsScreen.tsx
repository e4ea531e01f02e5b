import type { Company } from "@partners/contracts/companies";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useAppNavigation } from "../../navigation";
import { useCompanies } from "../../session";
import { space } from "../../theme";
import { Avatar, Button, Column, EmptyState, List, QueryView, Row, Screen, Text } from "../../ui";
import { CardView } from "./CardView";
import { TeamLabels } from "./TeamLabels";

export function MyCardsScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen title="My cards" subtitle="Each company sees only its own">
      <QueryView query={useCompanies()}>
        {(companies) =>
          companies.length > 0 ? (
            <List
              data={[...companies].sort((a, b) => a.name.localeCompare(b.name))}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <CompanyCard company={item} />}
              contentContainerStyle={styles.list}
            />
          ) : (
            <EmptyState
              icon="id-card"
              message="You get a separate card for each company that you join."
              action={{ label: "Go to Companies", onPress: () => navigation.popTo("Home", { screen: "Companies" }) }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function CompanyCard({ company }: { company: Company }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Column style={styles.item}>
      <Row>
        <Avatar name={company.name} url={company.logoUrl} size={24} />
        <Text role="heading" aria-level={2} variant="row" bold numberOfLines={1} style={styles.name}>
          {company.name}
        </Text>
        <Button
          small
          kind="link"
          label="Edit"
          accessibilityLabel={`Edit your card at ${company.name}`}
          onPress={() => navigation.navigate("EditCard", { companyId: company.id })}
        />
      </Row>
      <CardView card={company.card}>
        <TeamLabels teams={company.teams} />
      </CardView>
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: 2 * space.xxl },
  item: { paddingHorizontal: space.lg, paddingTop: space.md, gap: space.xs },
  name: { flex: 1 },
});
