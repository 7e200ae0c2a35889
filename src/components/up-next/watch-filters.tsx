import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Pill } from '@/components/ui/pill-tabs';
import { useCurrentUser } from '@/hooks/queries/use-current-user';
import { SPACE } from '@/lib/theme/metrics';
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
  const { isHouseholdMember } = useCurrentUser();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Filters"
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -SPACE.lg }}
      contentContainerStyle={{ gap: SPACE.sm, paddingHorizontal: SPACE.lg }}
    >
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
      <Pill
        role="checkbox"
        label={isHouseholdMember ? 'Our services' : 'My services'}
        isSelected={selection.services !== undefined}
        onPress={() => onChange({ services: selection.services ? undefined : 'household' })}
      />
    </ScrollView>
  );
}
