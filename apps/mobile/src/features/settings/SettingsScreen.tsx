import { messageOf } from "@partners/client/errors";
import { unwrap } from "@partners/client/http";
import { useMutation } from "@tanstack/react-query";
import Constants from "expo-constants";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useAppNavigation } from "../../navigation";
import { useAccounts, useCompanies, useSession } from "../../session";
import { space } from "../../theme";
import { Avatar, Icon, ListRow, Screen, SectionHeader, Text, useDialogs } from "../../ui";
import { PermissionHint } from "../notifications/PermissionHint";
import { unsentWarning } from "./unsent";

export function SettingsScreen(): ReactElement {
  const accounts = useAccounts();
  const session = useSession();
  const navigation = useAppNavigation();
  const { confirm, toast } = useDialogs();
  const companies = [...(useCompanies().data ?? [])].sort((a, b) => a.name.localeCompare(b.name));

  async function signOut(): Promise<void> {
    const warning = await unsentWarning(session);
    const message = `${warning}Everything saved on this device is removed. Your companies and cards stay in your account.`;
    if (await confirm({ title: "Sign out?", message, confirmLabel: "Sign out", danger: warning !== "" }))
      await accounts.signOut();
  }

  const deletion = useMutation({
    mutationFn: () => unwrap(session.api.account.$delete()),
    onSuccess: () => accounts.signOut("Your account was deleted."),
    onError: (error) => toast(`Your account was not deleted. ${messageOf(error)}`),
  });
  async function askToDelete(): Promise<void> {
    const message =
      'You leave every company, and all your cards and your sign-in are deleted. What you wrote stays with each company, under "Former member". This cannot be undone.';
    if (await confirm({ title: "Delete your account?", message, confirmLabel: "Delete for good", danger: true }))
      deletion.mutate();
  }

  return (
    <Screen title="Settings" back={false} layout="scroll">
      <SectionHeader title="Account" />
      <ListRow chevron icon="id-card" title="My cards" onPress={() => navigation.navigate("MyCards")} />
      <ListRow chevron icon="mail" title="E-mail addresses" onPress={() => navigation.navigate("Addresses")} />
      <ListRow chevron icon="key-round" title="Change password" onPress={() => navigation.navigate("ChangePassword")} />
      <ListRow chevron icon="smartphone" title="Signed-in devices" onPress={() => navigation.navigate("Devices")} />
      {companies.length > 0 ? (
        <>
          <SectionHeader title="Notifications and membership" />
          <PermissionHint />
        </>
      ) : null}
      {companies.map(({ id, name, logoUrl, muted }) => (
        <ListRow
          key={id}
          chevron
          title={name}
          subtitle={muted ? "Muted" : undefined}
          leading={<Avatar name={name} url={logoUrl} size={36} />}
          trailing={muted ? <Icon name="bell-off" size={16} /> : null}
          onPress={() => navigation.navigate("CompanySettings", { companyId: id })}
        />
      ))}
      <SectionHeader title="Leaving" />
      <ListRow icon="log-out" title="Sign out" onPress={signOut} />
      <ListRow danger icon="trash" title="Delete account" disabled={deletion.isPending} onPress={askToDelete} />
      <Text variant="meta" color="muted" center style={styles.about}>
        Partners {Constants.expoConfig?.version} · {new URL(session.server).host}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ about: { padding: space.lg } });
