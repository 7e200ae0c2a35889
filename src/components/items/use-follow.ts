import { getLatestFollows, type FollowTarget } from '@/lib/offline/mutations';
import { getMutations } from '@/lib/offline/queue-store';

import { useCaughtUpOffer } from './use-caught-up-offer';
import { useCreatorLocationOffer } from './use-creator-location-offer';
import { useFollowActions } from '@/hooks/use-follow-actions';
import { useQueueState } from '@/hooks/use-mutation-queue';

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
  const isFollowed = useQueueState(
    (state) =>
      getLatestFollows(getMutations(state)).get(target.id)?.isFollowed ?? target.isFollowed,
  );

  function setFollowed(isNowFollowed: boolean): void {
    if (isNowFollowed) {
      followTarget();
      offerCaughtUp();
      offerLocation();
    } else {
      unfollowTarget();
    }
  }

  return { isFollowed, setFollowed };
}
