import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import type { Checkout } from '@/hooks/queries/use-billing';
import { useIsOnline } from '@/hooks/use-is-online';
import { ApiError } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';

interface CheckoutNoticeProps {
  checkout: Checkout;
  hasUnconfirmedReceipt: boolean;
}

/** Explains why the latest purchase or restore has not unlocked the paid plan. */
export function CheckoutNotice({
  checkout,
  hasUnconfirmedReceipt,
}: CheckoutNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  const { error, data: isUnlocked } = checkout;
  const isRestore = checkout.variables === 'restore';

  if (hasUnconfirmedReceipt) {
    return (
      <Banner
        icon="clock"
        title="Purchase not confirmed yet"
        message="Plus starts as soon as Morrow can check it. You won’t pay twice."
      />
    );
  }
  if (!isOnline) return <Banner icon="offline" title="Offline" message="Reconnect to get Plus." />;
  if (error) {
    return (
      <Banner
        icon="warning"
        tone="danger"
        title={isRestore ? 'Couldn’t restore' : 'Purchase failed'}
        message={
          error instanceof ApiError
            ? getErrorMessage(error)
            : 'Check your store account and try again.'
        }
      />
    );
  }
  if (isUnlocked !== false) return null;
  return isRestore ? (
    <Banner
      icon="info"
      title="Nothing to restore"
      message="This store account has no active subscription."
    />
  ) : (
    <Banner icon="info" title="Purchase cancelled" message="You were not charged." />
  );
}
