import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useEffect } from "react";
import { AppState, Linking, Platform, StyleSheet } from "react-native";
import { notifications } from "../../platform/notifications";
import { space } from "../../theme";
import { Banner } from "../../ui";

/** Says so when the system does not let the app notify, with the way to change that. */
export function PermissionHint(): ReactElement | null {
  const { data: permission, refetch } = useQuery({
    queryKey: ["notification-permission"],
    queryFn: notifications.permission,
    staleTime: 0,
  });
  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => void refetch());
    return () => subscription.remove();
  }, [refetch]);
  if (!permission || permission === "granted") return null;
  const hint =
    permission === "undetermined"
      ? {
          message: "Notifications are off on this device.",
          action: { label: "Turn on", onPress: () => notifications.ask().then(() => refetch()) },
        }
      : Platform.OS === "web"
        ? { message: "This browser blocks notifications. Allow them in its settings for this site." }
        : {
            message: "Notifications are off on this phone.",
            action: { label: "Open settings", onPress: () => Linking.openSettings() },
          };
  return <Banner tone="neutral" icon="bell-off" {...hint} style={styles.hint} />;
}

const styles = StyleSheet.create({ hint: { marginHorizontal: space.lg, marginVertical: space.sm } });
