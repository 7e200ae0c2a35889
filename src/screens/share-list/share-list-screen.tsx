import { useState, type ReactElement } from 'react';

import { SyncBanner } from '@/components/offline/sync-banner';
import { ActiveShareLink } from '@/components/share-list/active-share-link';
import { NewShareLink } from '@/components/share-list/new-share-link';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { RowGroupSkeleton } from '@/components/ui/row-group-placeholder';
import { ScrollScreen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useRevokeShareLink, useShareLink } from '@/hooks/use-share-link';
import { getErrorMessage } from '@/lib/api/error-messages';
import { showToast } from '@/lib/toast';

export function ShareListScreen(): ReactElement {
  const query = useShareLink();
  const revocation = useRevokeShareLink();
  const [isConfirming, setIsConfirming] = useState(false);
  const shareLink = query.data;

  function closeConfirmation(): void {
    setIsConfirming(false);
    revocation.reset();
  }

  function handleRevoked(): void {
    closeConfirmation();
    showToast('Sharing stopped');
  }

  return (
    <ScrollScreen header={<ScreenHeader title="Share My List" />} onRefresh={query.refetch}>
      {shareLink === undefined ? (
        <QueryPlaceholder
          query={query}
          errorTitle="Couldn’t load your link"
          skeleton={<RowGroupSkeleton rowCount={3} />}
        />
      ) : (
        <SyncBanner error={query.error} marginBottom="sm" />
      )}
      {shareLink === null && <NewShareLink />}
      {shareLink && (
        <ActiveShareLink shareLink={shareLink} onRevoke={() => setIsConfirming(true)} />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={closeConfirmation}
        title="Stop sharing your list?"
        description="The link stops working for everyone, for good. You can make a new one at any time."
        confirmLabel="Turn off the link"
        isDestructive
        isPending={revocation.isPending}
        error={revocation.error ? getErrorMessage(revocation.error) : undefined}
        onConfirm={() => revocation.mutate(undefined, { onSuccess: handleRevoked })}
      />
    </ScrollScreen>
  );
}
