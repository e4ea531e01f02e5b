import { formatCode, type Invitation } from "@partners/contracts/invitations";
import { setStringAsync } from "expo-clipboard";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { radius, space, themedStyles, useColors } from "../../theme";
import { Avatar, formatDayAndTime, Icon, IconButton, type IconName, Row, Stack, Text, useDialogs } from "../../ui";
import { tones } from "../../ui/Banner";
import { VerifyOffer } from "../account/VerifyOffer";
import { type Standing, standingOf } from "./standing";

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
          {standing ? `Invitation from ${inviterName}` : `${inviterName} invites you ${purpose}`}
        </Text>
      </Stack>
      {standing ? <StandingNotice {...standing} /> : null}
      {reason === "addressed_to_another" ? <VerifyOffer benefit="if the invitation came there" /> : null}
      {note ? (
        <Text selectable color="secondary" style={styles.note}>
          {note}
        </Text>
      ) : null}
      <View style={styles.facts}>
        {teams.length > 0 ? (
          <Fact label={teams.length === 1 ? "Team" : "Teams"} value={teams.map(({ name }) => name).join(", ")} />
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

function StandingNotice({ tone, title, message }: Standing): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { fill, text } = tones[tone];
  return (
    <Stack gap="xs" role="status" style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Text variant="row" bold color={text}>
        {title}
      </Text>
      <Text variant="secondary" color={text}>
        {message}
      </Text>
    </Stack>
  );
}

function Fact({ label, value, children }: { label: string; value: string; children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.fact}>
      <Text variant="secondary" color="muted" style={styles.label}>
        {label}
      </Text>
      <Text selectable style={styles.value}>
        {value}
      </Text>
      {children}
    </Row>
  );
}

function Visibility({ invitation: { companyName, recipientOnly } }: { invitation: Invitation }): ReactElement {
  const styles = useStyles();
  const points: { icon: IconName; title: string; text: string }[] = [
    {
      icon: "eye",
      title: `${companyName} will see`,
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
  notice: { padding: space.md, borderRadius: radius.field },
  note: { padding: space.md, borderRadius: radius.field, backgroundColor: colors.pressed },
  facts: { borderTopWidth: 1, borderTopColor: colors.border },
  fact: { borderBottomWidth: 1, borderBottomColor: colors.border },
  label: { minWidth: 88 },
  value: { flex: 1, paddingVertical: space.md },
  point: { alignItems: "flex-start" },
  pointText: { flex: 1 },
}));
