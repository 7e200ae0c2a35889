import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { CheckButton } from '@/components/ui/check-button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useEpisodeDetails } from '@/hooks/queries/use-episode-details';
import { useDateContext } from '@/hooks/use-clock';
import { useMarkAiredEpisodes, useMarkEpisodes } from '@/hooks/use-mark-episodes';
import type { Episode, ItemDetails } from '@/lib/api/generated';
import { describeNextEpisode } from '@/lib/format/episodes';
import { findNextEpisode } from '@/lib/progress/episodes';
import { SIZE, SPACE } from '@/lib/theme/metrics';

import { EpisodeStill, useStillWidth } from './episode-still';

const CHECKED_DURATION_MS = 400;

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});

interface NextEpisodeCardProps {
  show: ItemDetails;
  onOpen: (episode: Episode) => void;
}

/** Stays checked for a moment after a mark, although the card has moved to the following episode. */
function NextEpisodeCheck({ show }: Pick<NextEpisodeCardProps, 'show'>): ReactElement | null {
  const markEpisodes = useMarkEpisodes(show);
  const [markedId, setMarkedId] = useState<string | null>(null);
  const { nextEpisode } = show.progress;

  useEffect(() => {
    if (markedId === null) return undefined;
    const timer = setTimeout(() => setMarkedId(null), CHECKED_DURATION_MS);
    return () => clearTimeout(timer);
  }, [markedId]);

  const markNextEpisode = (): void => {
    if (!nextEpisode) return;
    markEpisodes([nextEpisode], true);
    setMarkedId(nextEpisode.id);
  };

  if (!nextEpisode && markedId === null) return null;
  return (
    <CheckButton
      accessibilityLabel="Mark the next episode as watched"
      isChecked={markedId !== null}
      onChange={markNextEpisode}
    />
  );
}

/** No mark changes its height, because that would move the episode list under the user's finger. */
export function NextEpisodeCard({ show, onOpen }: NextEpisodeCardProps): ReactElement {
  const { airedCount, watchedCount } = show.progress;
  const [wasUnstarted] = useState(airedCount > 1 && watchedCount === 0);
  const markAiredEpisodes = useMarkAiredEpisodes(show);
  const stillWidth = useStillWidth();
  const episode = findNextEpisode(show);
  const detailsById = useEpisodeDetails(show.id, episode?.season ?? null);
  const details = episode && detailsById[episode.id];
  const { overline, title, detail } = describeNextEpisode(show, details, useDateContext());

  return (
    <YStack gap={10} padding={10} borderRadius="lg" backgroundColor="surface">
      <XStack alignItems="center" gap="sm">
        <Pressable
          hasText
          feedback="opacity"
          disabled={!episode}
          onPress={() => episode && onOpen(episode)}
          style={styles.content}
        >
          {stillWidth !== null && (
            <EpisodeStill url={details?.stillUrl ?? show.backdropUrl} width={stillWidth + 6} />
          )}
          <YStack flex={1} gap={1}>
            <Text variant="meta" font="semibold" color="accent" numberOfLines={1}>
              {overline}
            </Text>
            <Text variant="rowTitle" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="meta" numberOfLines={1}>
              {detail}
            </Text>
          </YStack>
        </Pressable>
        <View width={SIZE.sm}>
          <NextEpisodeCheck show={show} />
        </View>
      </XStack>
      {wasUnstarted && show.isFollowed && (
        <Button
          variant="secondary"
          size="small"
          icon="checkAll"
          label="I’m caught up"
          isDisabled={watchedCount === airedCount}
          onPress={markAiredEpisodes}
        />
      )}
    </YStack>
  );
}
