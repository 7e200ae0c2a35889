import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ScrollContent } from '@/components/ui/screen';
import type { CalendarMonthResult } from '@/hooks/queries/use-calendar';
import { useHasLargeText, useIsWide } from '@/hooks/use-layout';
import { SPACE } from '@/lib/theme/metrics';

import { DayList } from './day-list';
import { MONTH_GRID_MIN_WIDTH, MonthGrid } from './month-grid';

interface CalendarBodyProps {
  calendar: CalendarMonthResult;
  selectedDate: string;
  onSelectDate: (date: string) => void;
  onStep: (step: number) => void;
}

/**
 * The grid above the selected day's releases. A wide screen puts the list beside the grid and large
 * text has no grid; both continue the list to the end of the month.
 */
export function CalendarBody({ calendar, ...gridProps }: CalendarBodyProps): ReactElement {
  const { month, category, releasesByDate } = calendar;
  const { selectedDate, onSelectDate } = gridProps;
  const hasLargeText = useHasLargeText();
  const isWide = useIsWide();
  const releaseDates = [...releasesByDate.keys()];
  const restOfMonth = {
    calendar,
    dates: [selectedDate, ...releaseDates.filter((date) => date > selectedDate)],
    scrollResetKey: `${selectedDate}:${category}`,
  };

  if (hasLargeText) {
    const [firstDate = selectedDate] = releaseDates;
    const earlierDaysButton = firstDate < selectedDate && (
      <Button
        label="Earlier this month"
        variant="plain"
        size="small"
        onPress={() => onSelectDate(firstDate)}
      />
    );
    return <DayList {...restOfMonth} header={earlierDaysButton} />;
  }

  // An empty grid would claim that the month has no releases.
  const { data, isError, isPaused } = calendar.query;
  if (!data && (isError || isPaused)) return <DayList calendar={calendar} dates={[]} />;

  const grid = <MonthGrid month={month} releasesByDate={releasesByDate} {...gridProps} />;
  if (!isWide) return <DayList calendar={calendar} dates={[selectedDate]} header={grid} />;
  return (
    <XStack flex={1}>
      <View width="50%" minWidth={MONTH_GRID_MIN_WIDTH + SPACE.md}>
        <ScrollContent>{grid}</ScrollContent>
      </View>
      <DayList {...restOfMonth} />
    </XStack>
  );
}
