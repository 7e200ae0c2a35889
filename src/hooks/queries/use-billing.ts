import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { ApiError, isTransientError } from '@/lib/api/api-error';
import {
  type BillingPeriod,
  getSubscription,
  redeemReceipt,
  type Subscription,
} from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import type { Mutation } from '@/lib/offline/mutations';
import type { PendingPurchase } from '@/lib/session/user-store';
import { setServerUser } from '@/lib/session/user-sync';
import type { BillingPlan } from '@/services/billing-gateway';

import { useServices } from '@/hooks/use-runtime';
import { useApiClient, useSession } from '@/hooks/use-session';

/** Its variable is the plan to buy, or `restore`. Its data is whether the account has the paid plan. */
export type Checkout = UseMutationResult<boolean, Error, BillingPeriod | 'restore'>;

export function useBillingPlans(): UseQueryResult<BillingPlan[]> {
  const { billingGateway } = useServices();
  return useQuery({
    queryKey: QUERY_KEYS.billingPlans,
    queryFn: () => billingGateway.getPlans(),
    networkMode: 'always',
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useSubscription(): UseQueryResult<Subscription> {
  const client = useApiClient();
  return useQuery({
    queryKey: QUERY_KEYS.subscription,
    queryFn: async ({ signal }) => (await getSubscription({ client, signal })).data,
  });
}

export function usePendingPurchase(): PendingPurchase | null {
  return useStore(useSession().userStore, (state) => state.pendingPurchase);
}

/** A receipt stays pending, with `refusedMutations`, until the server has accepted or refused it. */
export function useCheckout(refusedMutations: Mutation[]): Checkout {
  const session = useSession();
  const { client, userStore } = session;
  const { billingGateway } = useServices();
  return useMutation({
    mutationFn: async (request) => {
      const receipt = await (request === 'restore'
        ? billingGateway.restore()
        : billingGateway.purchase(request));
      if (receipt === null) return false;

      userStore.setState({ pendingPurchase: { refusedMutations } });
      const { data: user } = await redeemReceipt({ client, body: { receipt } });
      await setServerUser(session, user);
      return user.plan === 'paid';
    },
    onSettled: (isUnlocked, error) => {
      const isRefused = error instanceof ApiError && !isTransientError(error);
      if (isUnlocked === false || isRefused) userStore.setState({ pendingPurchase: null });
    },
  });
}

/** Calls `listener` when the plan changes from free to paid, with the purchase that was pending. */
export function useUpgradeListener(listener: (purchase: PendingPurchase | null) => void): void {
  const { userStore } = useSession();
  const onUpgrade = useEffectEvent(listener);
  useEffect(
    () =>
      userStore.subscribe(({ serverUser }, previousState) => {
        if (serverUser.plan === 'paid' && previousState.serverUser.plan === 'free') {
          onUpgrade(previousState.pendingPurchase);
        }
      }),
    [userStore],
  );
}
