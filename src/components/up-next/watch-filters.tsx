import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { Pill } from '@/components/ui/pill-tabs';
import type { UpNextSelection } from '@/lib/up-next/selection';

const RUNTIME_OPTIONS = [
  { minutes: 30, label: 'Under 30 min' },
  { minutes: 60, label: 'Under 1 hour' },
];

interface WatchFiltersProps {
  selection: UpNextSelection;
  onChange: (fields: Partial<UpNextSelection>) => void;
}

export function WatchFilters({ selection, onChange }: WatchFiltersProps): ReactElement {
  return (
    <XStack role="group" aria-label="Filters" flexWrap="wrap" columnGap="sm">
      {RUNTIME_OPTIONS.map(({ minutes, label }) => {
        const isSelected = selection.maxRuntimeMinutes === minutes;
        return (
          <Pill
            key={minutes}
            role="checkbox"
            label={label}
            isSelected={isSelected}
            onPress={() => onChange({ maxRuntimeMinutes: isSelected ? undefined : minutes })}
          />
        );
      })}
    </XStack>
  );
}
