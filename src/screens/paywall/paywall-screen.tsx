import { type ReactElement, useState } from 'react';
import { View, YStack } from 'tamagui';

import { CheckoutForm } from '@/components/plus/checkout-form';
import { type Feature, FeatureList } from '@/components/plus/feature-list';
import { SubscriptionPanel } from '@/components/plus/subscription-panel';
import { Button } from '@/components/ui/button';
import { FannedCovers } from '@/components/ui/fanned-covers';
import { IconButton } from '@/components/ui/icon-button';
import { ScrollScreen } from '@/components/ui/screen';
import { useUpgradeListener } from '@/hooks/use-billing';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useEnqueue } from '@/hooks/use-mutation-queue';
import type { CurrentUser } from '@/lib/api/generated';
import { formatList } from '@/lib/format/text';
import { playConfirmationHaptic } from '@/lib/haptics';
import type { RootScreenProps } from '@/navigation/types';

const MAX_TITLE_COUNT = 2;

const FEATURES: Feature[] = [
  { icon: 'infinity', label: 'Unlimited follows' },
  { icon: 'bell', label: 'Delay, ticket and trailer alerts at your times' },
  { icon: 'mapPin', label: 'Live events in up to 5 places' },
  { icon: 'brief', label: 'The Weekly Brief' },
  { icon: 'calendar', label: 'Calendar sync and export' },
];

function formatUsage(
  { followCount, followLimit }: CurrentUser,
  refusedTitles: string,
): string | undefined {
  if (followLimit === null) return undefined;
  const usage = `You have used ${followCount < followLimit ? `${followCount} of` : 'all'} ${followLimit} free follows`;
  return refusedTitles ? `${usage}, so there is no room for ${refusedTitles}.` : `${usage}.`;
}

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const user = useCurrentUser();
  const enqueue = useEnqueue();
  const [hasUpgraded, setHasUpgraded] = useState(false);
  const refusedMutations = route.params?.refusedMutations ?? [];
  const refusedTitles = formatList(
    [...new Set(refusedMutations.map(({ title }) => title))],
    MAX_TITLE_COUNT,
  );

  useUpgradeListener(() => {
    setHasUpgraded(true);
    playConfirmationHaptic();
    refusedMutations.forEach(enqueue);
  });

  const closeButton = (
    <View position="absolute" top={8} right={16} zIndex={1}>
      <IconButton icon="close" accessibilityLabel="Close" onPress={navigation.goBack} />
    </View>
  );

  return (
    <ScrollScreen header={closeButton}>
      <View paddingTop="xl">
        <FannedCovers covers={['nightDesk', 'perihelion', 'sandsOfIshkar']} />
      </View>
      {user.plan === 'free' ? (
        <>
          <FeatureList
            title="Follow everything with Morrow Plus"
            message={formatUsage(user, refusedTitles)}
            features={FEATURES}
          />
          <CheckoutForm />
        </>
      ) : (
        <>
          <FeatureList
            title={hasUpgraded ? 'Welcome to Morrow Plus' : 'You have Morrow Plus'}
            message={
              hasUpgraded && refusedTitles
                ? `You now follow ${refusedTitles}.`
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
    </ScrollScreen>
  );
}
