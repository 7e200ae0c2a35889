import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/panel';
import { SettingsRow } from '@/components/ui/settings-row';
import { useSubscription } from '@/hooks/queries/use-billing';
import { useDateContext } from '@/hooks/use-clock';
import { formatSubscription } from '@/lib/format/subscription';

export function SubscriptionPanel(): ReactElement {
  const { data: subscription } = useSubscription();
  const dateContext = useDateContext();
  const storeNotice = subscription?.purchase
    ? 'Change or cancel it in your phone’s store account. '
    : '';

  return (
    <RowGroup>
      <SettingsRow
        icon="checkCircle"
        label={(subscription && formatSubscription(subscription, dateContext)) ?? 'Active'}
        description={`${storeNotice}If Plus ends, you keep your follows.`}
      />
    </RowGroup>
  );
}
