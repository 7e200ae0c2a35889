import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '../background-task';
import type { ErrorReporter } from '../error-reporter';

const TASK_NAME = 'background-sync';
const MIN_INTERVAL_MINUTES = 60;

export function createSystemBackgroundTask({ reportError }: ErrorReporter): BackgroundTask {
  return {
    subscribe(listener) {
      defineTask(TASK_NAME, async () => {
        await listener();
        return BackgroundTaskResult.Success;
      });
      registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch(reportError);
      return () => void unregisterTaskAsync(TASK_NAME).catch(reportError);
    },
  };
}
