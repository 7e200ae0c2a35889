import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomPadding } from '@/hooks/use-bottom-padding';
import { useDateContext } from '@/hooks/use-date-context';
import { useMarkEpisodes } from '@/hooks/use-mark-episodes';
import type { SeasonSelection } from '@/hooks/use-season-selection';
import type { Episode, ItemDetails } from '@/lib/api/generated';
import { getUnwatchedEpisodesUpTo } from '@/lib/progress/episodes';
import { SPACE } from '@/lib/theme/metrics';

import { EpisodeRow } from './episode-row';
import { EpisodeSheet } from './episode-sheet';
import { EpisodesHeader } from './episodes-header';

const GUTTER_STYLE = { paddingHorizontal: SPACE.lg };

interface EpisodeListProps extends Pick<FlashListProps<Episode>, 'onScroll' | 'refreshControl'> {
  item: ItemDetails;
  season: SeasonSelection;
  /** Rendered without the gutter, so that artwork can reach the edges. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** The virtualized episodes of one season. An item without episodes shows `header` and `footer` only. */
export function EpisodeList({
  item,
  season,
  header,
  footer,
  ...listProps
}: EpisodeListProps): ReactElement {
  const listRef = useRef<FlashListRef<Episode>>(null);
  const dateContext = useDateContext();
  const paddingBottom = useBottomPadding();
  const markEpisodes = useMarkEpisodes(item);
  const [lastMarkedId, setLastMarkedId] = useState<string | null>(null);
  // The episode outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState<{ episode: Episode; isOpen: boolean } | null>(null);

  const openSheet = useCallback((episode: Episode) => setSheet({ episode, isOpen: true }), []);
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
      <View style={GUTTER_STYLE}>
        <EpisodeRow
          episode={episode}
          dateContext={dateContext}
          isFirst={index === 0}
          isLast={index === season.episodes.length - 1}
          onToggle={toggleEpisode}
          onOpen={openSheet}
          onMarkUpTo={
            skippedEpisodes.length > 0 ? () => markEpisodes(skippedEpisodes, true) : undefined
          }
        />
      </View>
    );
  };

  return (
    <>
      <FlashList
        ref={listRef}
        data={season.episodes}
        keyExtractor={(episode) => episode.id}
        renderItem={({ item: episode, index }) => renderEpisode(episode, index)}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            {header}
            <View style={GUTTER_STYLE}>
              <EpisodesHeader
                show={item}
                season={season}
                onScrollToIndex={(index) =>
                  listRef.current?.scrollToIndex({ index, viewPosition: 0.5 })
                }
              />
            </View>
          </>
        }
        ListFooterComponent={<View style={GUTTER_STYLE}>{footer}</View>}
        contentContainerStyle={{ paddingBottom }}
        scrollEventThrottle={16}
        {...listProps}
      />
      {sheet && (
        <EpisodeSheet
          show={item}
          {...sheet}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}
