import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { ItemHeading } from '@/components/items/item-heading';
import { Text } from '@/components/ui/text';
import { useCountdown } from './use-countdown';
import { useDateContext } from '@/hooks/use-clock';
import { formatReleaseDateTime, formatReleaseDetail } from '@/lib/format/releases';

import { CountdownPanel } from './countdown-panel';

export function BriefCountdown(): ReactElement | null {
  const context = useDateContext();
  const countdown = useCountdown();
  if (!countdown) return null;

  const { release } = countdown;
  return (
    <View marginTop="md">
      <CountdownPanel countdown={countdown}>
        <ItemHeading item={{ ...release, id: release.itemId }}>
          <Text variant="rowTitle" numberOfLines={2}>
            {release.title}
          </Text>
          <Text variant="meta">{formatReleaseDetail(release, release.subtitle)}</Text>
          <Text variant="meta">{formatReleaseDateTime(release, context)}</Text>
        </ItemHeading>
      </CountdownPanel>
    </View>
  );
}
