import { useNavigation } from '@react-navigation/native';
import { XStack } from '@tamagui/stacks';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';

import type { ScrollingHeaderState } from '@/components/ui/scrolling-header';
import { SectionList, type ListSection } from '@/components/ui/section-list';
import { SectionNotice } from '@/components/ui/section-notice';
import type { ScrollAnchor } from '@/components/ui/use-scroll-anchor';
import type { BriefContent } from '@/hooks/queries/use-brief';
import { useToday, useWeekStart } from '@/hooks/use-clock';
import { useIsWide } from '@/hooks/use-layout';
import type { BriefRelease } from '@/lib/api/generated';
import { createTimeline, type TimelineRow } from '@/lib/brief/timeline';

import { RecentReleases } from './recent-releases';
import { ReleaseRow } from './release-row';
import { TimelineEntry } from './timeline-entry';
import { UndatedGroup } from './undated-group';

type Row = TimelineRow | { type: 'later'; entry: BriefRelease } | { type: 'undatedGroup' };

function getRowKey(row: Row): string {
  return row.type === 'undatedGroup' ? row.type : row.entry.itemId;
}

/** The undated `entries` come last, so the row of their group precedes the first of them. */
function createLaterRows(entries: BriefRelease[], isUndatedExpanded: boolean): Row[] {
  const rows = entries.map((entry): Row => ({ type: 'later', entry }));
  const undatedIndex = entries.findIndex(({ date }) => date === null);
  if (undatedIndex === -1) return rows;

  const undatedRows = isUndatedExpanded ? rows.slice(undatedIndex) : [];
  return [...rows.slice(0, undatedIndex), { type: 'undatedGroup' }, ...undatedRows];
}

interface BriefListProps {
  content: BriefContent;
  /** Stays in place above two panes, which scroll separately. */
  scrollingHeader: ScrollingHeaderState;
  /** Scrolls with the list, above the first section. */
  header?: ReactNode;
  footer?: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function BriefList({
  content,
  scrollingHeader,
  header,
  footer,
  onRefresh,
}: BriefListProps): ReactElement {
  const { recentReleases, upcomingReleases, laterReleases } = content.sections;
  const undatedReleases = laterReleases.filter(({ date }) => date === null);
  const navigation = useNavigation();
  const today = useToday();
  const weekStartsOn = useWeekStart();
  const isWide = useIsWide();
  const sharedAnchorRef = useRef<ScrollAnchor>(null);
  // A brief without any dated release would otherwise show no title at all.
  const [isUndatedExpanded, setIsUndatedExpanded] = useState(
    Object.values(content.sections).flat().length === undatedReleases.length,
  );
  const timelineRows = useMemo(
    () => createTimeline(upcomingReleases, today, weekStartsOn),
    [upcomingReleases, today, weekStartsOn],
  );

  function renderRow(row: Row): ReactElement {
    if (row.type === 'later') return <ReleaseRow entry={row.entry} />;
    if (row.type !== 'undatedGroup') return <TimelineEntry row={row} />;
    return (
      <UndatedGroup
        entries={undatedReleases}
        totalCount={undatedReleases.length + content.unloadedLaterCount}
        isExpanded={isUndatedExpanded}
        onChange={setIsUndatedExpanded}
      />
    );
  }

  const hasTimeline = timelineRows.length > 0;
  const hasTwoPanes = isWide && hasTimeline;
  // It keeps the left pane from being blank.
  const notice = hasTwoPanes ? (
    <SectionNotice icon="brief" title="Nothing new" message="Releases stay here for a week." />
  ) : undefined;
  const rails = (
    <RecentReleases entries={recentReleases} paging={content.getPaging('recentReleases')} />
  );
  const recentSection: ListSection<Row> = {
    key: 'recent',
    title: 'Out Now',
    content: recentReleases.length > 0 ? rails : notice,
    items: [],
  };
  const upcomingSection = {
    key: 'upcoming',
    title: 'Coming Up',
    action: { label: 'Calendar', onPress: () => navigation.navigate('Calendar') },
    items: timelineRows,
  };
  const laterRows = createLaterRows(laterReleases, isUndatedExpanded);
  const laterSection = { key: 'later', title: 'Later', items: laterRows };
  const upcomingPaging = content.getPaging('upcomingReleases');
  const isNextPageHidden = undatedReleases.length > 0 && !isUndatedExpanded;
  const laterPaging = isNextPageHidden ? undefined : content.getPaging('laterReleases');

  const listProps = {
    getKey: getRowKey,
    getItemType: (row: Row) => row.type,
    renderItem: renderRow,
    isSingleColumn: hasTimeline,
    sharedAnchorRef,
    onRefresh,
  };
  // Later is appended once Coming Up is complete, so that a page never inserts rows mid-list.
  const singlePane = upcomingPaging.hasNextPage
    ? { sections: [recentSection, upcomingSection], paging: upcomingPaging }
    : { sections: [recentSection, upcomingSection, laterSection], paging: laterPaging };
  const leftPane = { sections: [recentSection, laterSection], paging: laterPaging };

  // The first list stays mounted through a resize, so `header` and the rails keep their state.
  return (
    <XStack flex={1}>
      <SectionList
        {...listProps}
        {...(hasTwoPanes ? leftPane : singlePane)}
        scrollingHeader={hasTwoPanes ? undefined : scrollingHeader}
        header={header}
        footer={footer}
      />
      {hasTwoPanes && (
        <SectionList {...listProps} sections={[upcomingSection]} paging={upcomingPaging} />
      )}
    </XStack>
  );
}
