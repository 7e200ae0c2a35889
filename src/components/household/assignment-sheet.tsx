import { useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';

import { PeoplePicker } from '@/components/people/people-picker';
import { ROW_AVATAR_SIZE } from '@/components/people/person-row';
import { AnnouncedText } from '@/components/ui/announced-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Cover } from '@/components/ui/cover';
import { IconCircle } from '@/components/ui/icon-circle';
import { SettingsRow, ToggleRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSession } from '@/hooks/use-session';
import type { Household } from '@/lib/api/generated';
import { canEditGroup, type Assignment } from '@/lib/household/assignment';
import { getMemberSetKey } from '@/lib/household/queries';

function describeSelection(household: Household, memberIds: string[], userId: string): string {
  if (memberIds.length === 0) return 'Pick at least one person.';
  if (!canEditGroup(household, memberIds, userId))
    return 'You are not in this group, so only its members can take the title out again.';
  if (!memberIds.includes(userId)) return 'You follow it for them, and get its alerts.';
  if (memberIds.length === 1) return 'Marking it as watched changes only your progress.';
  return 'It goes on each list that has room. You see each other’s progress, and one mark counts for all.';
}

interface AssignmentFormProps {
  household: Household;
  /** Its `memberIds` are the initial selection. */
  draft: Assignment;
  onAssign: (assignment: Assignment) => void;
  onClose: () => void;
}

function AssignmentForm({
  household,
  draft,
  onAssign,
  onClose,
}: AssignmentFormProps): ReactElement {
  const navigation = useNavigation();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const [selectedIds, setSelectedIds] = useState(draft.memberIds);
  const { item, previousMemberIds } = draft;
  const isEditable = canEditGroup(household, previousMemberIds, userId);
  const hasChanged = getMemberSetKey(selectedIds) !== getMemberSetKey(previousMemberIds);
  const people = household.members.map((member) => ({
    ...member,
    description: member.id === userId ? 'You' : undefined,
    isDisabled: !isEditable && previousMemberIds.includes(member.id),
  }));

  const setAllSelected = (isSelected: boolean): void =>
    setSelectedIds(people.filter(({ isDisabled }) => isSelected || isDisabled).map(({ id }) => id));

  const closeAndAssign = (fields: Partial<Assignment>): void => {
    onClose();
    onAssign({ ...draft, ...fields });
  };

  return (
    <>
      <SettingsRow
        leading={<Cover url={item.coverUrl} category={item.category} />}
        label={item.title}
        description={item.subtitle ?? undefined}
        onPress={() => {
          onClose();
          navigation.navigate('Item', { itemId: item.id });
        }}
      />
      <YStack>
        {people.length > 2 && (
          <ToggleRow
            role="checkbox"
            leading={<IconCircle icon="users" color="accent" size={ROW_AVATAR_SIZE} />}
            label="Everyone"
            isChecked={people.every(({ id }) => selectedIds.includes(id))}
            onChange={setAllSelected}
          />
        )}
        <PeoplePicker people={people} selectedIds={selectedIds} onChange={setSelectedIds} />
      </YStack>
      {isOnline && (
        <AnnouncedText variant="meta" style={{ minHeight: 36 }}>
          {describeSelection(household, selectedIds, userId)}
        </AnnouncedText>
      )}
      <SheetFooter>
        {!isOnline && <Banner icon="offline" title="Offline" message="Reconnect to change this" />}
        <Button
          label="Save"
          isDisabled={!isOnline || !hasChanged || selectedIds.length === 0}
          onPress={() => closeAndAssign({ memberIds: selectedIds })}
        />
        {!previousMemberIds.includes(userId) && previousMemberIds.length > 0 && (
          <Button
            label="Watch it on my own too"
            variant="secondary"
            isDisabled={!isOnline}
            onPress={() => closeAndAssign({ previousMemberIds: [], memberIds: [userId] })}
          />
        )}
        {isEditable && (
          <Button
            label="Return to Still to Decide"
            variant="secondary"
            isDisabled={!isOnline}
            onPress={() => closeAndAssign({ memberIds: [] })}
          />
        )}
      </SheetFooter>
    </>
  );
}

export function AssignmentSheet({
  isOpen,
  ...formProps
}: AssignmentFormProps & { isOpen: boolean }): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title="Who watches this?">
      <AssignmentForm key={formProps.draft.item.id} {...formProps} />
    </Sheet>
  );
}
