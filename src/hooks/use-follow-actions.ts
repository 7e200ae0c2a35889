import { playConfirmationHaptic } from '@/lib/haptics';
import { getTargetType, type FollowOptions, type FollowTarget } from '@/lib/offline/follow-target';
import { createFollowMutation, getMutationTarget } from '@/lib/offline/mutations';

import { useEnqueue, useEnqueueWithUndo } from './use-mutation-queue';

interface FollowActions {
  /** Returns false if the queue is full. */
  followTarget: () => boolean;
  /** Offers Undo in a toast. */
  unfollowTarget: () => void;
  /** Offers Undo in a toast. */
  setOptions: (options: Partial<FollowOptions>) => void;
}

function describeOptions({ isMuted, isPrivate }: Partial<FollowOptions>, title: string): string {
  if (isPrivate !== undefined) return `${title} is ${isPrivate ? 'now' : 'no longer'} private`;
  return `Alerts ${isMuted ? 'muted' : 'updated'} for ${title}`;
}

export function useFollowActions(target: FollowTarget): FollowActions {
  const enqueue = useEnqueue();
  const enqueueWithUndo = useEnqueueWithUndo();
  const mutationTarget = getMutationTarget(target);

  function setOptions(options: Partial<FollowOptions>): void {
    enqueueWithUndo(
      { kind: 'follow_options', ...mutationTarget, targetType: getTargetType(target), options },
      describeOptions(options, mutationTarget.title),
    );
  }

  function followTarget(): boolean {
    const isQueued = enqueue(createFollowMutation(target, true));
    if (isQueued) playConfirmationHaptic();
    return isQueued;
  }

  function unfollowTarget(): void {
    enqueueWithUndo(createFollowMutation(target, false), `Unfollowed ${mutationTarget.title}`);
  }

  return { followTarget, unfollowTarget, setOptions };
}
