import { playConfirmationHaptic } from '@/lib/haptics';
import { getTargetType, type FollowOptions, type FollowTarget } from '@/lib/offline/follow-target';
import { createFollowMutation, getMutationTarget } from '@/lib/offline/mutations';
import { showUndoToast } from '@/lib/toast';

import { useEnqueue } from './use-mutation-queue';

interface FollowActions {
  followTarget: () => void;
  /** Offers Undo in a toast. */
  unfollowTarget: () => void;
  setOptions: (options: Partial<FollowOptions>) => void;
}

export function useFollowActions(target: FollowTarget): FollowActions {
  const enqueue = useEnqueue();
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
    enqueue(createFollowMutation(target, false));
    showUndoToast(`Unfollowed ${mutationTarget.title}`, () => {
      enqueue({ ...createFollowMutation(target, true), isUndo: true });
      playConfirmationHaptic();
    });
  }

  return { followTarget, unfollowTarget, setOptions };
}
