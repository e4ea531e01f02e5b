import { messageOf } from "@partners/client/errors";
import { allPages, unwrap } from "@partners/client/http";
import { Device } from "@partners/contracts/accounts";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { accountKey, useSession } from "../../session";
import { space } from "../../theme";
import {
  Button,
  Capsule,
  formatDay,
  formatDayAndTime,
  ListRow,
  QueryView,
  Screen,
  Stack,
  Text,
  useDialogs,
} from "../../ui";

const nameOf = (device: Device): string => device.name || "Unnamed device";

export function DevicesScreen(): ReactElement {
  const { api } = useSession();
  const { confirm, toast } = useDialogs();
  const query = useQuery({
    queryKey: accountKey("sign-in", "devices"),
    queryFn: () => allPages((page) => api.account.devices.$get({ query: page }), Device),
    select: (devices) => [...devices].sort((a, b) => Number(b.current) - Number(a.current)),
  });

  async function signOut(device?: Device): Promise<void> {
    const agreed = await confirm({
      title: `Sign out ${device ? nameOf(device) : "all other devices"}?`,
      message: "Access ends at once. What is saved there, unsent text included, is removed when it is next online.",
      confirmLabel: "Sign out",
      danger: true,
    });
    if (!agreed) return;
    const { devices } = api.account;
    const request = device ? devices[":id"].$delete({ param: { id: device.id } }) : devices.$delete();
    await unwrap(request).catch((error: unknown) => toast(messageOf(error)));
    await query.refetch();
  }

  return (
    <Screen layout="scroll" title="Signed-in devices">
      <QueryView query={query}>
        {(devices) => (
          <>
            <Text color="secondary" style={styles.padded}>
              You are signed in on these. If you do not know one, change your password.
            </Text>
            {devices.map((device) => (
              <ListRow
                key={device.id}
                icon="smartphone"
                lines={2}
                title={nameOf(device)}
                subtitle={
                  device.current
                    ? `Signed in: ${formatDay(device.signedInAt)}`
                    : `Last active: ${formatDayAndTime(device.lastActiveAt)}`
                }
                trailing={
                  device.current ? (
                    <Capsule tone="success" label="This device" />
                  ) : (
                    <Button
                      small
                      kind="dangerLink"
                      label="Sign out"
                      accessibilityLabel={`Sign out ${nameOf(device)}`}
                      onPress={() => signOut(device)}
                    />
                  )
                }
              />
            ))}
            {devices.length > 2 ? (
              <Stack style={styles.padded}>
                <Button kind="secondary" label="Sign out all other devices" onPress={() => signOut()} />
              </Stack>
            ) : null}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ padded: { padding: space.lg } });
