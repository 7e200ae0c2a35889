import { useRef, type ReactElement, type ReactNode } from 'react';
import { XStack } from 'tamagui';

import { PosterRail } from '@/components/items/poster-rail';
import { SectionList, type ListSection } from '@/components/ui/section-list';
import type { BriefContent } from '@/hooks/queries/use-brief';
import { useIsWide } from '@/hooks/use-layout';
import { useNextPageRequest } from '@/hooks/use-next-page-request';
import type { ScrollAnchor } from '@/components/ui/use-scroll-anchor';
import type { BriefEntry } from '@/lib/api/generated';

import { BriefRow, BriefTile } from './brief-entry';

function getEntryKey(entry: BriefEntry): string {
  return entry.itemId;
}

function renderRow(entry: BriefEntry): ReactElement {
  return <BriefRow entry={entry} />;
}

function renderTile(entry: BriefEntry): ReactElement {
  return <BriefTile entry={entry} />;
}

interface BriefListProps {
  content: BriefContent;
  /** Scrolls with the list, above the first section. */
  header?: ReactNode;
  footer?: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function BriefList({ content, header, footer, onRefresh }: BriefListProps): ReactElement {
  const { recentReleases, upcomingReleases, laterReleases } = content.sections;
  const isWide = useIsWide();
  const sharedAnchorRef = useRef<ScrollAnchor>(null);
  const requestRecentPage = useNextPageRequest(content.getPaging('recentReleases'));
  const upcomingPaging = content.getPaging('upcomingReleases');
  const laterPaging = content.getPaging('laterReleases');

  // With an empty pane, the single list's own two columns use the width better.
  const hasTwoPanes =
    isWide && upcomingReleases.length > 0 && recentReleases.length + laterReleases.length > 0;

  const rail = (
    <PosterRail
      items={recentReleases}
      getKey={getEntryKey}
      renderItem={renderTile}
      onEndReached={requestRecentPage}
    />
  );
  const recentSection: ListSection<BriefEntry> = {
    key: 'recent',
    title: 'Out Now',
    content: recentReleases.length > 0 ? rail : undefined,
    items: [],
  };
  const upcomingSection = { key: 'upcoming', title: 'Coming Up', items: upcomingReleases };
  const laterSection = { key: 'later', title: 'Later', items: laterReleases };
  const listProps = {
    getKey: getEntryKey,
    renderItem: renderRow,
    isSingleColumn: hasTwoPanes,
    sharedAnchorRef,
    onRefresh,
  };

  // Later is appended once Coming Up is complete, so that a page never inserts rows mid-list.
  const singlePane = upcomingPaging.hasNextPage
    ? { sections: [recentSection, upcomingSection], paging: upcomingPaging }
    : { sections: [recentSection, upcomingSection, laterSection], paging: laterPaging };
  const leftPane = { sections: [recentSection, laterSection], paging: laterPaging };

  // The first list stays mounted through a resize, so `header` and the rail keep their state.
  return (
    <XStack flex={1}>
      <SectionList
        {...listProps}
        {...(hasTwoPanes ? leftPane : singlePane)}
        header={header}
        footer={footer}
      />
      {hasTwoPanes && (
        <SectionList {...listProps} sections={[upcomingSection]} paging={upcomingPaging} />
      )}
    </XStack>
  );
}
