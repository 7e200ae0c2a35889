import { useNavigation } from '@react-navigation/native';
import { XStack, YStack } from '@tamagui/stacks';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { NumberTile } from '@/components/items/day-count';
import { Button } from '@/components/ui/button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useDateContext, useNow } from '@/hooks/use-clock';
import { useHasLargeText } from '@/hooks/use-layout';
import { useOpenUrl } from '@/hooks/use-open-url';
import type { CreatorEvent } from '@/lib/api/generated';
import { formatEventDetails, isOnSale } from '@/lib/format/events';
import { getExactDate } from '@/lib/format/releases';

interface EventRowProps {
  event: CreatorEvent;
}

export function EventRow({ event }: EventRowProps): ReactElement {
  const navigation = useNavigation();
  const dateContext = useDateContext();
  const now = useNow();
  const hasLargeText = useHasLargeText();
  const openUrl = useOpenUrl();
  const date = getExactDate(event.nextRelease ?? event.latestRelease);
  const venueName = event.venueName ?? event.title;
  const ticketUrl = isOnSale(event, now) ? event.ticketUrl : null;

  return (
    <XStack flexWrap="wrap" alignItems="center" gap="sm">
      <Pressable
        hasText
        feedback="opacity"
        onPress={() => navigation.navigate('Item', { itemId: event.id })}
        style={hasLargeText ? { width: '100%' } : { flex: 1 }}
      >
        <XStack alignItems="center" gap="md">
          {date ? (
            <NumberTile value={parseISO(date).getDate()} caption={format(parseISO(date), 'MMM')} />
          ) : null}
          <YStack flex={1} gap={3}>
            <Text variant="rowTitle">{venueName}</Text>
            <Text variant="meta">{formatEventDetails(event, now, dateContext)}</Text>
          </YStack>
        </XStack>
      </Pressable>
      {ticketUrl ? (
        <Button
          label="Tickets"
          variant="secondary"
          size="small"
          accessibilityLabel={`Tickets for ${venueName}`}
          onPress={() => openUrl(ticketUrl)}
        />
      ) : null}
    </XStack>
  );
}
