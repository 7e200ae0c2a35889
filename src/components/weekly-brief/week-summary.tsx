import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { useToday } from '@/hooks/use-clock';
import { useIsWide } from '@/hooks/use-layout';
import type { WeeklyBriefDay } from '@/lib/api/generated';
import { findHighlight } from '@/lib/weekly-brief/highlight';

import { HighlightCard } from './highlight-card';
import { WeekStrip } from './week-strip';

interface WeekSummaryProps {
  days: WeeklyBriefDay[];
}

/** The week's highlight and its strip of days, side by side on a wide screen. */
export function WeekSummary({ days }: WeekSummaryProps): ReactElement {
  const isWide = useIsWide();
  const highlight = findHighlight(days, useToday());

  if (highlight && isWide) {
    return (
      <XStack gap="sm">
        <View flex={1}>
          <HighlightCard entry={highlight} />
        </View>
        <View flex={1}>
          <WeekStrip days={days} />
        </View>
      </XStack>
    );
  }
  return (
    <YStack gap="sm">
      {highlight && <HighlightCard entry={highlight} />}
      <WeekStrip days={days} />
    </YStack>
  );
}
