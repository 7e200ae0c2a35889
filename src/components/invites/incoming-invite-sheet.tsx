import { useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { FriendSettingsForm } from '@/components/friends/friend-settings-form';
import { ModerationSheet } from '@/components/moderation/moderation-sheet';
import { Button } from '@/components/ui/button';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { Spinner } from '@/components/ui/spinner';
import { useFriend } from '@/hooks/queries/use-friends';
import { useIncomingInvite } from './use-incoming-invite';
import { useRuntime } from '@/hooks/use-runtime';
import { ApiError, isTransientError, type ApiErrorCode } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { Person } from '@/lib/api/generated';
import { formatSharedCategories, formatShortName } from '@/lib/format/friends';
import type { InviteLink } from '@/lib/runtime/link-inbox';

type SheetText = Pick<SheetProps, 'title' | 'description'>;

const REFUSAL_TEXTS: Partial<Record<ApiErrorCode, SheetText>> = {
  invite_invalid: {
    title: 'Invite no longer valid',
    description: 'It has expired or was already used. Ask your friend for a new one.',
  },
  self_invite: {
    title: 'This is your own invite',
    description: 'It still works. Send it to a friend.',
  },
  already_friends: {
    title: 'You are already friends',
    description: 'You’ll find their list in Friends.',
  },
};

function getFailureText(error: Error): SheetText {
  const refusalText = error instanceof ApiError ? REFUSAL_TEXTS[error.code] : undefined;
  return refusalText ?? { title: 'Couldn’t open the invite', description: getErrorMessage(error) };
}

interface NewFriendSettingsProps {
  friendId: string;
}

function NewFriendSettings({ friendId }: NewFriendSettingsProps): ReactElement | null {
  const { friend } = useFriend(friendId);
  return friend ? <FriendSettingsForm friend={friend} /> : null;
}

interface InviterModerationButtonProps {
  inviter: Person;
  onBlocked: () => void;
}

function InviterModerationButton({
  inviter,
  onBlocked,
}: InviterModerationButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Block or report"
        variant="plain"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      <ModerationSheet
        person={inviter}
        description="Someone you block can’t invite you again."
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onDone={onBlocked}
      />
    </>
  );
}

interface InviteStepsProps {
  link: InviteLink;
}

function InviteSteps({ link }: InviteStepsProps): ReactElement {
  const navigation = useNavigation();
  const { preview, friend, error, isAccepting, acceptInvite, retryRequest, dismissInvite } =
    useIncomingInvite(link);
  const [isOpen, setIsOpen] = useState(true);

  function closeSheet(): void {
    setIsOpen(false);
    dismissInvite();
  }

  const sheetProps = { isOpen, onClose: closeSheet };

  if (friend) {
    const openFriendList = (): void => {
      closeSheet();
      navigation.navigate('FriendList', { friendId: friend.id });
    };
    return (
      <Sheet
        {...sheetProps}
        title={`You and ${formatShortName(friend)} are friends`}
        description={`Choose what ${formatShortName(friend)} sees. Your list stays private until you do.`}
      >
        <NewFriendSettings friendId={friend.id} />
        <Button label="Done" onPress={openFriendList} />
      </Sheet>
    );
  }

  if (error) {
    return (
      <Sheet {...sheetProps} {...getFailureText(error)}>
        <YStack gap="sm">
          {isTransientError(error) && <Button label="Try again" onPress={retryRequest} />}
          <Button
            label={isTransientError(error) ? 'Not now' : 'OK'}
            variant="secondary"
            onPress={closeSheet}
          />
        </YStack>
      </Sheet>
    );
  }

  if (preview) {
    const { inviter, categories } = preview;
    return (
      <Sheet
        {...sheetProps}
        title={`${inviter.displayName} wants to be friends`}
        description={`${formatShortName(inviter)} shares ${formatSharedCategories(categories)}. They see nothing of your list until you choose.`}
      >
        <YStack gap="sm">
          <Button
            label="Accept invite"
            icon="userPlus"
            isLoading={isAccepting}
            onPress={acceptInvite}
          />
          <Button label="Not now" variant="secondary" onPress={closeSheet} />
          <InviterModerationButton inviter={inviter} onBlocked={closeSheet} />
        </YStack>
      </Sheet>
    );
  }

  return (
    <Sheet {...sheetProps} title="Opening your invite">
      <YStack paddingVertical="xxl">
        <Spinner accessibilityLabel="Loading" />
      </YStack>
    </Sheet>
  );
}

/** Takes the invite in the link inbox from confirmation to the choice of what the new friend sees. */
export function IncomingInviteSheet(): ReactElement | null {
  const inviteLink = useStore(useRuntime().linkInbox.store, (state) => state.inviteLink);
  // The sheet outlives the inbox entry, which is cleared as soon as the invite is redeemed.
  const [lastLink, setLastLink] = useState(inviteLink);
  if (inviteLink && inviteLink !== lastLink) setLastLink(inviteLink);

  return lastLink && <InviteSteps key={lastLink.receivedAt} link={lastLink} />;
}
