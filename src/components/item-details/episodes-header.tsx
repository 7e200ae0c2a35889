import type { ReactElement } from 'react';
import { View, XStack, YStack } from 'tamagui';

import { Button, type Action } from '@/components/ui/button';
import { PillTabs } from '@/components/ui/pill-tabs';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-clock';
import { useMarkEpisodes } from '@/hooks/use-mark-episodes';
import type { SeasonSelection } from './use-season-selection';
import type { ItemDetails } from '@/lib/api/generated';
import { formatProgress } from '@/lib/format/progress';
import { formatNames } from '@/lib/format/viewing-groups';
import { getUnwatchedEpisodes } from '@/lib/progress/episodes';
import { listSeasonKeys } from '@/lib/progress/seasons';

const JUMP_MIN_INDEX = 15;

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

  const { airedCount, watchedCount, nextEpisode } = show.progress;
  const nextEpisodeIndex = season.episodes.findIndex(({ id }) => id === nextEpisode?.id);
  const tabs = listSeasonKeys(show.episodes).map((value) => ({
    value,
    label: value === 'specials' ? 'Specials' : `Season ${value}`,
  }));

  const getSeasonAction = (): Action | undefined => {
    const subject = season.key === 'specials' ? 'specials' : 'season';
    const unwatchedEpisodes = getUnwatchedEpisodes(season.episodes, today);
    if (unwatchedEpisodes.length > 0) {
      return { label: `Mark ${subject}`, onPress: () => markEpisodes(unwatchedEpisodes, true) };
    }
    const watchedEpisodes = season.episodes.filter((episode) => episode.isDone);
    if (watchedEpisodes.length === 0) return undefined;
    return { label: `Unmark ${subject}`, onPress: () => markEpisodes(watchedEpisodes, false) };
  };

  return (
    <View paddingBottom="sm">
      <SectionHeader title="Episodes" action={getSeasonAction()} />
      {airedCount > 0 && (
        <YStack gap={6} paddingBottom="sm">
          <XStack flexWrap="wrap" columnGap={6}>
            <Text variant="meta" font="semibold" color="text">
              {formatProgress(show.category, show.progress)}
            </Text>
            {show.coViewers.length > 0 && (
              <Text variant="meta">with {formatNames(show.coViewers)}</Text>
            )}
          </XStack>
          <ProgressBar
            value={watchedCount}
            max={airedCount}
            accessibilityLabel="Episodes watched"
          />
        </YStack>
      )}
      <PillTabs
        accessibilityLabel="Seasons"
        options={tabs}
        value={season.key}
        onChange={season.selectKey}
      />
      {nextEpisode && nextEpisodeIndex >= JUMP_MIN_INDEX && (
        <Button
          variant="plain"
          size="small"
          icon="chevronDown"
          label={`Jump to episode ${nextEpisode.number}`}
          onPress={() => onScrollToIndex(nextEpisodeIndex)}
        />
      )}
    </View>
  );
}
