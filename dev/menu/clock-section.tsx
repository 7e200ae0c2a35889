import { useMutation } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';
import type { ReactElement } from 'react';

import { SettingsRow } from '@/components/ui/settings-row';
import { useNow } from '@/hooks/use-clock';

import { DevSection, type DevSectionProps } from './dev-section';

export function ClockSection({ controls }: DevSectionProps): ReactElement {
  const now = useNow();
  const setClock = useMutation({ mutationFn: (date: Date) => controls.setNow(date.getTime()) });
  const datesByLabel = {
    'Forward an hour': addHours(now, 1),
    'Tomorrow at 08:00': startOfHour(setHours(addDays(now, 1), 8)),
    'Forward a week': addWeeks(now, 1),
  };

  return (
    <DevSection
      title="Clock"
      description={`${format(now, 'EEEE d MMMM yyyy, HH:mm')}, in the app and on the server`}
      action={{ label: 'Reset', onPress: () => setClock.mutate(new Date()) }}
      error={setClock.error}
    >
      {Object.entries(datesByLabel).map(([label, date]) => (
        <SettingsRow
          key={label}
          icon="clock"
          label={label}
          trailing={null}
          isDisabled={setClock.isPending}
          onPress={() => setClock.mutate(date)}
        />
      ))}
    </DevSection>
  );
}
