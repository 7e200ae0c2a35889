import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import type { HistorySummary } from '@/lib/api/generated';
import { formatNumber } from '@/lib/format/text';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/metrics';

const MAX_BAR_HEIGHT = 76;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 56;
const MAX_YEAR_LABEL_COUNT = 6;
const MAX_SPACED_BAR_COUNT = 16;
const LABEL_WIDTH = 52;

interface BarLabelProps {
  text: string;
  color: 'accent' | 'textMuted';
}

/** Centered on its bar, and wider than it. */
function BarLabel({ text, color }: BarLabelProps): ReactElement {
  return (
    <View width={LABEL_WIDTH}>
      <Text
        variant="caption"
        color={color}
        textAlign="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {text}
      </Text>
    </View>
  );
}

interface HistoryChartProps {
  periods: HistorySummary['periods'];
  unit: 'month' | 'year';
}

/** One bar per period. The highest is accented and carries its count. */
export function HistoryChart({ periods, unit }: HistoryChartProps): ReactElement {
  const maxCount = Math.max(1, ...periods.map(({ markCount }) => markCount));
  const peakIndex = periods.findIndex(({ markCount }) => markCount === maxCount);
  const isMonthly = unit === 'month';
  const labelInterval = isMonthly ? 1 : Math.ceil(periods.length / MAX_YEAR_LABEL_COUNT);
  const description = periods
    .filter(({ markCount }) => markCount > 0)
    .map(
      ({ startDate, markCount }) =>
        `${format(parseISO(startDate), isMonthly ? 'MMMM' : 'yyyy')}: ${markCount}`,
    )
    .join(', ');

  return (
    <XStack
      accessible
      role="img"
      aria-label={`Episodes and titles by ${unit}. ${description}`}
      alignItems="flex-end"
      gap={periods.length > MAX_SPACED_BAR_COUNT ? 1 : 5}
    >
      {periods.map(({ startDate, markCount }, index) => (
        <YStack key={startDate} flex={1} minWidth={0} alignItems="center" gap="xs">
          {index === peakIndex && <BarLabel text={formatNumber(markCount)} color="accent" />}
          <View
            width="100%"
            maxWidth={MAX_BAR_WIDTH}
            height={Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * markCount) / maxCount)}
            borderRadius="sm"
            backgroundColor={index === peakIndex ? 'accent' : 'control'}
          />
          <BarLabel
            text={
              index % labelInterval === 0
                ? format(parseISO(startDate), isMonthly ? 'MMMMM' : 'yyyy')
                : ' '
            }
            color="textMuted"
          />
        </YStack>
      ))}
    </XStack>
  );
}
