import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { IconCircle } from '@/components/ui/icon-circle';
import { MetaLine } from '@/components/ui/meta-line';
import { RowCard } from '@/components/ui/row-card';
import { useToday } from '@/hooks/use-clock';
import type { PendingInvite } from '@/lib/api/generated';
import { formatInviteExpiry, formatSharedCategories } from '@/lib/format/friends';

interface PendingInviteRowProps {
  invite: PendingInvite;
  onCancel: () => void;
}

export function PendingInviteRow({ invite, onCancel }: PendingInviteRowProps): ReactElement {
  const today = useToday();
  const { email, categories, expiresAt } = invite;

  return (
    <RowCard
      title={email ?? 'Invite link'}
      leading={<IconCircle icon={email ? 'email' : 'link'} size={45} />}
      hasWideControl
      control={
        <Button
          label="Withdraw"
          variant="secondary"
          size="small"
          accessibilityLabel={email ? `Withdraw invite to ${email}` : 'Withdraw invite link'}
          onPress={onCancel}
        />
      }
    >
      <MetaLine text={`Will see ${formatSharedCategories(categories)}`} />
      <MetaLine text={formatInviteExpiry(expiresAt, today)} />
    </RowCard>
  );
}
