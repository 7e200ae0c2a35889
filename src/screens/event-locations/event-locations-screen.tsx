import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { EventLocationRows } from '@/components/event-locations/event-location-rows';
import { ScrollScreen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';

export function EventLocationsScreen(): ReactElement {
  return (
    <ScrollScreen header={<ScreenHeader title="Places" />}>
      <YStack gap="md">
        <Text color="textMuted">
          Morrow tells you when someone you follow plays near one of these.
        </Text>
        <EventLocationRows />
      </YStack>
    </ScrollScreen>
  );
}
