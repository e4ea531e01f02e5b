import { messageOf } from "@partners/client/errors";
import { unwrap } from "@partners/client/http";
import { Company, type MembershipInput } from "@partners/contracts/companies";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useAppNavigation } from "../../navigation";
import { forgetCompany, patchCompany, useCompany, useSession } from "../../session";
import { space } from "../../theme";
import { Avatar, Banner, isolate, ListRow, Screen, SectionHeader, SwitchRow, useDialogs } from "../../ui";
import { PermissionHint } from "../notifications/PermissionHint";
import { unsentWarning } from "./unsent";

export function CompanySettingsScreen(): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const { confirm, toast } = useDialogs();
  const company = useCompany();
  const { id, name, card, teams } = company;
  const membership = session.api.companies[":id"].membership;

  const change = useMutation({
    mutationFn: (json: MembershipInput) => unwrap(membership.$patch({ param: { id }, json }), Company),
    scope: { id },
    onSuccess: (saved) => patchCompany(session, id, saved),
  });
  const { muted, meetingMail } = { ...company, ...(change.isPending && change.variables) };

  const leave = useMutation({
    mutationFn: () => unwrap(membership.$delete({ param: { id } })),
    onSuccess: async () => {
      navigation.popTo("Home", { screen: "Companies" });
      await forgetCompany(session, id);
      toast(`You left ${isolate(name)}.`);
    },
  });
  async function askToLeave(): Promise<void> {
    const message = `${await unsentWarning(session, id)}Your card there is deleted, and its chats, posts and files leave your devices. What you wrote stays with the company, under "Former member". To come back you need a new invitation.`;
    if (await confirm({ title: `Leave ${isolate(name)}?`, message, confirmLabel: "Leave", danger: true }))
      leave.mutate();
  }

  const error = leave.error ?? change.error;
  return (
    <Screen title={name} subtitle="Settings" layout="scroll">
      {error ? <Banner tone="error" message={messageOf(error)} style={styles.error} /> : null}
      <SectionHeader title="You here" />
      <ListRow
        chevron
        title={card.displayName}
        subtitle={card.title ?? "Edit your card"}
        leading={<Avatar name={card.displayName} url={card.photoUrl} />}
        onPress={() => navigation.navigate("EditCard", { companyId: id })}
      />
      <ListRow
        icon="users"
        title="Teams"
        lines={4}
        subtitle={teams.map((team) => isolate(team.name)).join(", ") || "None"}
      />
      <SectionHeader title="Notifications" />
      <PermissionHint />
      <SwitchRow
        icon="bell"
        title="Notifications"
        subtitle="Messages, topics, meetings and reminders"
        value={!muted}
        onChange={(on) => change.mutate({ muted: !on })}
      />
      <SwitchRow
        icon="mail"
        title="Meeting invitations by e-mail"
        subtitle={
          card.email ? "To the address on your card, once it is verified" : "Needs an e-mail address on your card"
        }
        value={meetingMail}
        onChange={(on) => change.mutate({ meetingMail: on })}
      />
      <SectionHeader title="Membership" />
      <ListRow danger icon="log-out" title="Leave company" disabled={leave.isPending} onPress={askToLeave} />
    </Screen>
  );
}

const styles = StyleSheet.create({ error: { margin: space.lg, marginBottom: 0 } });
