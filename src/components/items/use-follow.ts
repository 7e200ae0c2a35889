import { useFollowActions } from '@/hooks/use-follow-actions';
import { useTargetMutations } from '@/hooks/use-mutation-queue';
import type { FollowTarget } from '@/lib/offline/follow-target';
import { getFollowState } from '@/lib/offline/item-overlay';

import { useCaughtUpOffer } from './use-caught-up-offer';
import { useCreatorLocationOffer } from './use-creator-location-offer';

interface FollowControl {
  isFollowed: boolean;
  /** A follow plays the haptic and may offer a next step in a toast. An unfollow offers Undo. */
  setFollowed: (isFollowed: boolean) => void;
}

/** `target` must come from the query cache, which is where an acknowledged follow is written. */
export function useFollow(target: FollowTarget): FollowControl {
  const { followTarget, unfollowTarget } = useFollowActions(target);
  const offerCaughtUp = useCaughtUpOffer(target);
  const offerLocation = useCreatorLocationOffer(target);
  const { isFollowed } = getFollowState(target, useTargetMutations(target.id));

  function setFollowed(isNowFollowed: boolean): void {
    if (!isNowFollowed) {
      unfollowTarget();
    } else if (followTarget()) {
      offerCaughtUp();
      offerLocation();
    }
  }

  return { isFollowed, setFollowed };
}
