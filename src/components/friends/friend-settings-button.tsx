import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ModerationButtons } from '@/components/moderation/moderation-buttons';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { removeFriend, type Friend } from '@/lib/api/generated';
import { formatShortName } from '@/lib/format/friends';

import { FriendSettingsForm } from './friend-settings-form';

interface FriendSettingsButtonProps {
  friend: Friend;
}

export function FriendSettingsButton({ friend }: FriendSettingsButtonProps): ReactElement {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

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
        title={`What ${formatShortName(friend)} sees`}
        description="Choose which parts of your list to share."
      >
        <FriendSettingsForm friend={friend} />
        <ModerationButtons
          person={friend}
          removal={{
            title: `Remove ${friend.displayName} as a friend?`,
            description:
              'You stop seeing each other’s lists and your recommendations are deleted. What you watch or read together ends, unless you share a household. It takes a new invite to be friends again.',
            sendRequest: removeFriend,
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
