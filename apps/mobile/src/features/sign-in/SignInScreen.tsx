import { Refusal } from "@partners/client/errors";
import { SignInInput, SignUpInput } from "@partners/contracts/accounts";
import { limits } from "@partners/contracts/limits";
import { Image } from "expo-image";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import logo from "../../../assets/logo.png";
import { useAppNavigation } from "../../navigation";
import { pendingLink } from "../../navigation/IncomingLinks";
import { KeyboardAwareScrollView } from "../../platform/keyboard";
import { useAccounts } from "../../session";
import { size, space, themedStyles } from "../../theme";
import { Banner, Button, Column, FormError, FormField, Row, Text, Touchable, useSchemaForm } from "../../ui";
import { ServerSheet } from "./ServerSheet";

const modes = {
  login: { schema: SignInInput, title: "Sign in", other: "signup", switchLabel: "Create an account" },
  signup: { schema: SignUpInput, title: "Create account", other: "login", switchLabel: "I already have an account" },
} as const;

export function SignInScreen(): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { server } = useStore(useAccounts().state);
  const [choosingServer, setChoosingServer] = useState(false);
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <KeyboardAwareScrollView
        bottomOffset={96}
        keyboardShouldPersistTaps="handled"
        style={styles.page}
        contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
      >
        <View style={styles.band}>
          <Column style={styles.column}>
            <Row gap="md">
              <Image aria-hidden accessibilityLabel="Partners" source={logo} style={styles.logo} />
              <Text role="heading" variant="display" color="onHeader">
                Partners
              </Text>
            </Row>
            <Text variant="row" color="onHeaderMuted">
              Every company you work with, in one place. Each sees only the card you give it.
            </Text>
          </Column>
        </View>
        <CredentialsForm />
        <Touchable onPress={() => setChoosingServer(true)} style={styles.server}>
          <Text variant="meta" color="muted" center>
            Server: {new URL(server).host}
          </Text>
        </Touchable>
      </KeyboardAwareScrollView>
      {choosingServer ? <ServerSheet server={server} onClose={() => setChoosingServer(false)} /> : null}
    </View>
  );
}

function CredentialsForm(): ReactElement {
  const styles = useStyles();
  const accounts = useAccounts();
  const navigation = useAppNavigation();
  const { notice } = useStore(accounts.state);
  const [mode, setMode] = useState<keyof typeof modes>("login");
  const [linkWaits, setLinkWaits] = useState(false);
  const { schema, title, other, switchLabel } = modes[mode];
  const { control, submit, busy, setFocus, clearErrors } = useSchemaForm(
    schema,
    { email: "", password: "" },
    (values) =>
      accounts.enter(mode, values).catch((error: unknown) => {
        const wrongPassword = error instanceof Refusal && error.status === 401;
        throw wrongPassword
          ? new Refusal(401, { code: error.code, message: error.message, fields: { password: error.message } })
          : error;
      }),
  );
  useEffect(() => void pendingLink(accounts).then((path) => setLinkWaits(path !== undefined)), [accounts]);
  return (
    <Column style={[styles.column, styles.form]}>
      <Text role="heading" aria-level={2} variant="title">
        {title}
      </Text>
      {notice ? <Banner tone="warning" message={notice} /> : null}
      {linkWaits ? <Banner icon="link" message="Sign in or create an account, and your link opens next." /> : null}
      <FormField
        control={control}
        name="email"
        label="E-mail"
        hint={mode === "signup" ? "Only for signing in. No company sees it." : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        hint={mode === "signup" ? `At least ${limits.passwordMin} characters.` : undefined}
        secureTextEntry
        autoComplete={mode === "signup" ? "new-password" : "current-password"}
        autoCapitalize="none"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button label={title} busy={busy} onPress={submit} />
      <Button
        kind="secondary"
        label={switchLabel}
        onPress={() => {
          clearErrors();
          setMode(other);
        }}
      />
      {mode === "login" ? (
        <Button small kind="link" label="Forgot your password?" onPress={() => navigation.navigate("ForgotPassword")} />
      ) : null}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  page: { backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  band: { paddingTop: 56, paddingBottom: 32, backgroundColor: colors.header },
  logo: { width: 48, height: 48 },
  column: { maxWidth: 440, gap: space.lg, paddingHorizontal: space.xxl },
  form: { flexGrow: 1, paddingTop: space.xxl },
  server: { minHeight: size.touch, justifyContent: "center", marginTop: space.sm },
}));
