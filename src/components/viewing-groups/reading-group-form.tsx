import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';

import { PeoplePicker } from '@/components/people/people-picker';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { Text } from '@/components/ui/text';
import { useSendReadingInvitations } from '@/hooks/queries/use-viewing-groups';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { ItemLabel, ViewingGroup } from '@/lib/api/generated';
import { formatNames } from '@/lib/format/viewing-groups';
import { showToast } from '@/lib/toast';

import { LeaveGroupButton } from './leave-group-button';
import { ReaderRows } from './reader-rows';

interface ReadingGroupFormProps {
  item: ItemLabel;
  group: ViewingGroup;
  onDone: () => void;
}

export function ReadingGroupForm({ item, group, onDone }: ReadingGroupFormProps): ReactElement {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { mutate, isPending, error } = useSendReadingInvitations(item.id);
  const isMember = group.members.length > 0;
  const people = group.candidates.filter(
    ({ id, invitationId }) =>
      invitationId === null && !group.members.some((member) => member.id === id),
  );
  const invitees = people.filter(({ id }) => selectedIds.includes(id));

  const sendInvitations = (): void =>
    mutate(
      invitees.map(({ id }) => id),
      {
        onSuccess: () => {
          showToast(`Invited ${formatNames(invitees)}`);
          onDone();
        },
      },
    );

  return (
    <>
      {isMember && <ReaderRows group={group} />}
      {people.length > 0 && (
        <YStack gap="xs">
          <Text variant="rowTitle" role="heading">
            Invite people
          </Text>
          <Text variant="meta">The group sees who is reading and who has finished.</Text>
          <PeoplePicker people={people} selectedIds={selectedIds} onChange={setSelectedIds} />
        </YStack>
      )}
      {(people.length > 0 || isMember) && (
        <SheetFooter>
          <ErrorText message={error && getErrorMessage(error)} />
          {people.length > 0 && (
            <Button
              label="Invite"
              isDisabled={invitees.length === 0}
              isLoading={isPending}
              onPress={sendInvitations}
            />
          )}
          {isMember && <LeaveGroupButton item={item} onLeft={onDone} />}
        </SheetFooter>
      )}
    </>
  );
}
