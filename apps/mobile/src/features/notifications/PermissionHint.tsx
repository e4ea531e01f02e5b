import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useEffect } from "react";
import { AppState, Linking, Platform, StyleSheet } from "react-native";
import { notifications } from "../../platform/notifications";
import { space } from "../../theme";
import { Banner } from "../../ui";

const late = {
  message: "Meeting reminders may come late. Allow this app to set alarms and reminders.",
  action: {
    label: "Open settings",
    onPress: () => Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM"),
  },
};
const denied =
  Platform.OS === "web"
    ? { message: "This browser blocks notifications. Allow them in its settings for this site." }
    : {
        message: "Notifications are off on this phone.",
        action: { label: "Open settings", onPress: () => Linking.openSettings() },
      };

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
  const hints = {
    undetermined: {
      message: "Notifications are off on this device.",
      action: { label: "Turn on", onPress: () => notifications.ask().then(() => refetch()) },
    },
    late,
    denied,
  };
  return <Banner tone="neutral" icon="bell-off" {...hints[permission]} style={styles.hint} />;
}

const styles = StyleSheet.create({ hint: { marginHorizontal: space.lg, marginVertical: space.sm } });
