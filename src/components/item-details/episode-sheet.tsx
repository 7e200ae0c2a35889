import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { CompletionDateRow } from '@/components/history/completion-date-row';
import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useEpisodeDetails } from '@/hooks/queries/use-episode-details';
import { useDateContext } from '@/hooks/use-clock';
import { useMarkEpisodes, type MarkEpisodes } from '@/hooks/use-mark-episodes';
import type { Episode, ItemDetails } from '@/lib/api/generated';
import { formatEpisodeFacts } from '@/lib/format/episodes';
import { formatEpisodeCode } from '@/lib/format/releases';
import { formatCount, joinDetails } from '@/lib/format/text';
import {
  countUnwatchedEpisodes,
  filterUnwatchedSeasons,
  getUnwatchedEpisodesUpTo,
  isMarkable,
  isRegularEpisode,
} from '@/lib/progress/episodes';
import { getSeasonKey } from '@/lib/progress/seasons';

import { EpisodeStill } from './episode-still';

interface EpisodeSheetProps {
  show: ItemDetails;
  episode: Episode;
  isOpen: boolean;
  onClose: () => void;
}

export function EpisodeSheet({ show, episode, isOpen, onClose }: EpisodeSheetProps): ReactElement {
  const dateContext = useDateContext();
  const markEpisodes = useMarkEpisodes(show);
  const details = useEpisodeDetails(show.id, getSeasonKey(episode))[episode.id];
  const unwatchedEpisodes = getUnwatchedEpisodesUpTo(show.episodes, episode, dateContext.today);
  const earlierSeasons = filterUnwatchedSeasons(show.omittedSeasons).filter(
    ({ season }) => isRegularEpisode(episode) && season < episode.season,
  );
  const unwatchedCount = unwatchedEpisodes.length + countUnwatchedEpisodes(earlierSeasons);
  const hasEarlierEpisodes =
    earlierSeasons.length > 0 || unwatchedEpisodes.some(({ id }) => id !== episode.id);
  const description = joinDetails(
    formatEpisodeCode(episode.season, episode.number),
    formatEpisodeFacts(episode, details, dateContext, 'weekdayLong'),
  );

  const closeAndMark: MarkEpisodes = (...selection) => {
    onClose();
    markEpisodes(...selection);
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={episode.title} description={description}>
      {details?.stillUrl ? <EpisodeStill url={details.stillUrl} width="100%" /> : null}
      {details?.summary ? <Text>{details.summary}</Text> : null}
      {(episode.isDone || isMarkable(episode, dateContext.today)) && (
        <View>
          <SettingsRow
            icon={episode.isDone ? 'close' : 'check'}
            label={episode.isDone ? 'Mark as unwatched' : 'Mark as watched'}
            trailing={null}
            onPress={() => closeAndMark([episode], !episode.isDone)}
          />
          <CompletionDateRow item={show} episode={episode} onSaved={onClose} />
          {hasEarlierEpisodes && (
            <SettingsRow
              icon="checkAll"
              label="Mark up to here"
              description={formatCount(unwatchedCount, 'unwatched episode')}
              trailing={null}
              onPress={() => closeAndMark(unwatchedEpisodes, true, earlierSeasons)}
            />
          )}
        </View>
      )}
    </Sheet>
  );
}
