import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import logo from "../../../assets/logo.png";
import { KeyboardAwareScrollView } from "../../platform/keyboard";
import { useAccounts } from "../../session";
import { size, space, themedStyles } from "../../theme";
import { Column, Row, Text, Touchable } from "../../ui";
import { CredentialsForm } from "./CredentialsForm";
import { ServerSheet } from "./ServerSheet";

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
        <Column style={[styles.column, styles.form]}>
          <CredentialsForm />
        </Column>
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
