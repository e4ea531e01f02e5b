// The parts of a phone's system that the app talks to, kept in memory.
import type { NotificationRequestInput } from "expo-notifications";
import { AppState, type AppStateStatus, Platform } from "react-native";

const fresh = () => ({
  keychain: new Map<string, string>(),
  shown: new Map<string, NotificationRequestInput>(),
  scheduled: new Map<string, NotificationRequestInput>(),
  permission: { granted: false, canAskAgain: true },
  timesAsked: 0,
  badge: 0,
  startLink: null as string | null,
});

export const phone = fresh();
export const resetPhone = () => Object.assign(phone, fresh());

function channel<Event>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event: Event) => listeners.forEach((listener) => listener(event)),
    add(listener: (event: Event) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

const taps = channel();
const links = channel<{ url: string }>();

export const tapNotification = (request: NotificationRequestInput) => taps.emit({ notification: { request } });
export const tapLink = (url: string) => links.emit({ url });

/** Moves the app to the front or the back, for every listener that was ever added. */
export function moveApp(status: AppStateStatus) {
  AppState.currentState = status;
  for (const [type, listener] of jest.mocked(AppState).addEventListener.mock.calls)
    if (type === "change") listener(status);
}

export const secureStore = {
  getItemAsync: async (key: string) => phone.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void phone.keychain.delete(key),
};

export const linking = {
  getLinkingURL: () => phone.startLink,
  clearInitialURL: () => (phone.startLink = null),
  addEventListener: (_type: "url", listener: (event: { url: string }) => void) => links.add(listener),
};

export const notificationCentre = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => phone.permission,
  async requestPermissionsAsync() {
    phone.timesAsked++;
    return (phone.permission = { granted: true, canAskAgain: true });
  },
  async scheduleNotificationAsync(request: NotificationRequestInput & { identifier: string }) {
    (request.trigger && "date" in request.trigger ? phone.scheduled : phone.shown).set(request.identifier, request);
  },
  getAllScheduledNotificationsAsync: async () => [...phone.scheduled.values()],
  cancelScheduledNotificationAsync: async (id: string) => phone.scheduled.delete(id),
  getPresentedNotificationsAsync: async () => [...phone.shown.values()].map((request) => ({ request })),
  dismissNotificationAsync: async (id: string) => phone.shown.delete(id),
  async setBadgeCountAsync(count: number) {
    if (Platform.OS === "android" && count === 0) phone.shown.clear();
    phone.badge = count;
  },
  setNotificationHandler: () => undefined,
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: () => undefined,
  addNotificationResponseReceivedListener: (listener: (response: unknown) => void) => taps.add(listener),
};
