import type { ProfileCard } from "@partners/contracts/cards";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { radius, space, themedStyles } from "../../theme";
import { Avatar, Icon, type IconName, Row, Stack, Text, useLargeType } from "../../ui";
import { formatPhone } from "./phone";
import { StaffBadge } from "./StaffBadge";

interface Props {
  card: Pick<ProfileCard, "displayName" | "title" | "email" | "phone" | "photoUrl" | "staff">;
  children?: ReactNode;
}

function Contact({ icon, text }: { icon: IconName; text: string | null }): ReactElement | null {
  const styles = useStyles();
  if (!text) return null;
  return (
    <Row>
      <Icon name={icon} size={14} />
      <Text variant="secondary" color="secondary" numberOfLines={3} style={styles.shrink}>
        {text}
      </Text>
    </Row>
  );
}

/** A profile card drawn as a business card. */
export function CardView({ card, children }: Props): ReactElement {
  const styles = useStyles();
  const large = useLargeType();
  return (
    <Stack gap="md" style={styles.card}>
      <View style={[styles.face, large && styles.stacked]}>
        {card.displayName || card.photoUrl ? (
          <Avatar name={card.displayName} url={card.photoUrl} size={72} />
        ) : (
          <View style={styles.blank}>
            <Icon name="user" size={32} />
          </View>
        )}
        <Stack gap="xs" style={large ? styles.fullWidth : styles.texts}>
          <Text variant="header" color={card.displayName ? "text" : "muted"} numberOfLines={3}>
            {card.displayName || "Your name"}
          </Text>
          {card.title ? (
            <Text color="secondary" numberOfLines={4}>
              {card.title}
            </Text>
          ) : null}
          {card.staff ? (
            <Row>
              <StaffBadge />
            </Row>
          ) : null}
        </Stack>
      </View>
      {card.email || card.phone ? (
        <Stack gap="xs">
          <Contact icon="mail" text={card.email} />
          <Contact icon="phone" text={card.phone && formatPhone(card.phone)} />
        </Stack>
      ) : null}
      {children}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  blank: { padding: space.xl, borderRadius: radius.sheet, backgroundColor: colors.border },
  face: { flexDirection: "row", alignItems: "center", gap: space.lg },
  stacked: { flexDirection: "column", alignItems: "flex-start", gap: space.sm },
  fullWidth: { width: "100%" },
  texts: { flex: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
}));
