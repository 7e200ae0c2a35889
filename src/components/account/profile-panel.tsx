import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

import { PersonAvatar } from '@/components/people/person-avatar';
import { IconButton } from '@/components/ui/icon-button';
import { Panel } from '@/components/ui/panel';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useCurrentPerson, useCurrentUser } from '@/hooks/queries/use-current-user';
import { useHasLargeText } from '@/hooks/use-layout';

import { DisplayNameForm } from './display-name-form';

export function ProfilePanel(): ReactElement {
  const { displayName, email } = useCurrentUser();
  const currentPerson = useCurrentPerson();
  const hasLargeText = useHasLargeText();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = (): void => setIsEditing(false);

  const labels = (
    <YStack>
      <Text variant={hasLargeText ? 'rowTitle' : 'section'}>{displayName}</Text>
      <Text variant="meta">{email}</Text>
    </YStack>
  );
  return (
    <Panel>
      <XStack alignItems="center" gap="md">
        <PersonAvatar person={currentPerson} size={56} />
        <YStack flex={1}>{!hasLargeText && labels}</YStack>
        <IconButton icon="edit" accessibilityLabel="Edit name" onPress={() => setIsEditing(true)} />
      </XStack>
      {hasLargeText && labels}
      <Sheet
        isOpen={isEditing}
        title="Edit name"
        description="Friends and your household see this name."
        onClose={closeSheet}
      >
        <DisplayNameForm submitLabel="Save" onSaved={closeSheet} />
      </Sheet>
    </Panel>
  );
}
