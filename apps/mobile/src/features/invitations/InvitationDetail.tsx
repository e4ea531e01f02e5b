import { formatCode, type Invitation } from "@partners/contracts/invitations";
import { setStringAsync } from "expo-clipboard";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useAppNavigation } from "../../navigation";
import { radius, space, themedStyles } from "../../theme";
import {
  Avatar,
  Banner,
  Button,
  formatDayAndTime,
  Icon,
  IconButton,
  type IconName,
  isolate,
  Row,
  Stack,
  Text,
  useDialogs,
  useLargeType,
} from "../../ui";
import { SwitchAccountButton } from "../account/SwitchAccountButton";
import { VerifyOffer } from "../account/VerifyOffer";
import { standingOf } from "./standing";

export function InvitationDetail({ invitation }: { invitation: Invitation }): ReactElement {
  const styles = useStyles();
  const { toast } = useDialogs();
  const { code, companyName, inviterName, note, teams, status, reason, accessEndsAt } = invitation;
  const standing = standingOf(invitation);
  const purpose =
    invitation.membership === "member" ? "to more teams" : invitation.staff ? "to join as staff" : "to work together";
  return (
    <>
      <Stack gap="sm" style={styles.hero}>
        <Avatar name={companyName} url={invitation.companyLogoUrl} size={72} />
        <Text role="heading" aria-level={2} variant="title" center>
          {companyName}
        </Text>
        <Text color="secondary" center>
          {standing ? `Invitation from ${isolate(inviterName)}` : `${isolate(inviterName)} invites you ${purpose}`}
        </Text>
      </Stack>
      {standing ? <Banner {...standing} /> : null}
      {reason === "addressed_to_another" || reason === "used" ? <OtherWaysIn invitation={invitation} /> : null}
      {note ? (
        <Text selectable color="secondary" style={styles.note}>
          {note}
        </Text>
      ) : null}
      <View style={styles.facts}>
        {teams.length > 0 ? (
          <Fact
            label={teams.length === 1 ? "Team" : "Teams"}
            value={teams.map(({ name }) => isolate(name)).join("\n")}
          />
        ) : null}
        {status === "pending" || (status === "expired" && reason === null) ? (
          <Fact label={status === "pending" ? "Expires" : "Expired"} value={formatDayAndTime(invitation.expiresAt)} />
        ) : null}
        {accessEndsAt ? <Fact label="Access ends" value={formatDayAndTime(accessEndsAt)} /> : null}
        <Fact label="Code" value={formatCode(code)}>
          <IconButton
            icon="copy"
            label="Copy code"
            color="accentText"
            onPress={() => setStringAsync(code).then(() => toast("Code copied"))}
          />
        </Fact>
      </View>
      {standing ? null : <Visibility invitation={invitation} />}
    </>
  );
}

/** The invitation may belong to another address or another account of the same person. */
function OtherWaysIn({ invitation: { code, reason } }: { invitation: Invitation }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Stack gap="sm">
      {reason === "addressed_to_another" ? (
        <>
          <VerifyOffer benefit="if the invitation came there" />
          <Button kind="secondary" label="Verify another address" onPress={() => navigation.navigate("Addresses")} />
        </>
      ) : null}
      <SwitchAccountButton returnTo={{ name: "Invitation", params: { code } }} />
    </Stack>
  );
}

function Fact({ label, value, children }: { label: string; value: string; children?: ReactNode }): ReactElement {
  const styles = useStyles();
  const large = useLargeType();
  return (
    <Row style={styles.fact}>
      <View style={[styles.pair, !large && styles.sideBySide]}>
        <Text variant="secondary" color="muted" style={styles.label}>
          {label}
        </Text>
        <Text selectable style={styles.value}>
          {value}
        </Text>
      </View>
      {children}
    </Row>
  );
}

function Visibility({ invitation: { companyName, recipientOnly } }: { invitation: Invitation }): ReactElement {
  const styles = useStyles();
  const points: { icon: IconName; title: string; text: string }[] = [
    {
      icon: "eye",
      title: `${isolate(companyName)} will see`,
      text: `The card that you make for it, and what you write and share there.${recipientOnly ? " Accepting also shows that you hold the address it wrote to." : ""}`,
    },
    {
      icon: "eye-off",
      title: "It will not see",
      text: "Your other companies, your cards there, your sign-in details, or when you are online.",
    },
  ];
  return (
    <>
      {points.map(({ icon, title, text }) => (
        <Row key={icon} gap="md" style={styles.point}>
          <Icon name={icon} size={20} />
          <View style={styles.pointText}>
            <Text variant="secondary" bold>
              {title}
            </Text>
            <Text variant="secondary" color="secondary">
              {text}
            </Text>
          </View>
        </Row>
      ))}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  hero: { alignItems: "center", paddingTop: space.sm },
  note: { padding: space.md, borderRadius: radius.field, backgroundColor: colors.pressed },
  facts: { borderTopWidth: 1, borderTopColor: colors.border },
  fact: { borderBottomWidth: 1, borderBottomColor: colors.border },
  pair: { flex: 1, paddingVertical: space.md },
  sideBySide: { flexDirection: "row", alignItems: "baseline", gap: space.sm },
  label: { minWidth: 88 },
  value: { flexShrink: 1, minWidth: 0 },
  point: { alignItems: "flex-start" },
  pointText: { flex: 1 },
}));
