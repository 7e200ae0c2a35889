import { StackActions, useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useMemo } from 'react';

import { CatalogChangeRow } from '@/components/catalog-changes/catalog-change-row';
import { PosterRail } from '@/components/items/poster-rail';
import { SyncBanner } from '@/components/offline/sync-banner';
import { FriendLovesRail } from '@/components/suggestions/friend-loves-rail';
import { EmptyState } from '@/components/ui/empty-state';
import { type ListSection, SectionList } from '@/components/ui/section-list';
import { useToday } from '@/hooks/use-clock';
import type {
  BriefEntry,
  CatalogChange,
  UnwatchedShow,
  WeeklyBrief,
  WeeklyBriefDay,
} from '@/lib/api/generated';

import { UnwatchedShowRow } from './unwatched-show-row';
import { WeekSummary } from './week-summary';
import { WeeklyRow, WeeklyTile } from './weekly-entry';

type Row = BriefEntry | CatalogChange | UnwatchedShow;

function renderRow(row: Row): ReactElement {
  if ('itemId' in row) return <WeeklyRow entry={row} />;
  return 'progress' in row ? <UnwatchedShowRow {...row} /> : <CatalogChangeRow change={row} />;
}

function createDaySection({ date, releases, releaseCount }: WeeklyBriefDay): ListSection<Row> {
  return {
    key: date,
    title: format(parseISO(date), 'EEEE'),
    description:
      releaseCount > releases.length
        ? `${releases.length} of ${releaseCount}. My Brief has them all.`
        : undefined,
    items: releases,
  };
}

function createSections(brief: WeeklyBrief, today: string): ListSection<Row>[] {
  const { days, dateChanges, unwatchedShows, friendLoves } = brief;
  const pastReleases = days.filter((day) => day.date < today).flatMap((day) => day.releases);
  const pastRail = (
    <PosterRail
      items={pastReleases}
      getKey={({ itemId, date }) => `${itemId} ${date}`}
      renderItem={(entry) => <WeeklyTile entry={entry} />}
    />
  );
  return [
    ...days.filter((day) => day.date >= today).map(createDaySection),
    {
      key: 'pastReleases',
      title: 'Earlier this week',
      content: pastReleases.length > 0 ? pastRail : undefined,
      items: [],
    },
    { key: 'dateChanges', title: 'Dates that moved', items: dateChanges },
    { key: 'unwatchedShows', title: 'Still to watch', items: unwatchedShows },
    {
      key: 'friendLoves',
      title: 'Loved by friends',
      content: friendLoves.length > 0 ? <FriendLovesRail suggestions={friendLoves} /> : undefined,
      items: [],
    },
  ];
}

interface WeeklyBriefListProps {
  brief: WeeklyBrief;
  /** The error of the latest refresh. */
  error: Error | null;
  onRefresh: () => Promise<unknown>;
}

export function WeeklyBriefList({ brief, error, onRefresh }: WeeklyBriefListProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const sections = useMemo(() => createSections(brief, today), [brief, today]);
  const hasContent = sections.some(({ content, items }) => content || items.length > 0);
  const openSuggestions = (): void =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Suggestions' }));

  return (
    <SectionList
      sections={sections}
      getKey={(row) => ('itemId' in row ? row.itemId : row.item.id)}
      renderItem={renderRow}
      onRefresh={onRefresh}
      header={
        <YStack gap="sm">
          <SyncBanner error={error} />
          {hasContent && <WeekSummary days={brief.days} />}
        </YStack>
      }
      empty={
        <EmptyState
          icon="brief"
          title="A quiet week"
          message="Nothing you follow comes out this week."
          action={{ label: 'Find something to follow', onPress: openSuggestions }}
        />
      }
    />
  );
}
