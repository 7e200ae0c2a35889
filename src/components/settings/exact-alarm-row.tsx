import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactElement } from 'react';

import { SettingsRow } from '@/components/ui/settings-row';
import { useServices } from '@/hooks/use-runtime';

/** Shown only while the permission is missing, which is the default from Android 14. */
export function ExactAlarmRow(): ReactElement | null {
  const { exactAlarms, errorReporter } = useServices();
  const hasPermission = useSyncExternalStore(focusManager.subscribe, () =>
    exactAlarms.hasPermission(),
  );
  if (hasPermission) return null;

  return (
    <SettingsRow
      label="Get alerts on time"
      description="Allow “Alarms & reminders”, or alerts can be up to an hour late"
      onPress={() => exactAlarms.openSystemSettings().catch(errorReporter.reportError)}
    />
  );
}
