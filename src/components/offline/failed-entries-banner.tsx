import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useSession } from '@/hooks/use-session';
import { formatCount, formatList } from '@/lib/format/text';
import type { QueueEntry } from '@/lib/offline/queue-entries';
import { MAX_SERVER_ERROR_COUNT } from '@/lib/offline/replay';

const MAX_NAME_COUNT = 2;

interface FailedEntriesBannerProps {
  entries: QueueEntry[];
}

export function FailedEntriesBanner({ entries }: FailedEntriesBannerProps): ReactElement {
  const { mutationQueue } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const changes = formatCount(entries.length, 'change');
  const targetNames = formatList(
    [...new Set(entries.map(({ mutation }) => mutation.title))],
    MAX_NAME_COUNT,
  );
  const hasRetryFailed = entries.some((entry) => entry.serverErrorCount > MAX_SERVER_ERROR_COUNT);

  return (
    <>
      <Banner
        icon="warning"
        tone="danger"
        title={`${changes} didn’t sync`}
        message={targetNames}
        action={{ label: 'Retry', onPress: mutationQueue.retryFailedEntries }}
      />
      {hasRetryFailed && (
        <Button
          variant="plain"
          size="small"
          label={`Discard ${changes}`}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Discard ${changes}?`}
        description={`What you changed in ${targetNames} will be undone.`}
        confirmLabel="Discard"
        isDestructive
        onConfirm={mutationQueue.discardFailedEntries}
      />
    </>
  );
}
