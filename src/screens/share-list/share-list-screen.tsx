import { useState, type ReactElement } from 'react';

import { SyncBanner } from '@/components/offline/sync-banner';
import { ActiveShareLink } from '@/components/share-list/active-share-link';
import { NewShareLink } from '@/components/share-list/new-share-link';
import { ConfirmMutationSheet } from '@/components/ui/confirm-mutation-sheet';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { RowGroupSkeleton } from '@/components/ui/row-group-placeholder';
import { ScrollScreen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useRevokeShareLink, useShareLink } from '@/hooks/queries/use-share-link';

export function ShareListScreen(): ReactElement {
  const query = useShareLink();
  const revocation = useRevokeShareLink();
  const [isConfirming, setIsConfirming] = useState(false);
  const shareLink = query.data;

  return (
    <>
      {/* The key scrolls to the top when the link is created or revoked. */}
      <ScrollScreen
        key={shareLink?.url}
        header={<ScreenHeader title="Share My List" />}
        onRefresh={query.refetch}
      >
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
      </ScrollScreen>
      <ConfirmMutationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Stop sharing your list?"
        description="The link stops working for everyone, for good. You can make a new one at any time."
        confirmLabel="Turn off the link"
        isDestructive
        mutation={revocation}
      />
    </>
  );
}
