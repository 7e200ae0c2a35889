import { useState, type ReactElement } from 'react';
import { YStack } from 'tamagui';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { FilterField } from '@/components/ui/filter-field';
import { ToggleRow } from '@/components/ui/settings-row';
import { Text } from '@/components/ui/text';
import type { Person } from '@/lib/api/generated';
import { matchesFilter } from '@/lib/text-filter';

// Keeps the buttons below the picker within reach in a sheet.
const INITIAL_ROW_COUNT = 5;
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
  const matches = people.filter(({ displayName }) => matchesFilter(displayName, filter));
  const visibleIds = new Set([...matches.slice(0, rowCount).map(({ id }) => id), ...selectedIds]);

  return (
    <YStack gap="xs">
      {people.length > INITIAL_ROW_COUNT && <FilterField value={filter} onChange={setFilter} />}
      <YStack>
        {people
          .filter(({ id }) => visibleIds.has(id))
          .map(({ id, displayName, description, isDisabled }) => (
            <ToggleRow
              key={id}
              role="checkbox"
              leading={<Avatar name={displayName} size={36} />}
              label={displayName}
              description={description}
              isDisabled={isDisabled}
              isChecked={selectedIds.includes(id)}
              onChange={(isChecked) =>
                onChange(
                  isChecked ? [...selectedIds, id] : selectedIds.filter((other) => other !== id),
                )
              }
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
