import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { TextSharingButtons } from '@/components/ui/text-sharing-buttons';
import { useServices } from '@/hooks/use-runtime';
import { showErrorToast } from '@/lib/toast';

interface SubscriptionAddressProps {
  url: string;
}

export function SubscriptionAddress({ url }: SubscriptionAddressProps): ReactElement {
  const { deviceCalendar } = useServices();
  const openCalendarApp = (): void => {
    deviceCalendar
      .openSubscription(url)
      .catch(() => showErrorToast('No app on this phone can subscribe. Copy the address instead.'));
  };

  return (
    <YStack gap="sm">
      <Button label="Open in calendar app" icon="calendar" onPress={openCalendarApp} />
      <TextSharingButtons label="Address" text={url} />
      <Text variant="meta">
        For Google Calendar or Outlook, paste the address on their website, where you add a
        calendar. They can take a day to show a change.
      </Text>
    </YStack>
  );
}
