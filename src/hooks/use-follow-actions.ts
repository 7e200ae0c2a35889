import { playConfirmationHaptic } from '@/lib/haptics';
import {
  createFollowMutation,
  getMutationTarget,
  getTargetType,
  type FollowOptions,
  type FollowTarget,
} from '@/lib/offline/mutations';
import { getCurrentFollowOptions } from '@/lib/progress/follow-options';
import { showUndoToast } from '@/lib/toast';

import { useEnqueue } from './use-mutation-queue';
import { useSession } from './use-session';

interface FollowActions {
  followTarget: () => void;
  /** Offers Undo in a toast. */
  unfollowTarget: () => void;
  setOptions: (options: Partial<FollowOptions>) => void;
}

/** The options of `target` are read from the cache if it has none, as in a search result. */
export function useFollowActions(target: FollowTarget & Partial<FollowOptions>): FollowActions {
  const session = useSession();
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
    const isMuted = target.isMuted ?? getCurrentFollowOptions(session, target.id).isMuted;
    enqueue(createFollowMutation(target, false));
    showUndoToast(`Unfollowed ${mutationTarget.title}`, () => {
      followTarget();
      // The server unmutes a follow when it ends.
      if (isMuted) setOptions({ isMuted });
    });
  }

  return { followTarget, unfollowTarget, setOptions };
}
