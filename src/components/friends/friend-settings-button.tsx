import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ModerationButtons } from '@/components/moderation/moderation-buttons';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { useApiClient } from '@/hooks/use-session';
import { removeFriend, type Friend } from '@/lib/api/generated';

import { FriendSettingsForm } from './friend-settings-form';

interface FriendSettingsButtonProps {
  friend: Friend;
}

export function FriendSettingsButton({ friend }: FriendSettingsButtonProps): ReactElement {
  const navigation = useNavigation();
  const client = useApiClient();
  const [isOpen, setIsOpen] = useState(false);
  const { id, displayName } = friend;

  return (
    <>
      <IconButton
        icon="settings"
        accessibilityLabel="Friend settings"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={`What ${displayName} sees`}
        description="Choose which parts of your list to share."
      >
        <FriendSettingsForm friend={friend} />
        <ModerationButtons
          person={friend}
          removal={{
            title: `Remove ${displayName} as a friend?`,
            description:
              'You will stop seeing each other’s lists, and your recommendations are deleted. It takes a new invite to be friends again.',
            onRemove: () => removeFriend({ client, path: { id }, throwOnError: true }),
          }}
          onDone={() => {
            setIsOpen(false);
            navigation.goBack();
          }}
        />
      </Sheet>
    </>
  );
}
