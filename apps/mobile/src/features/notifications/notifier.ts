import { AppState } from "react-native";
import { pathOf } from "../../navigation/links";
import type { Target } from "../../navigation/routes";
import { type Alert, notifications } from "../../platform/notifications";
import { cachedCompany, perSession, type Session } from "../../session";

/** iOS keeps 64 scheduled notifications for an app. */
const MAX_REMINDERS = 60;
const REMINDER = "reminder";

interface Notice {
  companyId: string;
  /** The company's name is put before it. */
  title: string;
  body: string;
  target: Target;
}

interface Reminder extends Notice {
  /** In milliseconds, on the server's clock. */
  at: number;
}

const inCompany = (companyId: string) => (id: string) => id.startsWith(`${companyId} `);

class Notifier {
  private viewing?: string;
  private readonly session: Session;
  private reminders?: Reminder[];
  private scheduled?: string;
  /** The system's calls go one at a time, so that a purge cannot be overtaken by an earlier notification. */
  private work: Promise<unknown> = Promise.resolve();

  constructor(session: Session) {
    this.session = session;
  }

  /** Shows nothing for a muted company, for the screen in front, or to another company that is watching the screen. */
  notify(notice: Notice): void {
    const alert = this.alertFor(notice, "activity");
    if (!alert || (AppState.currentState === "active" && alert.path === this.viewing)) return;
    void this.enqueue(() => notifications.show(alert));
  }

  /** Records the address of the screen in front. */
  view(path: string): void {
    this.viewing = path;
    this.dismiss(path);
  }

  /** Replaces all scheduled reminders. */
  setReminders(reminders: Reminder[]): void {
    this.reminders = [...reminders].sort((a, b) => a.at - b.at);
    this.reschedule();
  }

  /** Applies muting and screen sharing to the reminders. */
  reschedule(): void {
    if (!this.reminders) return;
    const now = this.session.socket.now();
    const due = this.reminders
      .flatMap((reminder) => {
        const alert = reminder.at > now && this.alertFor(reminder, REMINDER);
        return alert ? [{ alert, at: reminder.at }] : [];
      })
      .slice(0, MAX_REMINDERS);
    if (JSON.stringify(due) === this.scheduled) return;
    this.scheduled = JSON.stringify(due);
    const skew = Date.now() - now;
    void this.enqueue(async () => {
      await notifications.cancelScheduled(() => true);
      // iOS refuses one whose time has just passed, which must not cost the others.
      await Promise.allSettled(due.map(({ alert, at }) => notifications.show(alert, at + skew)));
    });
  }

  /** Makes the next `reschedule` hand every reminder to the system again. */
  forgetSchedule(): void {
    this.scheduled = undefined;
  }

  /** Takes back what was shown for a place, once it has been read here or elsewhere. */
  dismiss(place: Target | string): void {
    const path = typeof place === "string" ? place : pathOf(place);
    void this.enqueue(() => notifications.dismissShown((id) => id.endsWith(` ${path}`)));
  }

  dismissAllBut(companyId: string): void {
    void this.enqueue(() => notifications.dismissShown((id) => !inCompany(companyId)(id)));
  }

  /** Removes what is shown and scheduled for one company, or for all. */
  clear(companyId?: string): Promise<unknown> {
    const chosen = companyId ? inCompany(companyId) : () => true;
    this.forgetSchedule();
    return this.enqueue(() => Promise.all([notifications.cancelScheduled(chosen), notifications.dismissShown(chosen)]));
  }

  setBadge(count: number): void {
    void this.enqueue(() => notifications.setBadge(count));
  }

  settled(): Promise<unknown> {
    return this.work;
  }

  private alertFor({ companyId, title, body, target }: Notice, kind: string): Alert | undefined {
    const company = cachedCompany(this.session, companyId);
    const { sharingWith } = this.session.state.getState();
    if (!company || company.muted || (sharingWith ?? companyId) !== companyId || this.session.signal.aborted)
      return undefined;
    const path = pathOf(target);
    return { id: `${companyId} ${kind} ${path}`, title: `${company.name}: ${title}`, body, path };
  }

  private enqueue(step: () => Promise<unknown>): Promise<unknown> {
    // A refused permission makes some of these calls fail, which leaves nothing to do.
    this.work = this.work.then(step).catch(() => undefined);
    return this.work;
  }
}

export const notifierOf = perSession((session) => new Notifier(session));
