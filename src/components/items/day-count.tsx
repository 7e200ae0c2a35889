import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-clock';
import { useHasLargeText } from '@/hooks/use-layout';
import { countDaysUntil, formatImminentDay } from '@/lib/format/dates';
import { getExactDate, type ReleaseDate } from '@/lib/format/releases';
import { formatCount } from '@/lib/format/text';

interface NumberTileProps {
  value: number;
  caption: string;
}

/** A number over its caption, such as "7 days" or "12 Mar". */
export function NumberTile({ value, caption }: NumberTileProps): ReactElement {
  return (
    <YStack
      minWidth={56}
      minHeight={56}
      alignItems="center"
      justifyContent="center"
      padding={6}
      borderRadius="md"
      backgroundColor="surfaceRaised"
    >
      <Text variant="number">{value}</Text>
      <Text variant="caption" font="regular" color="textMuted">
        {caption}
      </Text>
    </YStack>
  );
}

interface DayCountProps {
  release: ReleaseDate | null;
}

/** An amber Today or Tomorrow chip, or the days left. Empty for a past or imprecise `release`. */
export function DayCount({ release }: DayCountProps): ReactElement | null {
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const date = getExactDate(release);
  if (date === null || date < today) return null;

  const imminentDay = formatImminentDay(date, today);
  if (imminentDay) return <Chip tone="amber" label={imminentDay} />;

  const dayCount = countDaysUntil(date, today);
  return hasLargeText ? (
    <Chip label={formatCount(dayCount, 'day')} />
  ) : (
    <NumberTile value={dayCount} caption="days" />
  );
}
