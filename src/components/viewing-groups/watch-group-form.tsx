import { useState, type ReactElement } from 'react';

import { PeoplePicker } from '@/components/people/people-picker';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { Text } from '@/components/ui/text';
import { useSession } from '@/hooks/use-session';
import { useSetWatchGroup } from '@/hooks/queries/use-viewing-groups';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { ItemLabel, ViewingGroup } from '@/lib/api/generated';
import {
  applySelectionChanges,
  getSelectionChanges,
  type SelectionChanges,
} from '@/lib/collections';
import { formatNames, formatRefusedMembers } from '@/lib/format/viewing-groups';
import { playConfirmationHaptic } from '@/lib/haptics';
import { getMemberSetKey } from '@/lib/household/queries';
import { showToast } from '@/lib/toast';

import { IneligibleFriends } from './ineligible-friends';
import { LeaveGroupButton } from './leave-group-button';

interface WatchGroupFormProps {
  item: ItemLabel;
  group: ViewingGroup;
  onDone: () => void;
}

export function WatchGroupForm({ item, group, onDone }: WatchGroupFormProps): ReactElement {
  const { userId } = useSession();
  const memberIds = group.members.map(({ id }) => id);
  const coViewerIds = memberIds.filter((id) => id !== userId);
  // Only the user's own changes are state, so that a refetched group shows its new members.
  const [changes, setChanges] = useState<SelectionChanges<string>>({});
  const selectedIds = applySelectionChanges(coViewerIds, changes);
  const { mutate, reset, isPending, error } = useSetWatchGroup(item.id, memberIds);
  const people = group.candidates.filter(
    ({ id, isEligible }) => isEligible || coViewerIds.includes(id),
  );
  const selectedPeople = people.filter(({ id }) => selectedIds.includes(id));

  const refusalMessage = formatRefusedMembers(
    selectedPeople.filter(({ id }) => !coViewerIds.includes(id)),
  );

  const changeSelection = (ids: string[]): void => {
    if (error) reset();
    setChanges(getSelectionChanges(coViewerIds, ids));
  };

  const saveGroup = (): void =>
    mutate([userId, ...selectedPeople.map(({ id }) => id)], {
      onSuccess: () => {
        playConfirmationHaptic();
        showToast(
          selectedPeople.length > 0
            ? `Watching with ${formatNames(selectedPeople)}`
            : 'Watching on your own',
        );
        onDone();
      },
    });

  return (
    <>
      {people.length > 0 && (
        <>
          <PeoplePicker
            people={people.map((person) => ({
              ...person,
              description: person.isHouseholdMember ? 'Household' : 'Friend',
              isDisabled: isPending,
            }))}
            selectedIds={selectedIds}
            onChange={changeSelection}
          />
          {selectedPeople.length > 1 &&
            selectedPeople.some((person) => !person.isHouseholdMember) && (
              <Text variant="meta">Friends need Watch Together on with everyone in the group.</Text>
            )}
          {coViewerIds.length > 1 && !coViewerIds.some((id) => selectedIds.includes(id)) && (
            <Text variant="meta">You leave this group, and it goes on without you.</Text>
          )}
          <SheetFooter>
            <ErrorText
              message={
                error && getErrorMessage(error, { together_consent_required: refusalMessage })
              }
            />
            <Button
              label="Save"
              isDisabled={getMemberSetKey(selectedIds) === getMemberSetKey(coViewerIds)}
              isLoading={isPending}
              onPress={saveGroup}
            />
            {coViewerIds.length > 0 && <LeaveGroupButton item={item} onLeft={onDone} />}
          </SheetFooter>
        </>
      )}
      <IneligibleFriends
        friends={group.candidates.filter((candidate) => !people.includes(candidate))}
      />
    </>
  );
}
