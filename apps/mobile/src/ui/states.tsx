import { messageOf, Refusal, Unreachable } from "@partners/client/errors";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { radius, space, themedStyles, useColors } from "../theme";
import type { Action } from "./Banner";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface EmptyProps {
  icon: IconName;
  message: string;
  title?: string;
  action?: Action & { disabled?: boolean };
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.tile}>
        <Icon name={icon} size={28} />
      </View>
      {title ? (
        <Text role="heading" aria-level={2} variant="header" center>
          {title}
        </Text>
      ) : null}
      <View style={styles.message}>
        <Text color="muted" center>
          {message}
        </Text>
      </View>
      {action ? <Button {...action} style={styles.action} /> : null}
      {children}
    </View>
  );
}

export function Loading(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.state}>
      <ActivityIndicator accessibilityLabel="Loading" color={colors.muted} />
    </View>
  );
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  /** What to say when the server answers 404, even if a copy is cached. */
  missing?: string;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, cached data included, or else why there is none. */
export function QueryView<Data>({ query, missing, children }: QueryViewProps<Data>): ReactNode {
  const { data, error, refetch } = query;
  if (error instanceof Refusal && error.status === 404) {
    return <EmptyState icon="lock" message={missing ?? "This is no longer available."} />;
  }
  if (data !== undefined) return children(data);
  if (!error) return <Loading />;
  return (
    <EmptyState
      icon={error instanceof Unreachable ? "wifi-off" : "circle-alert"}
      message={messageOf(error)}
      action={{ label: "Try again", onPress: refetch }}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  state: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.md, padding: space.xxl },
  tile: { padding: space.lg, borderRadius: radius.sheet, backgroundColor: colors.pressed },
  message: { width: "100%", maxWidth: 320 },
  action: { marginTop: space.xs },
}));
