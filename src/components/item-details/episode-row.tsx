import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { CheckCircle } from '@/components/ui/check-circle';
import { Chip } from '@/components/ui/chip';
import { MetaLine } from '@/components/ui/meta-line';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import type { Episode } from '@/lib/api/generated';
import {
  formatDate,
  formatDayDistance,
  formatImminentDay,
  formatTime,
  type DateContext,
} from '@/lib/format/dates';
import { formatEpisodeCode, UNDATED_LABEL } from '@/lib/format/releases';
import { isMarkable } from '@/lib/progress/episodes';
import { RADIUS, SPACE } from '@/lib/theme/metrics';

const styles = StyleSheet.create({
  cell: { paddingLeft: SPACE.lg, paddingRight: 11 },
  firstCell: { paddingTop: 6, borderTopLeftRadius: RADIUS.xl, borderTopRightRadius: RADIUS.xl },
  lastCell: {
    paddingBottom: 6,
    borderBottomLeftRadius: RADIUS.xl,
    borderBottomRightRadius: RADIUS.xl,
  },
  // FlashList positions cells to within a point, which would show the page between two rows.
  gapFill: { position: 'absolute', left: 0, right: 0, bottom: -2, height: 3 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: 9,
  },
  number: { minWidth: 22, fontVariant: ['tabular-nums'] },
  text: { flex: 1, gap: 3 },
  checkbox: { alignSelf: 'stretch', alignItems: 'center' },
  dayDistance: { maxWidth: '35%', paddingRight: 5 },
  action: { paddingRight: 5, paddingBottom: SPACE.xs },
});

interface EpisodeDateProps {
  episode: Episode;
  dateContext: DateContext;
}

function EpisodeDate({ episode: { date, time }, dateContext }: EpisodeDateProps): ReactElement {
  if (date === null) return <MetaLine text={UNDATED_LABEL} />;
  const imminentDay = formatImminentDay(date, dateContext.today);
  if (!imminentDay) return <MetaLine text={formatDate(date, dateContext)} />;
  return (
    <MetaLine
      chip={<Chip tone="amber" label={imminentDay} />}
      text={time && formatTime(time, dateContext)}
    />
  );
}

interface EpisodeRowProps extends EpisodeDateProps {
  isFirst: boolean;
  isLast: boolean;
  onToggle: (episode: Episode) => void;
  onOpen: (episode: Episode) => void;
  /** Shows the "Mark up to here" button. */
  onMarkUpTo?: () => void;
}

export const EpisodeRow = memo(function EpisodeRow({
  episode,
  dateContext,
  isFirst,
  isLast,
  onToggle,
  onOpen,
  onMarkUpTo,
}: EpisodeRowProps): ReactElement {
  const colors = useColors();
  const { date } = episode;
  const { today } = dateContext;
  const hasCheckbox = episode.isDone || isMarkable(episode, today);

  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
        { backgroundColor: colors.surface },
      ]}
    >
      {!isLast && <View style={[styles.gapFill, { backgroundColor: colors.surface }]} />}
      <View style={styles.row}>
        <Pressable
          hasText
          feedback="opacity"
          accessibilityHint={hasCheckbox ? 'Shows more ways to mark episodes' : undefined}
          disabled={!hasCheckbox}
          onPress={() => onOpen(episode)}
          style={styles.content}
        >
          {episode.number !== null && (
            <Text font="semibold" color="textMuted" style={styles.number}>
              {episode.number}
            </Text>
          )}
          <View style={styles.text}>
            <Text variant="rowTitle" numberOfLines={3}>
              {episode.title}
            </Text>
            <EpisodeDate episode={episode} dateContext={dateContext} />
          </View>
        </Pressable>
        {hasCheckbox && (
          <Pressable
            role="checkbox"
            accessibilityLabel={`${formatEpisodeCode(episode.season, episode.number)}, ${episode.title}`}
            aria-checked={episode.isDone}
            onPress={() => onToggle(episode)}
            style={styles.checkbox}
          >
            <CheckCircle isChecked={episode.isDone} />
          </Pressable>
        )}
        {!hasCheckbox && date !== null && !formatImminentDay(date, today) && (
          <Text variant="meta" textAlign="right" style={styles.dayDistance}>
            {formatDayDistance(date, today)}
          </Text>
        )}
      </View>
      {onMarkUpTo && (
        <View style={styles.action}>
          <Button
            variant="secondary"
            size="small"
            icon="checkAll"
            label="Mark up to here"
            onPress={onMarkUpTo}
          />
        </View>
      )}
    </View>
  );
});
