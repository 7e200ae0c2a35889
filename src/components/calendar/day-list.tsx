import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { DaysUntil } from '@/components/brief/days-until';
import { ReleaseRow } from '@/components/brief/release-row';
import { Panel } from '@/components/ui/panel';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { SectionList } from '@/components/ui/section-list';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { CalendarMonthResult } from '@/hooks/queries/use-calendar';
import { useDateContext } from '@/hooks/use-clock';
import { formatDate } from '@/lib/format/dates';

import { EmptyMonth } from './empty-month';

interface DayHeadingProps {
  date: string;
  hasReleases: boolean;
}

function DayHeading({ date, hasReleases }: DayHeadingProps): ReactElement {
  const dateContext = useDateContext();
  return (
    <YStack gap={10} paddingTop="md" paddingBottom={10}>
      <Text variant="label" color="textMuted" role="heading">
        {formatDate(date, dateContext, 'weekdayLong')}
      </Text>
      {!hasReleases && (
        <Panel borderRadius="lg">
          <Text color="textMuted">Nothing on this day</Text>
        </Panel>
      )}
    </YStack>
  );
}

interface DayListProps {
  calendar: CalendarMonthResult;
  dates: string[];
  header?: ReactNode;
  scrollResetKey?: string;
}

/** The releases on `dates`, or the loading, error or empty state of the month. */
export function DayList({ calendar, dates, ...listProps }: DayListProps): ReactElement {
  const { query, releasesByDate } = calendar;
  const sections = dates.map((date) => ({
    key: date,
    content: <DayHeading date={date} hasReleases={releasesByDate.has(date)} />,
    items: releasesByDate.get(date) ?? [],
  }));
  const placeholder = query.data ? (
    <View paddingTop="md">
      <EmptyMonth month={calendar.month} category={calendar.category} />
    </View>
  ) : (
    <QueryPlaceholder
      query={query}
      errorTitle="Couldn’t load this month"
      skeleton={<ListSkeleton rowCount={2} />}
    />
  );

  return (
    <SectionList
      {...listProps}
      isSingleColumn
      sections={releasesByDate.size > 0 ? sections : []}
      getKey={(release) => release.itemId}
      renderItem={(release) => (
        <ReleaseRow entry={release} hasDate={false} accessory={<DaysUntil date={release.date} />} />
      )}
      empty={placeholder}
      onRefresh={query.refetch}
    />
  );
}
