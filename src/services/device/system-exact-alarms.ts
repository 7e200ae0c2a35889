import { requireOptionalNativeModule } from 'expo';
import { openSettings } from 'expo-linking';

import type { ExactAlarms } from '../exact-alarms';

/** `modules/alarms` exists only on Android. iOS needs no permission to be on time. */
export const systemExactAlarms: ExactAlarms = requireOptionalNativeModule<ExactAlarms>(
  'ExactAlarms',
) ?? { hasPermission: () => true, openSystemSettings: openSettings };
