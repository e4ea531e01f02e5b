import type { ComponentProps, ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KeyboardAvoidingView, KeyboardAwareScrollView } from "../platform/keyboard";
import { size, space, themedStyles } from "../theme";
import { Header, type HeaderProps } from "./Header";
import { Column } from "./layout";
import { QueryView } from "./states";

interface Props extends HeaderProps {
  /** `fill` for a list or a chat, `scroll` for full-width rows, `form` for padded and spaced content. */
  layout?: "fill" | "scroll" | "form";
  /** Stays above the keyboard and the home bar, such as the main button. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ layout = "fill", footer, children, ...header }: Props): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Boolean(footer)}
      keyboardVerticalOffset={-bottom}
      style={styles.screen}
    >
      <Header {...header} />
      {layout === "fill" ? (
        <Column style={[styles.fill, footer ? styles.discussion : styles.unbounded]}>{children}</Column>
      ) : (
        <KeyboardAwareScrollView
          enabled={!footer}
          bottomOffset={space.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, paddingBottom: (footer ? 0 : bottom) + space.lg }}
        >
          <Column style={[styles.grow, layout === "form" && styles.form]}>{children}</Column>
        </KeyboardAwareScrollView>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottom + space.md }]}>
          <Column style={[styles.footerContent, layout === "fill" && styles.discussion]}>{footer}</Column>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

type WaitingProps = HeaderProps & Pick<ComponentProps<typeof QueryView>, "query" | "missing">;

/** Stands in for a screen whose data is not there yet, and says why. */
export function WaitingScreen({ query, missing, ...header }: WaitingProps): ReactElement {
  return (
    <Screen {...header}>
      <QueryView query={query} missing={missing}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  fill: { flex: 1 },
  discussion: { maxWidth: size.discussion },
  unbounded: { maxWidth: "100%" },
  grow: { flexGrow: 1 },
  form: { padding: space.lg, gap: space.lg },
  footer: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: { paddingHorizontal: space.lg, gap: space.sm },
}));
