import { YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

import { CheckoutForm } from '@/components/billing/checkout-form';
import { type Feature, FeatureList } from '@/components/billing/feature-list';
import { FinishedFollowsOffer } from '@/components/billing/finished-follows-offer';
import { PaywallLayout } from '@/components/billing/paywall-layout';
import { SubscriptionPanel } from '@/components/billing/subscription-panel';
import { Button } from '@/components/ui/button';
import { usePendingPurchase, useUpgradeListener } from '@/hooks/queries/use-billing';
import { useCurrentUser } from '@/hooks/queries/use-current-user';
import { useEnqueue } from '@/hooks/use-mutation-queue';
import { announceMessage } from '@/lib/accessibility';
import { formatPaywallReason } from '@/lib/format/subscription';
import { formatList } from '@/lib/format/text';
import { playConfirmationHaptic } from '@/lib/haptics';
import type { RootScreenProps } from '@/navigation/types';

const MAX_NAME_COUNT = 2;
const UPGRADE_TITLE = 'Welcome to Morrow Plus';

const FEATURES: Feature[] = [
  { icon: 'infinity', label: 'Unlimited follows' },
  { icon: 'bell', label: 'Delay, ticket and trailer alerts at your times' },
  { icon: 'mapPin', label: 'Live events in up to 5 places' },
  { icon: 'brief', label: 'The Weekly Brief' },
  { icon: 'calendar', label: 'Calendar sync and export' },
];

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const user = useCurrentUser();
  const enqueue = useEnqueue();
  const [hasUpgraded, setHasUpgraded] = useState(false);
  const [earlierMutations] = useState(usePendingPurchase()?.refusedMutations ?? []);
  const refusedMutations = [...earlierMutations, ...(route.params?.refusedMutations ?? [])];
  const refusedNames = formatList(
    [...new Set(refusedMutations.map(({ title }) => title))],
    MAX_NAME_COUNT,
  );

  useUpgradeListener((purchase) => {
    setHasUpgraded(true);
    playConfirmationHaptic();
    announceMessage(UPGRADE_TITLE);
    // `billingPlugin` queues those of a purchase, because this screen may be closed by then.
    for (const mutation of refusedMutations) {
      if (!purchase?.refusedMutations.includes(mutation)) enqueue(mutation);
    }
  });

  return (
    <PaywallLayout onClose={navigation.goBack}>
      {user.plan === 'free' ? (
        <>
          <FeatureList
            title="Follow everything with Morrow Plus"
            message={formatPaywallReason(user, refusedNames)}
            features={FEATURES}
          />
          {user.followLimit !== null && user.followCount >= user.followLimit && (
            <FinishedFollowsOffer
              requiredCount={user.followCount - user.followLimit + 1}
              refusedMutations={refusedMutations}
              refusedNames={refusedNames}
              onDone={navigation.goBack}
            />
          )}
          <CheckoutForm refusedMutations={refusedMutations} />
        </>
      ) : (
        <>
          <FeatureList
            title={hasUpgraded ? UPGRADE_TITLE : 'You have Morrow Plus'}
            message={
              hasUpgraded && refusedNames
                ? `You now follow ${refusedNames}.`
                : 'It works wherever you sign in.'
            }
            features={FEATURES}
          />
          <YStack gap="md">
            <SubscriptionPanel />
            <Button label="Done" onPress={navigation.goBack} />
          </YStack>
        </>
      )}
    </PaywallLayout>
  );
}
