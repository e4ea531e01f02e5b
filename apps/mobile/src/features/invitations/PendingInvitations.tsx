import type { Invitation } from "@partners/contracts/invitations";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useAppNavigation } from "../../navigation";
import { useCompanies } from "../../session";
import { radius, space, themedStyles } from "../../theme";
import { Avatar, Capsule, isolate, ListRow, Row, Stack, Text } from "../../ui";
import { VerifyOffer } from "../account/VerifyOffer";
import { useInvitations } from "./queries";

export function PendingInvitations(): ReactElement | null {
  const styles = useStyles();
  const invitations = useInvitations().data;
  const newcomer = useCompanies().data?.length === 0;
  if (!invitations) return null;
  if (invitations.length === 0) {
    return newcomer ? <VerifyOffer benefit="to see invitations sent there" style={styles.list} /> : null;
  }
  return (
    <Stack gap="sm" role="region" aria-label="Invitations" style={styles.list}>
      {invitations.map((invitation) => (
        <InvitationRow key={invitation.id} invitation={invitation} />
      ))}
    </Stack>
  );
}

function InvitationRow({ invitation }: { invitation: Invitation }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { code, companyId, companyName, companyLogoUrl, inviterName } = invitation;
  const accepted = invitation.membership === "needs_card";
  const lapsed = invitation.status === "expired";
  const closed = invitation.reason === "withdrawn" ? "Withdrawn" : "Expired";
  const standing = accepted
    ? ({ tone: "warning", label: "Finish setup" } as const)
    : ({ tone: lapsed ? "neutral" : "success", label: lapsed ? closed : "Invitation" } as const);
  return (
    <View style={[styles.card, lapsed && styles.lapsed]}>
      <ListRow
        unread={!lapsed}
        chevron
        title={companyName}
        subtitle={
          <Row wrap style={styles.facts}>
            <Capsule {...standing} />
            <Text variant="secondary" color="secondary" numberOfLines={1} style={styles.detail}>
              {accepted ? "Add your card" : `From ${isolate(inviterName)}`}
            </Text>
          </Row>
        }
        leading={<Avatar name={companyName} url={companyLogoUrl} size={44} />}
        onPress={() =>
          accepted ? navigation.navigate("CardSetup", { companyId }) : navigation.navigate("Invitation", { code })
        }
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { marginHorizontal: space.lg, marginVertical: space.md },
  card: { overflow: "hidden", borderRadius: radius.card, backgroundColor: colors.selected },
  facts: { rowGap: 2, marginTop: 2 },
  detail: { flexGrow: 1, flexShrink: 1, flexBasis: 90 },
  lapsed: { backgroundColor: colors.field },
}));
