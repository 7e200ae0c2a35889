import { daysInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '@/components/ui/text';
import { useDateContext, useWeekStart } from '@/hooks/use-clock';
import { useColumnWidth } from '@/hooks/use-layout';
import { getMonth, listWeeks, type ReleasesByDate } from '@/lib/calendar/month';
import { SIZE, SPACE } from '@/lib/theme/metrics';

import { DAY_CELL_PADDING, DayCell } from './day-cell';

/** Seven touch targets. On a narrow phone they extend into the gutters. */
export const MONTH_GRID_MIN_WIDTH = daysInWeek * SIZE.md;
const PAN_THRESHOLD = 16;
const SWIPE_MIN_DISTANCE = 40;
const DRAG_RATIO = 0.35;

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingVertical: SPACE.xs },
  week: { flexDirection: 'row' },
  blank: { flex: 1 },
});

interface MonthGridProps {
  month: string;
  releasesByDate: ReleasesByDate;
  selectedDate: string;
  onSelectDate: (date: string) => void;
  /** Called after a swipe, with 1 for the next month or -1 for the previous one. */
  onStep: (step: number) => void;
}

export function MonthGrid({
  month,
  releasesByDate,
  selectedDate,
  onSelectDate,
  onStep,
}: MonthGridProps): ReactElement {
  const dateContext = useDateContext();
  const weeks = listWeeks(month, useWeekStart());
  const width = Math.max(
    useColumnWidth() - 2 * (SPACE.lg - DAY_CELL_PADDING),
    MONTH_GRID_MIN_WIDTH,
  );
  const dragRatio = useReducedMotion() ? 0 : DRAG_RATIO;
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipe = Gesture.Pan()
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onUpdate(({ translationX }) => {
      offset.set(translationX * dragRatio);
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_MIN_DISTANCE) {
        scheduleOnRN(onStep, translationX < 0 ? 1 : -1);
        // The new month enters from the opposite side.
        offset.set(-offset.get());
      }
      offset.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View style={[{ width, alignSelf: 'center' }, dragStyle]}>
        <View aria-hidden style={styles.weekdays}>
          {weeks[0]?.map((date) => (
            <Text key={date} variant="caption" color="textMuted" textAlign="center" flex={1}>
              {format(parseISO(date), 'EEEEE')}
            </Text>
          ))}
        </View>
        {weeks.map((dates) => (
          <View key={dates[0]} style={styles.week}>
            {dates.map((date) =>
              getMonth(date) === month ? (
                <DayCell
                  key={date}
                  date={date}
                  releases={releasesByDate.get(date)}
                  isSelected={date === selectedDate}
                  dateContext={dateContext}
                  onSelect={onSelectDate}
                />
              ) : (
                <View key={date} style={styles.blank} />
              ),
            )}
          </View>
        ))}
      </Animated.View>
    </GestureDetector>
  );
}
