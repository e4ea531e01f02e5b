import type { Invitation } from "@partners/contracts/invitations";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useAppNavigation } from "../../navigation";
import { useCompanies } from "../../session";
import { radius, space, themedStyles } from "../../theme";
import { Avatar, Capsule, ListRow, Stack } from "../../ui";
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
  return (
    <View style={[styles.card, lapsed && styles.lapsed]}>
      <ListRow
        unread={!lapsed}
        chevron
        title={companyName}
        subtitle={accepted ? "Your card is missing" : `From ${inviterName}`}
        leading={<Avatar name={companyName} url={companyLogoUrl} size={44} />}
        trailing={
          accepted ? (
            <Capsule tone="warning" label="Finish setup" />
          ) : (
            <Capsule tone={lapsed ? "neutral" : "success"} label={lapsed ? closed : "Invitation"} />
          )
        }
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
  lapsed: { backgroundColor: colors.field },
}));
