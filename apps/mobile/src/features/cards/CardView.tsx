import type { ProfileCard } from "@partners/contracts/cards";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { radius, space, themedStyles } from "../../theme";
import { Avatar, Icon, type IconName, Row, Stack, Text } from "../../ui";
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
      <Text variant="secondary" color="secondary" numberOfLines={1} style={styles.shrink}>
        {text}
      </Text>
    </Row>
  );
}

/** A profile card drawn as a business card. */
export function CardView({ card, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="md" style={styles.card}>
      <Row gap="lg">
        {card.displayName || card.photoUrl ? (
          <Avatar name={card.displayName} url={card.photoUrl} size={72} />
        ) : (
          <View style={styles.blank}>
            <Icon name="user" size={32} />
          </View>
        )}
        <Stack gap="xs" style={styles.texts}>
          <Row>
            <Text variant="header" color={card.displayName ? "text" : "muted"} numberOfLines={2} style={styles.shrink}>
              {card.displayName || "Your name"}
            </Text>
            {card.staff ? <StaffBadge /> : null}
          </Row>
          {card.title ? <Text color="secondary">{card.title}</Text> : null}
          <Contact icon="mail" text={card.email} />
          <Contact icon="phone" text={card.phone && formatPhone(card.phone)} />
        </Stack>
      </Row>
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
  texts: { flex: 1 },
  shrink: { flexShrink: 1 },
}));
