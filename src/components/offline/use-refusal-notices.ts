import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { ApiError } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { formatList } from '@/lib/format/text';
import { isFollowAdded } from '@/lib/offline/mutations';
import type { Refusal } from '@/lib/offline/queue-entries';
import { findNextEntry } from '@/lib/offline/queue-store';
import { showErrorToast } from '@/lib/toast';

import { useQueueState } from '@/hooks/use-mutation-queue';
import { useSession } from '@/hooks/use-session';

const MAX_NAME_COUNT = 3;

function formatRefusals(refusals: Refusal[]): string {
  const mutations = refusals.map(({ entry }) => entry.mutation);
  const targetNames = formatList([...new Set(mutations.map(({ title }) => title))], MAX_NAME_COUNT);
  const isFollow = mutations.every(isFollowAdded);
  const reasons = new Set(
    refusals.map(({ code }) => getErrorMessage(new ApiError(code, null, code))),
  );
  return [`Couldn’t ${isFollow ? 'follow' : 'update'} ${targetNames}.`, ...reasons].join(' ');
}

/** Returns the follows that the limit refused, with the options that were queued for them. */
function filterLimitRefusals(refusals: Refusal[]): Refusal[] {
  const targetIds = refusals
    .filter(({ code }) => code === 'follow_limit_reached')
    .map(({ entry }) => entry.mutation.targetId);
  return refusals.filter(({ entry }) => targetIds.includes(entry.mutation.targetId));
}

/** Explains refused mutations with the Paywall or one toast, once the rest of the queue is sent. */
export function useRefusalNotices(): void {
  const { navigate } = useNavigation();
  const { mutationQueue, queryClient } = useSession();
  const hasRefusalsToShow = useQueueState(
    (state) => state.refusals.length > 0 && (state.retryError !== null || !findNextEntry(state)),
  );

  useEffect(() => {
    const refusals = hasRefusalsToShow ? mutationQueue.takeRefusals() : [];
    const limitRefusals = filterLimitRefusals(refusals);
    const otherRefusals = refusals.filter((refusal) => !limitRefusals.includes(refusal));
    if (otherRefusals.length > 0) showErrorToast(formatRefusals(otherRefusals));
    if (limitRefusals.length === 0) return;

    void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.currentUser });
    Keyboard.dismiss();
    navigate('Paywall', { refusedMutations: limitRefusals.map(({ entry }) => entry.mutation) });
  }, [hasRefusalsToShow, mutationQueue, navigate, queryClient]);
}
