import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { DetailsLayout } from '@/components/details/details-layout';
import type { ItemQuery } from '@/hooks/use-item';
import { useIsWide } from '@/hooks/use-layout';
import { useSeasonSelection } from '@/hooks/use-season-selection';
import type { ItemDetails } from '@/lib/api/generated';

import { EpisodeList } from './episode-list';
import { TitleOverview } from './title-overview';
import { TitleSections } from './title-sections';

interface TitleContentProps {
  item: ItemDetails;
  query: ItemQuery;
  scrollOffset: SharedValue<number>;
}

export function TitleContent({ item, query, scrollOffset }: TitleContentProps): ReactElement {
  const season = useSeasonSelection(item);
  const hasEpisodeColumn = useIsWide() && item.episodes.length > 0;
  const sections = <TitleSections item={item} query={query} />;

  return (
    <DetailsLayout
      artworkUrl={item.coverUrl}
      scrollOffset={scrollOffset}
      onRefresh={query.refetch}
      renderList={(listProps) => (
        <EpisodeList
          item={item}
          season={season}
          footer={!hasEpisodeColumn && sections}
          {...listProps}
        />
      )}
    >
      <TitleOverview item={item} error={query.error} />
      {hasEpisodeColumn && sections}
    </DetailsLayout>
  );
}
