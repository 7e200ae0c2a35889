import { useState, type ReactElement } from 'react';
import { YStack } from 'tamagui';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { FilterField } from '@/components/ui/filter-field';
import { ToggleRow } from '@/components/ui/settings-row';
import { Text } from '@/components/ui/text';
import type { Person } from '@/lib/api/generated';
import { matchesFilter } from '@/lib/text-filter';

import { ROW_AVATAR_SIZE } from './person-row';

// Keeps the buttons below the picker within reach in a sheet.
const INITIAL_ROW_COUNT = 5;
// The filter and "Show more" take the space of two rows.
const MAX_UNFILTERED_COUNT = INITIAL_ROW_COUNT + 2;
const ROW_COUNT_INCREMENT = 20;

interface PersonOption extends Person {
  description?: string;
  isDisabled?: boolean;
}

interface PeoplePickerProps {
  people: readonly PersonOption[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

/** One checkbox per person. A long list gets a filter, and selected people always stay in view. */
export function PeoplePicker({ people, selectedIds, onChange }: PeoplePickerProps): ReactElement {
  const [filter, setFilter] = useState('');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // A row stays after it is unchecked, so that the user can check it again.
  const [uncheckedIds, setUncheckedIds] = useState<string[]>([]);
  const hasFilter = people.length > MAX_UNFILTERED_COUNT || filter !== '';
  const matches = people.filter(({ displayName }) => matchesFilter(displayName, filter));
  const listedIds = matches
    .map(({ id }) => id)
    .filter((id, index) => !hasFilter || index < rowCount || uncheckedIds.includes(id));
  const visibleIds = new Set([...listedIds, ...selectedIds]);

  function setChecked(id: string, isChecked: boolean): void {
    if (!isChecked) setUncheckedIds([...uncheckedIds, id]);
    onChange(isChecked ? [...selectedIds, id] : selectedIds.filter((other) => other !== id));
  }

  return (
    <YStack gap="xs">
      {hasFilter && <FilterField value={filter} onChange={setFilter} />}
      <YStack>
        {people
          .filter(({ id }) => visibleIds.has(id))
          .map(({ id, displayName, description, isDisabled }) => (
            <ToggleRow
              key={id}
              role="checkbox"
              leading={<Avatar name={displayName} size={ROW_AVATAR_SIZE} />}
              label={displayName}
              description={description}
              isDisabled={isDisabled}
              isChecked={selectedIds.includes(id)}
              onChange={(isChecked) => setChecked(id, isChecked)}
            />
          ))}
      </YStack>
      {filter !== '' && matches.length === 0 && (
        <Text color="textMuted">Nobody has that name.</Text>
      )}
      {matches.some(({ id }) => !visibleIds.has(id)) && (
        <Button
          label="Show more"
          variant="plain"
          size="small"
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </YStack>
  );
}
