import { View } from '@tamagui/core';
import { useState, type ReactElement } from 'react';

import { CalendarBody } from '@/components/calendar/calendar-body';
import { CalendarHeader } from '@/components/calendar/calendar-header';
import { CalendarToolbar } from '@/components/calendar/calendar-toolbar';
import { SyncBanner } from '@/components/offline/sync-banner';
import { Screen } from '@/components/ui/screen';
import { useCalendarMonth } from '@/hooks/queries/use-calendar';
import { useToday } from '@/hooks/use-clock';
import { getDefaultDate, getMonth, shiftMonth } from '@/lib/calendar/month';
import type { CategoryFilter } from '@/lib/format/categories';

export function CalendarScreen(): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(getMonth(today));
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const [category, setCategory] = useState<CategoryFilter>('all');
  const calendar = useCalendarMonth(month, category);

  const showMonth = (newMonth: string): void => {
    setMonth(newMonth);
    setSelectedDate(null);
  };
  const stepMonth = (step: number): void => showMonth(shiftMonth(month, step));

  return (
    <Screen
      width="wide"
      header={<CalendarHeader month={month} onShowToday={() => showMonth(getMonth(today))} />}
    >
      <CalendarToolbar category={category} onChangeCategory={setCategory} onStep={stepMonth} />
      {calendar.query.data && (
        <View paddingHorizontal="lg">
          <SyncBanner error={calendar.query.error} marginTop="xs" marginBottom="sm" />
        </View>
      )}
      <CalendarBody
        calendar={calendar}
        selectedDate={selectedDate ?? getDefaultDate(month, calendar.releasesByDate, today)}
        onSelectDate={setSelectedDate}
        onStep={stepMonth}
      />
    </Screen>
  );
}
