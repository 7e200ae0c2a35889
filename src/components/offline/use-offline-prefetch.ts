import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createCopyLoader } from '@/lib/offline/copy-loader';
import { prefetchOfflineData, prefetchShowsOnListChange } from '@/lib/offline/prefetch';

import { useIsOnline } from '@/hooks/use-is-online';
import { useResourceMutations } from '@/hooks/use-mutation-queue';
import { useSession } from '@/hooks/use-session';

/** Refreshes the offline data at launch, on foreground, on reconnect and once follows have synced. */
export function useOfflinePrefetch(): void {
  const session = useSession();
  const isOnline = useIsOnline();
  const hasQueuedFollows = useResourceMutations('myList').length > 0;

  useEffect(() => {
    if (!isOnline || hasQueuedFollows) return undefined;
    const controller = new AbortController();
    const context = { ...session, copyLoader: createCopyLoader(session.client) };

    function startPrefetch(): void {
      if (!focusManager.isFocused()) return;
      prefetchOfflineData(context, controller.signal).catch(
        session.services.errorReporter.reportError,
      );
    }

    startPrefetch();
    const unsubscribeFromFocus = focusManager.subscribe(startPrefetch);
    const unsubscribeFromList = prefetchShowsOnListChange(context, controller.signal);
    return () => {
      controller.abort();
      unsubscribeFromFocus();
      unsubscribeFromList();
    };
  }, [session, isOnline, hasQueuedFollows]);
}
