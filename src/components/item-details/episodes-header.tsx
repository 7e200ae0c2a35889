import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { Button, type Action } from '@/components/ui/button';
import { PillTabs } from '@/components/ui/pill-tabs';
import { SectionHeader } from '@/components/ui/section-header';
import { useToday } from '@/hooks/use-clock';
import { useMarkEpisodes } from '@/hooks/use-mark-episodes';
import type { Episode, ItemDetails } from '@/lib/api/generated';
import { filterUnwatchedSeasons, getUnwatchedEpisodes } from '@/lib/progress/episodes';
import { listSeasonKeys } from '@/lib/progress/seasons';

import type { SeasonSelection } from './use-item-with-season';
import { ViewerProgress } from './viewer-progress';

const JUMP_MIN_INDEX = 15;

/** Falls back to the last episode, so that no mark adds or removes the button above the rows. */
function getJumpIndex({ progress }: ItemDetails, episodes: Episode[]): number {
  const nextIndex = episodes.findIndex(({ id }) => id === progress.nextEpisode?.id);
  return nextIndex >= JUMP_MIN_INDEX ? nextIndex : episodes.length - 1;
}

interface EpisodesHeaderProps {
  show: ItemDetails;
  season: SeasonSelection;
  onScrollToIndex: (index: number) => void;
}

export function EpisodesHeader({
  show,
  season,
  onScrollToIndex,
}: EpisodesHeaderProps): ReactElement | null {
  const today = useToday();
  const markEpisodes = useMarkEpisodes(show);
  if (season.key === null) return null;

  const jumpIndex = getJumpIndex(show, season.episodes);
  const jumpNumber = season.episodes[jumpIndex]?.number;
  const tabs = listSeasonKeys(show).map((value) => ({
    value,
    label: value === 'specials' ? 'Specials' : `Season ${value}`,
  }));

  const getSeasonAction = (): Action | undefined => {
    const subject = season.key === 'specials' ? 'specials' : 'season';
    const unwatchedEpisodes = getUnwatchedEpisodes(season.episodes, today);
    const unwatchedSeasons = filterUnwatchedSeasons(
      season.omittedSeason ? [season.omittedSeason] : [],
    );
    if (unwatchedEpisodes.length + unwatchedSeasons.length > 0) {
      return {
        label: `Mark ${subject}`,
        onPress: () => markEpisodes(unwatchedEpisodes, true, unwatchedSeasons),
      };
    }
    const watchedEpisodes = season.episodes.filter((episode) => episode.isDone);
    if (watchedEpisodes.length === 0) return undefined;
    return { label: `Unmark ${subject}`, onPress: () => markEpisodes(watchedEpisodes, false) };
  };

  return (
    <View paddingBottom="sm">
      <SectionHeader title="Episodes" action={getSeasonAction()} />
      <ViewerProgress show={show} />
      {tabs.some(({ value }) => value !== 1) && (
        <PillTabs
          accessibilityLabel="Seasons"
          options={tabs}
          value={season.key}
          onChange={season.setKey}
        />
      )}
      {season.key !== 'specials' && jumpIndex >= JUMP_MIN_INDEX && (
        <Button
          variant="plain"
          size="small"
          icon="chevronDown"
          label={`Jump to episode ${jumpNumber}`}
          onPress={() => onScrollToIndex(jumpIndex)}
        />
      )}
    </View>
  );
}
