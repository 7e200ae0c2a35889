import { useState, type ReactElement } from 'react';

import { ToggleRow } from '@/components/ui/settings-row';
import type { Person } from '@/lib/api/generated';

import { PeopleList } from './people-list';
import { PersonAvatar } from './person-avatar';
import { ROW_AVATAR_SIZE } from './person-row';

interface PersonOption extends Person {
  description?: string;
  isDisabled?: boolean;
}

interface PeoplePickerProps {
  people: readonly PersonOption[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

/** One checkbox per person. Selected people always stay in view. */
export function PeoplePicker({ people, selectedIds, onChange }: PeoplePickerProps): ReactElement {
  // A row stays after it is unchecked, so that the user can check it again.
  const [uncheckedIds, setUncheckedIds] = useState<string[]>([]);

  function setChecked(id: string, isChecked: boolean): void {
    if (!isChecked) setUncheckedIds([...uncheckedIds, id]);
    onChange(isChecked ? [...selectedIds, id] : selectedIds.filter((other) => other !== id));
  }

  return (
    <PeopleList
      people={people}
      pinnedIds={[...selectedIds, ...uncheckedIds]}
      renderRow={({ id, displayName, description, isDisabled }) => (
        <ToggleRow
          role="checkbox"
          leading={<PersonAvatar person={{ id, displayName }} size={ROW_AVATAR_SIZE} />}
          label={displayName}
          description={description}
          isDisabled={isDisabled}
          isChecked={selectedIds.includes(id)}
          onChange={(isChecked) => setChecked(id, isChecked)}
        />
      )}
    />
  );
}
