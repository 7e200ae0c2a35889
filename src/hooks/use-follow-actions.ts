import { playConfirmationHaptic } from '@/lib/haptics';
import { getTargetType, type FollowOptions, type FollowTarget } from '@/lib/offline/follow-target';
import { createFollowMutation, getMutationTarget } from '@/lib/offline/mutations';

import { useEnqueue, useEnqueueWithUndo } from './use-mutation-queue';

interface FollowActions {
  followTarget: () => void;
  /** Offers Undo in a toast. */
  unfollowTarget: () => void;
  setOptions: (options: Partial<FollowOptions>) => void;
}

export function useFollowActions(target: FollowTarget): FollowActions {
  const enqueue = useEnqueue();
  const enqueueWithUndo = useEnqueueWithUndo();
  const mutationTarget = getMutationTarget(target);

  function setOptions(options: Partial<FollowOptions>): void {
    enqueue({
      kind: 'follow_options',
      ...mutationTarget,
      targetType: getTargetType(target),
      options,
    });
  }

  function followTarget(): void {
    enqueue(createFollowMutation(target, true));
    playConfirmationHaptic();
  }

  function unfollowTarget(): void {
    enqueueWithUndo(createFollowMutation(target, false), `Unfollowed ${mutationTarget.title}`);
  }

  return { followTarget, unfollowTarget, setOptions };
}
