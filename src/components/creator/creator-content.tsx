import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { DetailsLayout } from '@/components/details/details-layout';
import { DetailsFollowButton } from '@/components/details/follow-controls';
import { LinksSection } from '@/components/details/link-rows';
import { MissingDetails } from '@/components/details/missing-details';
import { SourceCredit } from '@/components/details/source-credit';
import type { BackdropArtwork } from '@/components/ui/backdrop';
import { PagingFooter } from '@/components/ui/paging-footer';
import { SectionHeader } from '@/components/ui/section-header';
import type { CreatorQuery } from '@/hooks/queries/use-creator';
import { useIsWide } from '@/hooks/use-layout';
import { useNextPageRequest } from '@/hooks/use-next-page-request';
import type { CreatorDetails } from '@/lib/api/generated';
import { CATEGORY_BY_CREATOR_KIND } from '@/lib/api/generated/constants.gen';

import { CreatorHero } from './creator-hero';
import { EventsSection } from './events-section';
import { UpcomingWorksSection } from './upcoming-works-section';
import { useWorkGrid, WorkTile } from './work-tile';

function getArtwork(creator: CreatorDetails): BackdropArtwork {
  const items = [...creator.upcomingWorks, ...creator.nearbyEvents, ...creator.releasedWorks];
  return {
    backdropUrl: items.find((item) => item.backdropUrl)?.backdropUrl ?? null,
    coverUrl: creator.imageUrl ?? items.find((item) => item.coverUrl)?.coverUrl ?? null,
    category: CATEGORY_BY_CREATOR_KIND[creator.kind],
  };
}

interface CreatorContentProps {
  creator: CreatorDetails;
  query: CreatorQuery;
  scrollOffset: SharedValue<number>;
}

export function CreatorContent({
  creator,
  query,
  scrollOffset,
}: CreatorContentProps): ReactElement {
  const isWide = useIsWide();
  const { columnCount, tileWidth } = useWorkGrid();
  const requestNextPage = useNextPageRequest(query);
  const [isEventListExpanded, setIsEventListExpanded] = useState(false);
  const { kind, hasDetails, provider, releasedWorks, sourceUrl } = creator;
  const artwork = getArtwork(creator);
  // A performer has no works, so the events fill the right column instead.
  const hasEventsInLeftColumn = isWide && kind !== 'performer';

  const events = hasDetails && ['artist', 'performer'].includes(kind) && (
    <EventsSection
      creator={creator}
      isExpanded={isEventListExpanded}
      onExpand={() => setIsEventListExpanded(true)}
    />
  );
  const links = <LinksSection category={CATEGORY_BY_CREATOR_KIND[kind]} links={creator.links} />;
  const header = (
    <>
      {hasDetails ? (
        <UpcomingWorksSection creator={creator} />
      ) : (
        <MissingDetails isSection query={query} />
      )}
      {!hasEventsInLeftColumn && events}
      {!isWide && links}
      {releasedWorks.length > 0 && <SectionHeader title="Released" />}
    </>
  );
  const footer = (
    <>
      <PagingFooter paging={query} />
      {sourceUrl ? <SourceCredit provider={provider} sourceUrl={sourceUrl} /> : null}
    </>
  );

  return (
    <DetailsLayout
      artwork={artwork}
      scrollOffset={scrollOffset}
      query={query}
      list={{
        items: releasedWorks,
        renderItem: (work) => <WorkTile work={work} width={tileWidth} />,
        gridColumnCount: columnCount,
        onEndReached: requestNextPage,
        header,
        footer,
      }}
    >
      <YStack gap="lg">
        <CreatorHero creator={creator} coverUrl={artwork.coverUrl} />
        <DetailsFollowButton target={creator} />
      </YStack>
      {hasEventsInLeftColumn && events}
      {isWide && links}
    </DetailsLayout>
  );
}
