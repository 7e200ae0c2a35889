import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { DetailsLayout } from '@/components/details/details-layout';
import type { ItemQuery } from '@/hooks/queries/use-item';
import { useDateContext } from '@/hooks/use-clock';
import { useIsWide } from '@/hooks/use-layout';
import { useMarkEpisodes } from '@/hooks/use-mark-episodes';
import { useSeasonSelection } from './use-season-selection';
import { useSheetValue } from '@/components/ui/use-sheet-value';
import type { Episode, ItemDetails } from '@/lib/api/generated';
import { getUnwatchedEpisodesUpTo } from '@/lib/progress/episodes';

import { EpisodeRow } from './episode-row';
import { EpisodeSheet } from './episode-sheet';
import { EpisodesHeader } from './episodes-header';
import { ItemOverview } from './item-overview';
import { ItemSections } from './item-sections';

interface ItemContentProps {
  item: ItemDetails;
  query: ItemQuery;
  scrollOffset: SharedValue<number>;
}

export function ItemContent({ item, query, scrollOffset }: ItemContentProps): ReactElement {
  const listRef = useRef<FlashListRef<Episode>>(null);
  const dateContext = useDateContext();
  const season = useSeasonSelection(item);
  const markEpisodes = useMarkEpisodes(item);
  const episodeSheet = useSheetValue<Episode>();
  const [lastMarkedId, setLastMarkedId] = useState<string | null>(null);
  const hasEpisodeColumn = useIsWide() && item.episodes.length > 0;

  const toggleEpisode = useCallback(
    (episode: Episode) => {
      markEpisodes([episode], !episode.isDone);
      setLastMarkedId(episode.id);
    },
    [markEpisodes],
  );

  const renderEpisode = (episode: Episode, index: number): ReactElement => {
    const skippedEpisodes =
      episode.id === lastMarkedId && episode.isDone
        ? getUnwatchedEpisodesUpTo(item.episodes, episode, dateContext.today)
        : [];
    return (
      <EpisodeRow
        episode={episode}
        dateContext={dateContext}
        isFirst={index === 0}
        isLast={index === season.episodes.length - 1}
        onToggle={toggleEpisode}
        onOpen={episodeSheet.open}
        onMarkUpTo={
          skippedEpisodes.length > 0 ? () => markEpisodes(skippedEpisodes, true) : undefined
        }
      />
    );
  };

  const episodesHeader = (
    <EpisodesHeader
      show={item}
      season={season}
      onScrollToIndex={(index) => listRef.current?.scrollToIndex({ index, viewPosition: 0.5 })}
    />
  );
  const sections = <ItemSections item={item} query={query} />;

  return (
    <>
      <DetailsLayout
        artworkUrl={item.coverUrl}
        scrollOffset={scrollOffset}
        onRefresh={query.refetch}
        list={{
          listRef,
          items: season.episodes,
          renderItem: renderEpisode,
          header: episodesHeader,
          footer: !hasEpisodeColumn && sections,
        }}
      >
        <ItemOverview item={item} error={query.error} />
        {hasEpisodeColumn && sections}
      </DetailsLayout>
      {episodeSheet.value && (
        <EpisodeSheet
          show={item}
          episode={episodeSheet.value}
          isOpen={episodeSheet.isOpen}
          onClose={episodeSheet.close}
        />
      )}
    </>
  );
}
