import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckButton } from '@/components/ui/check-button';
import { Chip } from '@/components/ui/chip';
import { MetaLine } from '@/components/ui/meta-line';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import type { Episode, EpisodeDetails } from '@/lib/api/generated';
import { countDaysUntil, formatImminentDay, type DateContext } from '@/lib/format/dates';
import { formatEpisodeFacts, formatEpisodeRuntime, formatEpisodeTime } from '@/lib/format/episodes';
import { formatEpisodeCode } from '@/lib/format/releases';
import { formatCount } from '@/lib/format/text';
import { isMarkable } from '@/lib/progress/episodes';
import { RADIUS, SPACE } from '@/lib/theme/metrics';

import { EpisodeStill, useStillWidth } from './episode-still';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.md },
  firstRow: { paddingTop: 6, borderTopLeftRadius: RADIUS.xl, borderTopRightRadius: RADIUS.xl },
  lastRow: {
    paddingBottom: 6,
    borderBottomLeftRadius: RADIUS.xl,
    borderBottomRightRadius: RADIUS.xl,
  },
  // FlashList positions cells to within a point, which would show the page between two rows.
  gapFill: { position: 'absolute', left: 0, right: 0, bottom: -2, height: 3 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: 6,
  },
  text: { flex: 1, gap: 3 },
});

interface EpisodeRowProps {
  episode: Episode;
  /** Undefined until the details of the season have loaded. */
  details: EpisodeDetails | undefined;
  dateContext: DateContext;
  isBlurred: boolean;
  isFirst: boolean;
  isLast: boolean;
  onToggle: (episode: Episode) => void;
  onOpen: (episode: Episode) => void;
}

export const EpisodeRow = memo(function EpisodeRow({
  episode,
  details,
  dateContext,
  isBlurred,
  isFirst,
  isLast,
  onToggle,
  onOpen,
}: EpisodeRowProps): ReactElement {
  const fill = { backgroundColor: useColors().surface };
  const stillWidth = useStillWidth();
  const { season, number, title, date, isDone } = episode;
  const { today } = dateContext;
  const hasCheckbox = isDone || isMarkable(episode, today);
  const imminentDay = date && formatImminentDay(date, today);

  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow, fill]}>
      {!isLast && <View style={[styles.gapFill, fill]} />}
      <Pressable
        hasText
        feedback="opacity"
        accessibilityHint="Shows the summary and more ways to mark episodes"
        onPress={() => onOpen(episode)}
        style={styles.content}
      >
        {stillWidth !== null && (
          <EpisodeStill url={details?.stillUrl ?? null} width={stillWidth} isBlurred={isBlurred} />
        )}
        <View style={styles.text}>
          <Text variant="rowTitle" numberOfLines={3}>
            {number === null ? title : `${number}. ${title}`}
          </Text>
          {imminentDay ? (
            <MetaLine
              chip={<Chip tone="amber" label={imminentDay} />}
              text={formatEpisodeTime(episode, dateContext) ?? formatEpisodeRuntime(details)}
            />
          ) : (
            <MetaLine text={formatEpisodeFacts(episode, details, dateContext)} />
          )}
        </View>
      </Pressable>
      {hasCheckbox && (
        // A reused cell would otherwise animate from the state of its previous episode.
        <CheckButton
          key={episode.id}
          accessibilityLabel={`${formatEpisodeCode(season, number)}, ${title}`}
          isChecked={isDone}
          onChange={() => onToggle(episode)}
        />
      )}
      {!hasCheckbox && date !== null && !imminentDay && (
        <Text variant="meta">{formatCount(countDaysUntil(date, today), 'day')}</Text>
      )}
    </View>
  );
});
