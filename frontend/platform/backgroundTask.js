import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { reportError } from "./crashReports";

const TASK = "sync-notices";
const INTERVAL_MINUTES = 15;

/** Has the system run `job` now and then, when it sees fit. Call it as the bundle loads. */
export function runInBackground(job) {
  defineTask(TASK, () =>
    job().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(
    reportError,
  );
}
