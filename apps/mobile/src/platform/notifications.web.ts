import type * as native from "./notifications";

const LONGEST_TIMER_MS = 2 ** 31 - 1;
const TAP = "partners:notification-tap";

// These stand in for the system's own tray and schedule, and last as long as the page.
const shown = new Map<string, Notification>();
const scheduled = new Map<string, ReturnType<typeof setTimeout>>();

function permission(): native.Permission {
  if (!("Notification" in window)) return "denied";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

function present({ id, title, body, path }: native.Alert): void {
  if (permission() !== "granted") return;
  shown.get(id)?.close();
  const notification = new Notification(title, { body, tag: id, icon: "/app/icon.png" });
  notification.addEventListener("click", () => {
    focus();
    notification.close();
    dispatchEvent(new CustomEvent(TAP, { detail: path }));
  });
  shown.set(id, notification);
}

function removeFrom<Entry>(
  entries: Map<string, Entry>,
  chosen: (id: string) => boolean,
  end: (entry: Entry) => void,
): void {
  for (const [id, entry] of entries) if (chosen(id) && entries.delete(id)) end(entry);
}

export const notifications: typeof native.notifications = {
  permission: async () => permission(),

  async ask() {
    if (permission() === "undetermined") await Notification.requestPermission();
    return permission();
  },

  async show(alert, at) {
    if (!at) return present(alert);
    clearTimeout(scheduled.get(alert.id));
    if (at - Date.now() < LONGEST_TIMER_MS) scheduled.set(alert.id, setTimeout(present, at - Date.now(), alert));
  },

  cancelScheduled: async (chosen) => removeFrom(scheduled, chosen, (timer) => clearTimeout(timer)),

  dismissShown: async (chosen) => removeFrom(shown, chosen, (notification) => notification.close()),

  async setBadge(count) {
    if ("setAppBadge" in navigator) await navigator.setAppBadge(count);
  },

  onTap(open) {
    const listening = new AbortController();
    addEventListener(TAP, (event) => event instanceof CustomEvent && open(String(event.detail)), listening);
    return () => listening.abort();
  },
};
