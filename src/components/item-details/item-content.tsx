import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { DetailsLayout } from '@/components/details/details-layout';
import { MissingDetails } from '@/components/details/missing-details';
import { SectionHeader } from '@/components/ui/section-header';
import { useSheetValue } from '@/components/ui/use-sheet-value';
import { useEpisodeDetails } from '@/hooks/queries/use-episode-details';
import type { ItemQuery } from '@/hooks/queries/use-item';
import { useDateContext, useNow } from '@/hooks/use-clock';
import { useIsWide } from '@/hooks/use-layout';
import { useMarkEpisodes } from '@/hooks/use-mark-episodes';
import type { Episode, ItemDetails } from '@/lib/api/generated';
import { listTimelineEntries } from '@/lib/format/timeline';
import { findNextEpisode, isRegularEpisode } from '@/lib/progress/episodes';

import { CompletionOverlay } from './completion-overlay';
import { CreditsSheet } from './credits-sheet';
import { EpisodeRow } from './episode-row';
import { EpisodeSheet } from './episode-sheet';
import { EpisodesHeader } from './episodes-header';
import { ItemOverview } from './item-overview';
import { ItemSections } from './item-sections';
import { NextEpisodeCard } from './next-episode-card';
import { ReleaseTimeline } from './release-timeline';
import type { SeasonSelection } from './use-item-with-season';

interface ItemContentProps {
  item: ItemDetails;
  query: ItemQuery;
  season: SeasonSelection;
  scrollOffset: SharedValue<number>;
}

export function ItemContent({ item, query, season, scrollOffset }: ItemContentProps): ReactElement {
  const listRef = useRef<FlashListRef<Episode>>(null);
  const dateContext = useDateContext();
  const isWide = useIsWide();
  const markEpisodes = useMarkEpisodes(item);
  const detailsById = useEpisodeDetails(item.id, season.key);
  const { open: openSheet, ...episodeSheet } = useSheetValue<Episode>();
  const [revealedIds, setRevealedIds] = useState<string[]>([]);
  const [isCreditsSheetOpen, setIsCreditsSheetOpen] = useState(false);
  const timelineEntries = listTimelineEntries(item, useNow(), dateContext);
  const nextEpisodeId = findNextEpisode(item)?.id;
  const hasEpisodes = item.episodes.length > 0;
  const hasEpisodeColumn = isWide && hasEpisodes;
  const hasTimelineColumn = isWide && !hasEpisodes && timelineEntries.length > 0;

  const toggleEpisode = useCallback(
    (episode: Episode) => markEpisodes([episode], !episode.isDone),
    [markEpisodes],
  );
  const openCreditsSheet = useCallback(() => setIsCreditsSheetOpen(true), []);
  const openEpisode = useCallback(
    (episode: Episode) => {
      setRevealedIds((ids) => [...ids, episode.id]);
      openSheet(episode);
    },
    [openSheet],
  );

  const scrollToEpisode = async (index: number): Promise<void> => {
    const position = { index, viewPosition: 0.5 };
    await listRef.current?.scrollToIndex(position);
    // The rows measured there change the estimated height of all the skipped ones.
    await listRef.current?.scrollToIndex(position);
  };

  const renderEpisode = (episode: Episode, index: number): ReactElement => (
    <EpisodeRow
      episode={episode}
      details={detailsById[episode.id]}
      dateContext={dateContext}
      isBlurred={
        !episode.isDone && episode.id !== nextEpisodeId && !revealedIds.includes(episode.id)
      }
      isFirst={index === 0}
      isLast={index === season.episodes.length - 1}
      onToggle={toggleEpisode}
      onOpen={openEpisode}
    />
  );

  const timeline = <ReleaseTimeline entries={timelineEntries} />;
  const sections = <ItemSections item={item} query={query} onShowCredits={openCreditsSheet} />;
  const header = (
    <>
      {hasTimelineColumn && <SectionHeader title="Dates" />}
      {hasTimelineColumn && timeline}
      <EpisodesHeader
        show={item}
        season={season}
        onScrollToIndex={(index) => void scrollToEpisode(index)}
      />
      {season.omittedSeason && <MissingDetails isSection query={query} />}
    </>
  );

  return (
    <>
      <DetailsLayout
        artwork={item}
        scrollOffset={scrollOffset}
        query={query}
        list={{
          listRef,
          items: season.episodes,
          renderItem: renderEpisode,
          header,
          footer: !hasEpisodeColumn && sections,
        }}
      >
        <ItemOverview item={item}>
          {item.episodes.some(isRegularEpisode) && (
            <NextEpisodeCard show={item} onOpen={openEpisode} />
          )}
          {!hasTimelineColumn && timeline}
        </ItemOverview>
        {hasEpisodeColumn && sections}
      </DetailsLayout>
      <CompletionOverlay item={item} />
      <CreditsSheet
        item={item}
        isOpen={isCreditsSheetOpen}
        onClose={() => setIsCreditsSheetOpen(false)}
      />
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
