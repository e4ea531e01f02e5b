import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useCompanies } from "../../session";
import { Avatar, isolate, Row, Text } from "../../ui";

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
      {/* Two pieces, so that long names never push the audience out of sight. */}
      <Row wrap style={styles.words}>
        <Text variant="meta" color="muted" numberOfLines={1}>
          As{" "}
          <Text variant="meta" bold color="secondary">
            {isolate(displayName)}
          </Text>
          {` at ${isolate(company.name)}${audience && ", "}`}
        </Text>
        {audience ? <Text variant="meta" color="muted" numberOfLines={1}>{`to ${isolate(audience)}`}</Text> : null}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, rowGap: 0, columnGap: 3 } });
