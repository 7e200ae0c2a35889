import { YStack } from '@tamagui/stacks';
import { Fragment, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { FilterField } from '@/components/ui/filter-field';
import { Text } from '@/components/ui/text';
import type { Person } from '@/lib/api/generated';
import { MAX_HOUSEHOLD_MEMBER_COUNT } from '@/lib/api/generated/constants.gen';
import { matchesFilter } from '@/lib/text-filter';

// Keeps the content below the list within reach in a sheet.
const INITIAL_ROW_COUNT = 5;
// A household is always listed whole.
const MAX_UNFILTERED_COUNT = MAX_HOUSEHOLD_MEMBER_COUNT;
const ROW_COUNT_INCREMENT = 20;

interface PeopleListProps<Row> {
  people: readonly Row[];
  /** These rows are rendered whatever the filter and row count. */
  pinnedIds?: readonly string[];
  renderRow: (person: Row) => ReactElement;
}

/** The rows of a sheet. A long list gets a filter and is rendered in steps. */
export function PeopleList<Row extends Person>({
  people,
  pinnedIds = [],
  renderRow,
}: PeopleListProps<Row>): ReactElement {
  const [filter, setFilter] = useState('');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hasFilter = people.length > MAX_UNFILTERED_COUNT || filter !== '';
  const matches = people.filter(({ displayName }) => matchesFilter(displayName, filter));
  const listedMatches = hasFilter ? matches.slice(0, rowCount) : matches;
  const visibleIds = new Set([...listedMatches.map(({ id }) => id), ...pinnedIds]);

  return (
    <YStack gap="xs">
      {hasFilter && (
        <YStack paddingVertical="xs">
          <FilterField value={filter} onChange={setFilter} />
        </YStack>
      )}
      <YStack>
        {people
          .filter(({ id }) => visibleIds.has(id))
          .map((person) => (
            <Fragment key={person.id}>{renderRow(person)}</Fragment>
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
