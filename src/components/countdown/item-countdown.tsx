import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { useCountdown } from './use-countdown';
import { useDateContext } from '@/hooks/use-clock';
import { formatReleaseDateTime, formatReleaseDetail } from '@/lib/format/releases';

import { CountdownPanel } from './countdown-panel';

interface ItemCountdownProps {
  itemId: string;
}

export function ItemCountdown({ itemId }: ItemCountdownProps): ReactElement | null {
  const context = useDateContext();
  const countdown = useCountdown();
  if (countdown?.release.itemId !== itemId) return null;

  const { release } = countdown;
  return (
    <CountdownPanel countdown={countdown}>
      <YStack gap={3} paddingLeft="xs">
        <Text variant="rowTitle">{formatReleaseDateTime(release, context, 'weekdayLong')}</Text>
        <Text variant="meta">{formatReleaseDetail(release, release.subtitle)}</Text>
      </YStack>
    </CountdownPanel>
  );
}
