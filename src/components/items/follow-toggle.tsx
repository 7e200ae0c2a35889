import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { useGroupExitConfirmation } from '@/components/viewing-groups/use-group-exit-confirmation';
import { isItem, type FollowTarget } from '@/lib/offline/follow-target';
import { useFollow } from './use-follow';

/** The dates of one tour share a title, so an event is named with its venue. */
function formatTargetName(target: FollowTarget): string {
  if (!isItem(target)) return target.name;
  const { category, title, subtitle } = target;
  return category === 'event' && subtitle ? `${title}, ${subtitle}` : title;
}

interface FollowToggleProps {
  target: FollowTarget;
}

/** The round button of a row that follows or unfollows `target`. */
export function FollowToggle({ target }: FollowToggleProps): ReactElement {
  const { isFollowed, setFollowed } = useFollow(target);
  const { runAfterConfirmation, confirmationSheet } = useGroupExitConfirmation(target.id);

  const toggleFollow = (): void => {
    if (isFollowed) runAfterConfirmation('Unfollow', () => setFollowed(false));
    else setFollowed(true);
  };

  return (
    <>
      <IconButton
        icon={isFollowed ? 'check' : 'plus'}
        variant={isFollowed ? 'secondary' : 'primary'}
        accessibilityLabel={`${isFollowed ? 'Unfollow' : 'Follow'} ${formatTargetName(target)}`}
        onPress={toggleFollow}
      />
      {confirmationSheet}
    </>
  );
}
