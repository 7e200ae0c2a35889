import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';

import { FeatureList, type Feature } from '@/components/billing/feature-list';
import { SubscriptionAddress } from '@/components/calendar/subscription-address';
import { Button } from '@/components/ui/button';
import { ConfirmMutationSheet } from '@/components/ui/confirm-mutation-sheet';
import { ErrorText } from '@/components/ui/error-text';
import { FannedCovers } from '@/components/ui/fanned-covers';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { ScrollScreen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionNotice } from '@/components/ui/section-notice';
import {
  useCalendarSubscriptionId,
  useCreateCalendarSubscription,
  useRevokeCalendarSubscription,
} from '@/hooks/queries/use-calendar';
import { usePreference } from '@/hooks/use-preference';
import { getErrorMessage } from '@/lib/api/error-messages';

const FEATURES: Feature[] = [
  { icon: 'calendar', label: 'For Apple, Google, Outlook and others' },
  { icon: 'refresh', label: 'Stays current without opening Morrow' },
  { icon: 'lock', label: 'A private address that you can turn off' },
];

function NewSubscription(): ReactElement {
  const creation = useCreateCalendarSubscription();
  return (
    <>
      <View paddingVertical="xl">
        <FannedCovers />
      </View>
      <FeatureList title="Your dates in any calendar" features={FEATURES} />
      <YStack gap="md">
        <ErrorText message={creation.error && getErrorMessage(creation.error)} />
        <Button
          label="Create my address"
          isLoading={creation.isPending}
          onPress={() => creation.mutate()}
        />
      </YStack>
    </>
  );
}

interface ActiveSubscriptionProps {
  id: string;
  onRevoke: () => void;
}

function ActiveSubscription({ id, onRevoke }: ActiveSubscriptionProps): ReactElement {
  const [storedSubscription] = usePreference('calendarSubscription');
  const url = storedSubscription?.id === id ? storedSubscription.url : null;

  return (
    <YStack gap="lg">
      <SectionNotice
        icon="calendarCheck"
        title="Your address is on"
        message={
          url
            ? 'Anyone who has it sees your dates, private titles included.'
            : 'This phone has no copy of it. To get one, turn it off and create a new address.'
        }
      />
      {url ? <SubscriptionAddress url={url} /> : null}
      <Button label="Turn off address" icon="unlink" variant="danger" onPress={onRevoke} />
    </YStack>
  );
}

export function CalendarSubscriptionScreen(): ReactElement {
  const query = useCalendarSubscriptionId();
  const id = query.data;
  const [idToRevoke, setIdToRevoke] = useState<string | null>(null);
  const revocation = useRevokeCalendarSubscription(idToRevoke);

  return (
    <ScrollScreen header={<ScreenHeader title="Calendar address" />}>
      {id === undefined && (
        <QueryPlaceholder query={query} errorTitle="Couldn’t load your address" />
      )}
      {id === null && <NewSubscription />}
      {id ? <ActiveSubscription id={id} onRevoke={() => setIdToRevoke(id)} /> : null}
      <ConfirmMutationSheet
        isOpen={idToRevoke !== null}
        onClose={() => setIdToRevoke(null)}
        title="Turn off this address?"
        description="Calendars that use it stop updating. You can create a new address afterwards."
        confirmLabel="Turn off"
        isDestructive
        mutation={revocation}
      />
    </ScrollScreen>
  );
}
