import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

import { LegalLinks } from '@/components/sign-in/legal-links';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useBillingPlans, useCheckout, usePendingPurchase } from '@/hooks/queries/use-billing';
import { useIsOnline } from '@/hooks/use-is-online';
import type { BillingPeriod } from '@/lib/api/generated';
import { PERIOD_LABELS } from '@/lib/format/subscription';
import type { Mutation } from '@/lib/offline/mutations';
import { SIZE } from '@/lib/theme/metrics';

import { BillingUnavailableNotice } from './billing-unavailable-notice';
import { CheckoutNotice } from './checkout-notice';
import { PLAN_OPTION_HEIGHT, PlanOption } from './plan-option';

const PERIOD_UNITS: Record<BillingPeriod, string> = { monthly: 'month', annual: 'year' };

function CheckoutSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <YStack gap="sm">
        <Skeleton height={PLAN_OPTION_HEIGHT} borderRadius="lg" />
        <Skeleton height={PLAN_OPTION_HEIGHT} borderRadius="lg" />
        <Skeleton height={SIZE.lg} marginTop="xs" borderRadius="lg" />
      </YStack>
    </SkeletonGroup>
  );
}

interface CheckoutFormProps {
  refusedMutations: Mutation[];
}

export function CheckoutForm({ refusedMutations }: CheckoutFormProps): ReactElement {
  const { data: plans, isPending, refetch } = useBillingPlans();
  const checkout = useCheckout(refusedMutations);
  const pendingPurchase = usePendingPurchase();
  const isOnline = useIsOnline();
  const [selectedPlanId, setSelectedPlanId] = useState<BillingPeriod>('annual');

  if (isPending) return <CheckoutSkeleton />;
  if (!plans) {
    return (
      <Banner
        icon="warning"
        tone="danger"
        title="Couldn’t load the prices"
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  }
  const selectedPlan = plans.find((plan) => plan.id === selectedPlanId) ?? plans.at(0);
  if (!selectedPlan) return <BillingUnavailableNotice />;

  const isRestoring = checkout.isPending && checkout.variables === 'restore';
  const isPurchasing = checkout.isPending && !isRestoring;
  const hasUnconfirmedReceipt = pendingPurchase !== null && !isPurchasing;
  return (
    <YStack gap="md">
      <YStack role="radiogroup" aria-label="Plan" gap="sm">
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isSelected={plan === selectedPlan}
            isDisabled={checkout.isPending}
            onSelect={() => setSelectedPlanId(plan.id)}
          />
        ))}
      </YStack>
      <CheckoutNotice checkout={checkout} hasUnconfirmedReceipt={hasUnconfirmedReceipt} />
      <Button
        label={
          hasUnconfirmedReceipt ? 'Check again' : `Continue with ${PERIOD_LABELS[selectedPlan.id]}`
        }
        isLoading={isPurchasing}
        isDisabled={!isOnline || isRestoring}
        onPress={() => checkout.mutate(hasUnconfirmedReceipt ? 'restore' : selectedPlan.id)}
      />
      <YStack>
        <Text variant="meta" textAlign="center">
          Renews at {selectedPlan.price} a {PERIOD_UNITS[selectedPlan.id]} until you cancel.
        </Text>
        <XStack flexWrap="wrap" alignItems="center" justifyContent="center" columnGap="lg">
          <Button
            variant="plain"
            size="small"
            label="Restore purchases"
            isLoading={isRestoring}
            isDisabled={!isOnline || isPurchasing}
            onPress={() => checkout.mutate('restore')}
          />
          <LegalLinks />
        </XStack>
      </YStack>
    </YStack>
  );
}
