import { createFollowMutation, getLatestFollows, type FollowTarget } from '@/lib/offline/mutations';
import { getMutations } from '@/lib/offline/queue-store';

import { useCaughtUpOffer } from './use-caught-up-offer';
import { useEnqueue, useQueueState } from './use-mutation-queue';

interface FollowControl {
  isFollowed: boolean;
  setFollowed: (isFollowed: boolean) => void;
}

/** `target` must come from the query cache, which is where an acknowledged follow is written. */
export function useFollow(target: FollowTarget): FollowControl {
  const enqueue = useEnqueue();
  const offerCaughtUp = useCaughtUpOffer(target);
  const isFollowed = useQueueState(
    (state) =>
      getLatestFollows(getMutations(state)).get(target.id)?.isFollowed ?? target.isFollowed,
  );

  function setFollowed(isNowFollowed: boolean): void {
    enqueue(createFollowMutation(target, isNowFollowed));
    // Undo calls the function of the render before the unfollow, in which `isFollowed` is true.
    if (isNowFollowed && !isFollowed) offerCaughtUp();
  }

  return { isFollowed, setFollowed };
}
