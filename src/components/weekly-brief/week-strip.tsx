import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View as NativeView } from 'react-native';

import { Cover, getPosterHeight, THUMBNAIL_WIDTH } from '@/components/ui/cover';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { useDateContext } from '@/hooks/use-clock';
import { useColumnWidth } from '@/hooks/use-layout';
import type { WeeklyBriefDay } from '@/lib/api/generated';
import { formatDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/text';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/metrics';

const COVER_WIDTH_RATIO = 0.1;

interface DayColumnProps {
  day: WeeklyBriefDay;
}

function DayColumn({ day: { date, releases, releaseCount } }: DayColumnProps): ReactElement {
  const dateContext = useDateContext();
  const coverWidth = Math.min(THUMBNAIL_WIDTH, useColumnWidth() * COVER_WIDTH_RATIO);
  const release = releases.at(0);

  return (
    <NativeView
      accessible
      role="img"
      aria-label={`${formatDate(date, dateContext, 'weekdayLong')}, ${formatCount(releaseCount, 'release')}`}
      style={{ flex: 1, alignItems: 'center', gap: 6 }}
    >
      <Text
        variant="chip"
        color={date === dateContext.today ? 'amberText' : 'textMuted'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {format(parseISO(date), 'EEE')}
      </Text>
      <View
        width={coverWidth}
        height={getPosterHeight(coverWidth)}
        justifyContent="center"
        borderRadius="sm"
        backgroundColor="surfaceRaised"
      >
        {release && <Cover url={release.coverUrl} category={release.category} width={coverWidth} />}
        {releaseCount > 1 && (
          <View
            position="absolute"
            right={1}
            bottom={1}
            paddingHorizontal={3}
            borderRadius="sm"
            backgroundColor="background"
          >
            <Text variant="chip" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              +{releaseCount - 1}
            </Text>
          </View>
        )}
      </View>
    </NativeView>
  );
}

interface WeekStripProps {
  days: WeeklyBriefDay[];
}

export function WeekStrip({ days }: WeekStripProps): ReactElement {
  const releaseCount = days.reduce((sum, day) => sum + day.releaseCount, 0);
  return (
    <Panel flexGrow={1} justifyContent="center">
      <Text variant="rowTitle">
        {releaseCount === 0 ? 'No releases' : formatCount(releaseCount, 'release')} this week
      </Text>
      <XStack marginHorizontal={-4}>
        {days.map((day) => (
          <DayColumn key={day.date} day={day} />
        ))}
      </XStack>
    </Panel>
  );
}
