import { useEffect, useMemo } from 'react';

import { useUpNext, type UpNext } from '@/hooks/queries/use-up-next';
import type { UpNextSelection } from '@/lib/up-next/selection';

/** Loads pages until it has every item that exactly `memberIds` watch, hidden or not. */
export function useMemberSetUpNext(memberIds: string[]): UpNext {
  const selection = useMemo<UpNextSelection>(
    () => ({ activity: 'watch', memberIds, hiddenItems: 'include' }),
    [memberIds],
  );
  const upNext = useUpNext(selection);
  const { hasNextPage, fetchStatus, isError, fetchNextPage } = upNext.query;
  const isPageMissing = hasNextPage && upNext.entries.at(-1)?.section === 'matching';

  useEffect(() => {
    if (isPageMissing && fetchStatus === 'idle' && !isError) void fetchNextPage();
  }, [isPageMissing, fetchStatus, isError, fetchNextPage]);
  return upNext;
}
