import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Household } from '@/lib/api/generated';

import { JoinCodeRows } from './join-code-section';
import { ManagedUserForm } from './managed-user-form';

interface AddMemberSheetProps {
  household: Household;
  isOpen: boolean;
  onClose: () => void;
}

export function AddMemberSheet({ household, isOpen, onClose }: AddMemberSheetProps): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      title="Add someone"
      description="Anyone with their own account joins with this code."
      onClose={onClose}
    >
      <YStack>
        <JoinCodeRows household={household} />
      </YStack>
      <YStack gap={2}>
        <Text variant="rowTitle" role="heading">
          No account?
        </Text>
        <Text variant="meta">A profile keeps a child’s progress. Any of you can mark for it.</Text>
      </YStack>
      <ManagedUserForm onSaved={onClose} />
    </Sheet>
  );
}
