import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { YStack } from 'tamagui';

import { DetailsLayout } from '@/components/details/details-layout';
import { DetailsFollowButton } from '@/components/details/follow-controls';
import { SyncBanner } from '@/components/offline/sync-banner';
import { LinksSection } from '@/components/title/link-rows';
import { MissingDetails } from '@/components/title/missing-details';
import { SourceCredit } from '@/components/title/source-credit';
import type { CreatorQuery } from '@/hooks/use-creator';
import { useIsWide } from '@/hooks/use-layout';
import type { Category, CreatorDetails, CreatorKind } from '@/lib/api/generated';

import { CreatorHero } from './creator-hero';
import { NearbyEventsSection } from './nearby-events-section';
import { ReleasedWorksList } from './released-works-list';
import { UpcomingWorksSection } from './upcoming-works-section';

const CATEGORIES_BY_KIND: Record<CreatorKind, Category> = {
  author: 'book',
  artist: 'music',
  performer: 'event',
};

function getArtworkUrl(creator: CreatorDetails): string | null {
  const items = [...creator.upcomingWorks, ...creator.nearbyEvents, ...creator.releasedWorks];
  return creator.imageUrl ?? items.find((item) => item.coverUrl)?.coverUrl ?? null;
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
  const { kind, hasDetails, provider, sourceUrl } = creator;

  const works = hasDetails ? (
    <UpcomingWorksSection creator={creator} />
  ) : (
    <MissingDetails query={query} />
  );
  const events = hasDetails && kind !== 'author' && <NearbyEventsSection creator={creator} />;
  const links = <LinksSection category={CATEGORIES_BY_KIND[kind]} links={creator.links} />;
  // A performer has no works, so the events fill the right column instead.
  const hasEventsInLeftColumn = isWide && kind !== 'performer';

  return (
    <DetailsLayout
      artworkUrl={getArtworkUrl(creator)}
      scrollOffset={scrollOffset}
      onRefresh={query.refetch}
      renderList={(listProps) => (
        <ReleasedWorksList
          works={creator.releasedWorks}
          paging={query}
          footer={sourceUrl ? <SourceCredit provider={provider} sourceUrl={sourceUrl} /> : null}
          {...listProps}
        >
          {works}
          {!hasEventsInLeftColumn && events}
          {!isWide && links}
        </ReleasedWorksList>
      )}
    >
      <YStack gap="md">
        <CreatorHero creator={creator} />
        <SyncBanner error={query.error} />
        <DetailsFollowButton target={creator} />
      </YStack>
      {hasEventsInLeftColumn && events}
      {isWide && links}
    </DetailsLayout>
  );
}
