import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useCompanies } from "../../session";
import { Avatar, Row, Text } from "../../ui";

interface Props {
  companyId: string;
  /** A team's or a person's name. */
  audience: string;
}

/** Says as whom and to whom, wherever something is about to be said. */
export function SpeakingAs({ companyId, audience }: Props): ReactElement | null {
  const company = useCompanies().data?.find(({ id }) => id === companyId);
  if (!company) return null;
  const { displayName, photoUrl } = company.card;
  return (
    <Row>
      <Avatar name={displayName} url={photoUrl} size={20} />
      <Text variant="meta" color="muted" numberOfLines={2} style={styles.text}>
        As{" "}
        <Text variant="meta" bold color="secondary">
          {displayName}
        </Text>
        {` at ${company.name}${audience && `, to ${audience}`}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
