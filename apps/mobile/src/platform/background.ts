import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK = "partners-refresh";
/** The shortest interval that Android allows. Both systems decide the real one. */
const MINUTES = 15;

/** Must be called while the bundle loads. */
export function defineBackgroundRefresh(refresh: () => Promise<void>): void {
  defineTask(TASK, () =>
    refresh().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  registerTaskAsync(TASK, { minimumInterval: MINUTES }).catch(console.warn);
}
