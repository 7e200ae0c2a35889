import { useIsFocused } from '@react-navigation/native';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-clock';
import { useHasLargeText } from '@/hooks/use-layout';
import { useServices } from '@/hooks/use-runtime';
import { getRemainingTime } from '@/lib/countdown/countdown';
import { formatCount, formatList } from '@/lib/format/text';
import type { ColorName } from '@/lib/theme/colors';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/metrics';

const TICK_INTERVAL_MS = 1000;
// Each unit fits beside its digits in this window width at font scale 1.
const INLINE_UNITS_MIN_WIDTH = 300;

interface CountdownDigitsProps {
  endsAt: number;
  color: ColorName;
}

/** The only part of a countdown that renders every second, and only while its screen is focused. */
export function CountdownDigits({ endsAt, color }: CountdownDigitsProps): ReactElement {
  const isFocused = useIsFocused();
  const { clock } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = useHasLargeText() || width / fontScale < INLINE_UNITS_MIN_WIDTH;
  // The hook's own value would be up to a minute old when the screen regains focus.
  useNow(isFocused ? TICK_INTERVAL_MS : undefined);
  const { day, hour, minute, second } = getRemainingTime(endsAt, clock.getNow());
  const units = [
    { value: String(day), label: day === 1 ? 'day' : 'days' },
    { value: String(hour).padStart(2, '0'), label: 'hr' },
    { value: String(minute).padStart(2, '0'), label: 'min' },
    { value: String(second).padStart(2, '0'), label: 'sec' },
  ];
  const spokenUnits = [
    formatCount(day, 'day'),
    formatCount(hour, 'hour'),
    formatCount(minute, 'minute'),
  ];

  return (
    <XStack accessible role="timer" aria-label={`${formatList(spokenUnits)} left`} gap={6}>
      {units.map(({ value, label }) => (
        <XStack
          key={label}
          flexGrow={1}
          flexDirection={isStacked ? 'column' : 'row'}
          alignItems={isStacked ? 'center' : 'baseline'}
          justifyContent="center"
          columnGap={3}
          paddingVertical="sm"
          borderRadius="md"
          backgroundColor="surfaceRaised"
        >
          <Text variant="number" color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {value}
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {label}
          </Text>
        </XStack>
      ))}
    </XStack>
  );
}
