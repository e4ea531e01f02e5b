import type { Company } from "@partners/contracts/companies";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Capsule, Row } from "../../ui";

export const TeamLabels = ({ teams }: Pick<Company, "teams">): ReactElement => (
  <Row style={styles.teams}>
    {teams.map(({ id, name }) => (
      <Capsule key={id} icon="users" label={name} />
    ))}
  </Row>
);

const styles = StyleSheet.create({ teams: { flexWrap: "wrap" } });
