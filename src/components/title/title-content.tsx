import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { DetailsLayout } from '@/components/details/details-layout';
import { useDateContext } from '@/hooks/use-date-context';
import type { ItemQuery } from '@/hooks/use-item';
import { useIsWide } from '@/hooks/use-layout';
import { useMarkEpisodes } from '@/hooks/use-mark-episodes';
import { useSeasonSelection } from '@/hooks/use-season-selection';
import { useSheetValue } from '@/hooks/use-sheet-value';
import type { Episode, ItemDetails } from '@/lib/api/generated';
import { getUnwatchedEpisodesUpTo } from '@/lib/progress/episodes';

import { EpisodeRow } from './episode-row';
import { EpisodeSheet } from './episode-sheet';
import { EpisodesHeader } from './episodes-header';
import { TitleOverview } from './title-overview';
import { TitleSections } from './title-sections';

interface TitleContentProps {
  item: ItemDetails;
  query: ItemQuery;
  scrollOffset: SharedValue<number>;
}

export function TitleContent({ item, query, scrollOffset }: TitleContentProps): ReactElement {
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
  const sections = <TitleSections item={item} query={query} />;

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
        <TitleOverview item={item} error={query.error} />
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
