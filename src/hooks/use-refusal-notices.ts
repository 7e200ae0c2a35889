import { useEffect } from 'react';

import { ApiError } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';
import { formatList } from '@/lib/format/text';
import { findNextEntry, type Refusal } from '@/lib/offline/queue-store';
import { showErrorToast } from '@/lib/toast';

import { useQueueState } from './use-mutation-queue';
import { useSession } from './use-session';

const MAX_TITLE_COUNT = 3;

function formatRefusals(refusals: Refusal[]): string {
  const mutations = refusals.map(({ entry }) => entry.mutation);
  const titles = formatList([...new Set(mutations.map(({ title }) => title))], MAX_TITLE_COUNT);
  const isFollow = mutations.every((mutation) => mutation.kind === 'follow' && mutation.isFollowed);
  const reasons = new Set(
    refusals.map(({ code }) => getErrorMessage(new ApiError(code, null, code))),
  );
  return [`Couldn’t ${isFollow ? 'follow' : 'update'} ${titles}.`, ...reasons].join(' ');
}

/** Explains refused mutations in one toast, once the rest of the queue has been sent. */
export function useRefusalNotices(): void {
  const { mutationQueue } = useSession();
  const hasRefusalsToShow = useQueueState(
    (state) => state.refusals.length > 0 && (state.isRetrying || !findNextEntry(state)),
  );

  useEffect(() => {
    const refusals = hasRefusalsToShow ? mutationQueue.takeRefusals() : [];
    if (refusals.length > 0) showErrorToast(formatRefusals(refusals));
  }, [hasRefusalsToShow, mutationQueue]);
}
