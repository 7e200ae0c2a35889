import type { AppServices } from '../app-services';
import type { ErrorReporter } from '../error-reporter';
import type { KeyValueStorage } from '../key-value-storage';
import { LocalPushGateway } from './local-push-gateway';
import { createSystemBackgroundTask } from './system-background-task';
import { systemExactAlarms } from './system-exact-alarms';

export function createNotificationServices(
  storage: KeyValueStorage,
  errorReporter: ErrorReporter,
): Pick<AppServices, 'backgroundTask' | 'exactAlarms' | 'pushGateway'> {
  return {
    backgroundTask: createSystemBackgroundTask(errorReporter),
    exactAlarms: systemExactAlarms,
    pushGateway: new LocalPushGateway(storage, errorReporter),
  };
}
