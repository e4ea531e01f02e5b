import { messageOf } from "@partners/client/errors";
import { type Account, type Address, AddressInput, SignInAddressInput } from "@partners/contracts/accounts";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { useSession } from "../../session";
import { space } from "../../theme";
import {
  Button,
  Capsule,
  EmptyState,
  FormError,
  FormField,
  ListRow,
  QueryView,
  Row,
  Screen,
  Sheet,
  Stack,
  Text,
  useDialogs,
  useSchemaForm,
} from "../../ui";
import { emailField, knownPasswordField } from "./fields";
import { changeAccount, sendVerification, useAccount } from "./queries";

export function AddressesScreen(): ReactElement {
  return (
    <Screen layout="scroll" title="E-mail addresses">
      <QueryView query={useAccount()}>
        {(account) =>
          account ? (
            <Addresses account={account} />
          ) : (
            <EmptyState icon="eye-off" message="Your addresses are hidden while you share your screen." />
          )
        }
      </QueryView>
    </Screen>
  );
}

function Addresses({ account }: { account: Account }): ReactElement {
  const session = useSession();
  const { choose, toast } = useDialogs();
  const [nextSignIn, setNextSignIn] = useState<string>();

  function offer({ email, verified, linkSent }: Address): void {
    const further = email !== account.email;
    const report = (work: Promise<void>, done: string): Promise<void> => work.then(() => done, messageOf).then(toast);
    const send = (): Promise<void> => report(sendVerification(session, email), `Link sent to ${email}`);
    const remove = (): Promise<void> =>
      report(
        changeAccount(session, session.api.account.addresses.remove.$post({ json: { email } })),
        `Removed ${email}`,
      );
    choose(email, [
      !verified && {
        icon: "mail",
        label: linkSent ? "Send the link again" : "Send a verification link",
        onPress: send,
      },
      verified &&
        further && { icon: "key-round", label: "Sign in with this address", onPress: () => setNextSignIn(email) },
      further && { icon: "trash", label: "Remove", danger: true, onPress: remove },
    ]);
  }

  return (
    <>
      <Text color="secondary" style={styles.padded}>
        Invitations sent to a verified address appear on Companies by themselves. No company sees this list.
      </Text>
      {account.addresses.map((address) => {
        const { email, verified, linkSent } = address;
        const settled = verified && email === account.email;
        return (
          <ListRow
            key={email}
            lines={6}
            title={email}
            subtitle={
              <Row wrap style={styles.facts}>
                <Capsule
                  tone={verified ? "success" : "warning"}
                  label={verified ? "Verified" : linkSent ? "Link sent" : "Not verified"}
                />
                {email === account.email ? <Capsule icon="key-round" label="You sign in with it" /> : null}
              </Row>
            }
            chevron={!settled}
            onPress={settled ? undefined : () => offer(address)}
          />
        );
      })}
      {/* Starts empty again once the address is in the list. */}
      <AddAddress key={account.addresses.length} />
      {nextSignIn ? <SignInAddressSheet email={nextSignIn} onClose={() => setNextSignIn(undefined)} /> : null}
    </>
  );
}

function AddAddress(): ReactElement {
  const session = useSession();
  const { toast } = useDialogs();
  const { control, submit, busy } = useSchemaForm(AddressInput, { email: "" }, async ({ email }) => {
    await sendVerification(session, email);
    toast(`Link sent to ${email}`);
  });
  return (
    <Stack gap="md" style={styles.padded}>
      <FormField {...emailField} control={control} name="email" label="Another address" onSubmitEditing={submit} />
      <FormError control={control} />
      <Button kind="secondary" label="Send verification link" busy={busy} onPress={submit} />
    </Stack>
  );
}

function SignInAddressSheet({ email, onClose }: { email: string; onClose: () => void }): ReactElement {
  const session = useSession();
  const { control, submit, busy } = useSchemaForm(
    SignInAddressInput.pick({ password: true }),
    { password: "" },
    async ({ password }) => {
      await changeAccount(session, session.api.account.email.$put({ json: { email, password } }));
      onClose();
    },
  );
  return (
    <Sheet visible layout="form" title="Change your sign-in address" onClose={onClose}>
      <Text color="secondary">You will sign in with {email}, and password resets will go there.</Text>
      <FormField
        {...knownPasswordField}
        autoFocus
        control={control}
        name="password"
        label="Password"
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button label="Change address" busy={busy} onPress={submit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ padded: { padding: space.lg }, facts: { marginTop: space.xs, rowGap: space.xs } });
