import { createFollowMutation, getLatestFollows, type FollowTarget } from '@/lib/offline/mutations';
import { getMutations } from '@/lib/offline/queue-store';

import { useEnqueue, useQueueState } from './use-mutation-queue';

interface FollowControl {
  isFollowed: boolean;
  setFollowed: (isFollowed: boolean) => void;
}

/** `target` must come from the query cache, which is where an acknowledged follow is written. */
export function useFollow(target: FollowTarget): FollowControl {
  const enqueue = useEnqueue();
  const isFollowed = useQueueState(
    (state) =>
      getLatestFollows(getMutations(state)).get(target.id)?.isFollowed ?? target.isFollowed,
  );
  return { isFollowed, setFollowed: (value) => enqueue(createFollowMutation(target, value)) };
}
