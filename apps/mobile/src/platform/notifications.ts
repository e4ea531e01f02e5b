import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { callSupport } from "./call/call-support";

export interface Alert {
  /** Showing or scheduling an id again replaces the earlier one. */
  id: string;
  title: string;
  body: string;
  /** Where a tap leads. */
  path: string;
}

/** `late` is granted, but Android may hold reminders back for up to an hour. */
export type Permission = "granted" | "late" | "denied" | "undetermined";

const CHANNEL = "activity";

function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): Permission {
  if (!granted) return canAskAgain ? "undetermined" : "denied";
  return Platform.OS === "android" && !callSupport().remindsOnTime() ? "late" : "granted";
}

/** Android shows its permission prompt only once a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: "Messages, topics and meetings",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notifications = {
  permission: async (): Promise<Permission> => permissionOf(await Notifications.getPermissionsAsync()),

  async ask(): Promise<Permission> {
    await ensureChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  /** Shows it now, or at a time on the device's clock. */
  async show({ id, title, body, path }: Alert, at?: number): Promise<void> {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { path } },
      trigger: at
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL }
        : { channelId: CHANNEL },
    });
  },

  async cancelScheduled(chosen: (id: string) => boolean): Promise<void> {
    const ids = (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
    await Promise.all(ids.filter(chosen).map((id) => Notifications.cancelScheduledNotificationAsync(id)));
  },

  async dismissShown(chosen: (id: string) => boolean): Promise<void> {
    const ids = (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier);
    await Promise.all(ids.filter(chosen).map((id) => Notifications.dismissNotificationAsync(id)));
  },

  /** Android's launchers count notifications by themselves, and there a badge of 0 would dismiss them all. */
  async setBadge(count: number): Promise<void> {
    if (Platform.OS === "ios") await Notifications.setBadgeCountAsync(count);
  },

  /** Also reports the tap that started the app. */
  onTap(open: (path: string) => void): () => void {
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
    });
    const respond = (response: Notifications.NotificationResponse | null): void => {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== "string") return;
      Notifications.clearLastNotificationResponse();
      open(path);
    };
    respond(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(respond);
    return () => subscription.remove();
  },
};
