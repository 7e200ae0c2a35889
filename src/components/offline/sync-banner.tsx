import type { ReactElement } from 'react';
import { YStack, type YStackProps } from 'tamagui';

import { Banner } from '@/components/ui/banner';
import { useIsOnline } from '@/hooks/use-is-online';
import { useQueueState, useUnsyncedCount } from '@/hooks/use-mutation-queue';
import { isTransientError } from '@/lib/api/api-error';
import { formatCount } from '@/lib/format/text';

import { FailedEntriesBanner } from './failed-entries-banner';

function OfflineBanner(): ReactElement {
  const unsyncedCount = useUnsyncedCount();
  const message =
    unsyncedCount > 0
      ? `${formatCount(unsyncedCount, 'change')} will sync when you are back`
      : 'Showing what was last saved';
  return <Banner icon="offline" title="Offline" message={message} />;
}

interface SyncBannerProps extends Pick<YStackProps, 'marginTop' | 'marginBottom'> {
  /** The error of the screen's query. A phone can be connected and still not reach the server. */
  error?: Error | null;
}

/** Shows the offline state and the changes that failed to sync. Empty, margins included, otherwise. */
export function SyncBanner({ error, ...margins }: SyncBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  const isRetrying = useQueueState((state) => state.isRetrying);
  const failedEntries = useQueueState(({ entries }) =>
    entries.filter((entry) => entry.status === 'failed'),
  );
  const isOffline = !isOnline || isRetrying || isTransientError(error);
  if (!isOffline && failedEntries.length === 0) return null;

  return (
    <YStack gap="sm" {...margins}>
      {isOffline && <OfflineBanner />}
      {failedEntries.length > 0 && <FailedEntriesBanner entries={failedEntries} />}
    </YStack>
  );
}
