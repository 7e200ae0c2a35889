import { type ReactElement, useState } from 'react';

import { SettingsRow } from '@/components/ui/settings-row';
import { useCurrentUser, useUpdatePreferences } from '@/hooks/queries/use-current-user';
import { useDateContext } from '@/hooks/use-clock';
import { formatHour } from '@/lib/format/dates';
import { formatTimeZone } from '@/lib/format/time-zones';

import { HourSheet } from './hour-sheet';

export function AlertTimeRow(): ReactElement {
  const user = useCurrentUser();
  const updatePreferences = useUpdatePreferences();
  const dateContext = useDateContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const timeZoneLabel = formatTimeZone(user.timeZone);

  return (
    <>
      <SettingsRow
        label="Alert time"
        description={timeZoneLabel}
        value={formatHour(user.alertHour, dateContext)}
        onPress={() => setIsSheetOpen(true)}
      />
      <HourSheet
        isOpen={isSheetOpen}
        title="Alert time"
        description={`${timeZoneLabel}. It follows your phone when you travel.`}
        value={user.alertHour}
        onChange={(alertHour) => updatePreferences({ alertHour })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
