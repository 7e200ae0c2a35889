import { focusManager, onlineManager } from '@tanstack/react-query';

import { ApiError } from '@/lib/api/api-error';
import { redeemReceipt } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import type { Session, SessionPlugin } from '@/lib/session/session';

/** Sends the device's receipt, which completes a purchase that never reached the server. */
export async function synchronizeEntitlement({
  client,
  queryClient,
  services,
}: Session): Promise<void> {
  const receipt = await services.billingGateway.entitlement();
  if (receipt === null) return;
  await redeemReceipt({ client, body: { receipt } });
  await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.currentUser });
  await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.subscription });
}

/** Queues the follows that waited for a purchase, once the account has the paid plan. */
function completePendingPurchase({ mutationQueue, services, userStore }: Session): void {
  const { serverUser, pendingPurchase } = userStore.getState();
  if (!pendingPurchase || serverUser.plan !== 'paid') return;
  userStore.setState({ pendingPurchase: null });
  for (const mutation of pendingPurchase.refusedMutations) {
    mutationQueue.enqueue(mutation).catch(services.errorReporter.reportError);
  }
}

export const billingPlugin: SessionPlugin = {
  start(session) {
    function requestSync(isActive: boolean): void {
      if (!isActive) return;
      synchronizeEntitlement(session).catch((error: unknown) => {
        if (!(error instanceof ApiError)) session.services.errorReporter.reportError(error);
      });
    }

    requestSync(onlineManager.isOnline());
    const stopFunctions = [
      focusManager.subscribe(requestSync),
      onlineManager.subscribe(requestSync),
      session.userStore.subscribe(() => completePendingPurchase(session)),
      session.userStore.subscribe(({ serverUser }, previousState) => {
        if (serverUser.plan !== previousState.serverUser.plan) {
          void session.queryClient.invalidateQueries();
        }
      }),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  },
};
