import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-runtime';
import { useTextSharing } from '@/hooks/use-text-sharing';
import { showErrorToast } from '@/lib/toast';

interface SubscriptionAddressProps {
  url: string;
}

export function SubscriptionAddress({ url }: SubscriptionAddressProps): ReactElement {
  const { deviceCalendar } = useServices();
  const { copyText, shareText } = useTextSharing('Address');
  const openCalendarApp = (): void => {
    deviceCalendar
      .openSubscription(url)
      .catch(() => showErrorToast('No app on this phone can subscribe. Copy the address instead.'));
  };

  return (
    <YStack gap="sm">
      <Button label="Open in calendar app" icon="calendar" onPress={openCalendarApp} />
      <XStack gap="sm">
        <Button
          label="Copy"
          icon="copy"
          variant="secondary"
          flex={1}
          accessibilityLabel="Copy address"
          onPress={() => copyText(url)}
        />
        <Button
          label="Send"
          icon="share"
          variant="secondary"
          flex={1}
          accessibilityLabel="Send address"
          onPress={() => shareText(url)}
        />
      </XStack>
      <Text variant="meta">
        For Google Calendar or Outlook, paste the address on their website, where you add a
        calendar. They can take a day to show a change.
      </Text>
    </YStack>
  );
}
