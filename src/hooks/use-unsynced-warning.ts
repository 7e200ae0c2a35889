import { useStore } from 'zustand';

import { formatCount } from '@/lib/format/text';

import { useUnsyncedCount } from './use-mutation-queue';
import { useSession } from './use-session';

/** Returns the sentence that says what a sign-out would lose, or null if everything is synced. */
export function useUnsyncedWarning(): string | null {
  const preferenceCount = useStore(
    useSession().userStore,
    (state) => Object.keys(state.pendingUpdate ?? {}).length,
  );
  const changeCount = useUnsyncedCount() + preferenceCount;
  if (changeCount === 0) return null;
  return `${formatCount(changeCount, 'change has', 'changes have')} not synced yet and would be lost.`;
}
