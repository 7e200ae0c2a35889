import type { ReactElement } from 'react';

import { VisibilityFields } from '@/components/friends/visibility-fields';
import { AnnouncedText } from '@/components/ui/announced-text';
import type { InviteDraft } from './use-invite-draft';

interface InviteVisibilityFieldsProps {
  draft: InviteDraft;
}

export function InviteVisibilityFields({
  draft: { visibility, updateVisibility },
}: InviteVisibilityFieldsProps): ReactElement {
  return (
    <VisibilityFields value={visibility} onChange={updateVisibility}>
      <AnnouncedText variant="meta">
        {visibility.categories.length === 0
          ? 'Nothing picked, so they won’t see your list.'
          : 'You can change this at any time.'}
      </AnnouncedText>
    </VisibilityFields>
  );
}
