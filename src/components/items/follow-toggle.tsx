import type { ReactElement } from 'react';

import { useGroupExitConfirmation } from '@/components/viewing-groups/use-group-exit-confirmation';
import { useFollow } from '@/hooks/use-follow';
import { playConfirmationHaptic } from '@/lib/haptics';
import { isItem, type FollowTarget } from '@/lib/offline/mutations';
import { showUndoToast } from '@/lib/toast';

import { FollowButton } from './follow-button';

interface FollowToggleProps {
  target: FollowTarget;
}

/** A `FollowButton` that follows or unfollows `target` through the mutation queue. */
export function FollowToggle({ target }: FollowToggleProps): ReactElement {
  const { isFollowed, setFollowed } = useFollow(target);
  const { runAfterConfirmation, confirmationSheet } = useGroupExitConfirmation(target.id);
  const name = isItem(target) ? target.title : target.name;

  const toggleFollow = (): void => {
    setFollowed(!isFollowed);
    if (isFollowed) showUndoToast(`Unfollowed ${name}`, () => setFollowed(true));
    else playConfirmationHaptic();
  };

  return (
    <>
      <FollowButton
        name={name}
        isFollowed={isFollowed}
        onPress={isFollowed ? () => runAfterConfirmation('Unfollow', toggleFollow) : toggleFollow}
      />
      {confirmationSheet}
    </>
  );
}
