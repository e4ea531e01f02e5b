import { FORMER_MEMBER, type Member } from "@partners/contracts/cards";
import { useQuery } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { Linking, StyleSheet, View } from "react-native";
import { useAppNavigation } from "../../navigation";
import { useCompany, useSession } from "../../session";
import { space } from "../../theme";
import {
  Avatar,
  Button,
  EmptyState,
  IconButton,
  ListRow,
  QueryView,
  Row,
  Screen,
  SectionHeader,
  Stack,
  Text,
  useDialogs,
} from "../../ui";
import { formatPhone } from "../cards/phone";
import { StaffBadge } from "../cards/StaffBadge";
import { cardQuery } from "../cards/use-card";
import { useOpenDirectChat } from "../chats/useOpenDirectChat";
import { useMembers } from "./queries";

export function MemberScreen({ companyId, cardId }: { companyId: string; cardId: string }): ReactElement {
  const session = useSession();
  const { name } = useCompany();
  const listed = useMembers(companyId).data?.find(({ id }) => id === cardId);
  const query = useQuery({ ...cardQuery(session, companyId, cardId), enabled: !listed });
  return (
    <Screen layout="scroll" title="Card" subtitle={name}>
      {listed ? (
        <MemberCard member={listed} />
      ) : (
        <QueryView query={query}>
          {(member) =>
            member ? (
              <MemberCard member={member} />
            ) : (
              <EmptyState icon="user-x" title={FORMER_MEMBER} message="This person no longer shares a team with you." />
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}

function MemberCard({ member }: { member: Member }): ReactElement {
  const navigation = useAppNavigation();
  const { id: companyId, card, teams } = useCompany();
  const own = member.id === card.id;
  const openChat = useOpenDirectChat(companyId);
  const { displayName, title, email, phone } = member;
  return (
    <>
      <Stack gap="sm" style={styles.hero}>
        <Avatar name={displayName} url={member.photoUrl} size={112} />
        <Text role="heading" aria-level={2} variant="title" center>
          {displayName}
        </Text>
        {title ? (
          <Text variant="row" color="secondary" center>
            {title}
          </Text>
        ) : null}
        {member.staff ? <StaffBadge /> : null}
      </Stack>
      <Stack gap="sm" style={styles.actions}>
        {own ? (
          <Button
            kind="secondary"
            icon="pencil"
            label="Edit card"
            onPress={() => navigation.navigate("EditCard", { companyId })}
          />
        ) : (
          <Button icon="message-circle" label="Message" onPress={() => openChat(member.id)} />
        )}
      </Stack>
      {email || phone ? <SectionHeader title="Contact" /> : null}
      {email ? (
        <Contact
          icon="mail"
          verb="Write to"
          text={email}
          url={`mailto:${email.split("@").map(encodeURIComponent).join("@")}`}
        />
      ) : null}
      {phone ? <Contact icon="phone" verb="Call" text={formatPhone(phone)} url={`tel:${phone}`} /> : null}
      {member.teamIds.length > 0 ? <SectionHeader title={own ? "Your teams" : "Teams you share"} /> : null}
      {teams
        .filter(({ id }) => member.teamIds.includes(id))
        .map(({ id, name }) => (
          <ListRow key={id} icon="users" lines={2} title={name} />
        ))}
    </>
  );
}

interface ContactProps {
  icon: "mail" | "phone";
  verb: string;
  text: string;
  url: string;
}

function Contact({ icon, verb, text, url }: ContactProps): ReactElement {
  const { toast } = useDialogs();
  const copy = (): Promise<void> => setStringAsync(text).then(() => toast(`Copied ${text}`));
  return (
    <Row gap="xs" style={styles.contact}>
      <View style={styles.link}>
        {/* A tablet may have nothing that places calls. */}
        <ListRow
          role="link"
          aria-label={`${verb} ${text}`}
          icon={icon}
          title={text}
          lines={6}
          onPress={() => Linking.openURL(url).catch(copy)}
        />
      </View>
      <IconButton icon="copy" label={`Copy ${text}`} color="muted" onPress={copy} />
    </Row>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", padding: space.xxl },
  actions: { paddingHorizontal: space.lg },
  contact: { paddingRight: space.xs },
  link: { flex: 1 },
});
