import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icons/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useImageSource } from '@/components/ui/use-image-source';
import { useColors } from '@/hooks/use-colors';
import type { CalendarRelease } from '@/lib/api/generated';
import { getMonth } from '@/lib/calendar/month';
import { formatDate, type DateContext } from '@/lib/format/dates';
import type { ColorName } from '@/lib/theme/colors';
import { ARTWORK_SHADOW, RADIUS } from '@/lib/theme/metrics';

export const DAY_CELL_PADDING = 2;
const PAST_DAY_OPACITY = 0.5;

const styles = StyleSheet.create({
  cell: { flex: 1 },
  content: { gap: 3, paddingHorizontal: DAY_CELL_PADDING, paddingBottom: 3 },
  number: {
    alignSelf: 'center',
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: RADIUS.sm,
  },
  tile: {
    aspectRatio: 0.78,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    pointerEvents: 'none',
  },
  count: {
    position: 'absolute',
    right: 5,
    bottom: 6,
    paddingHorizontal: 4,
    borderRadius: RADIUS.sm,
  },
});

interface DayCellProps {
  date: string;
  releases?: CalendarRelease[];
  isSelected: boolean;
  dateContext: DateContext;
  onSelect: (date: string) => void;
}

function getNumberColors({ date, releases, isSelected, dateContext }: DayCellProps): {
  fill?: ColorName;
  content: ColorName;
} {
  if (date === dateContext.today) return { fill: 'amber', content: 'onAmber' };
  if (isSelected) return { fill: 'accent', content: 'onAccent' };
  return { content: releases ? 'text' : 'textMuted' };
}

/** Returns "Today, Friday 8 January, Heist at Noon and 1 more". */
function describeDay({ date, releases = [], dateContext }: DayCellProps): string {
  const title = releases[0]?.title;
  return [
    date === dateContext.today && 'Today',
    formatDate(date, dateContext, 'weekdayLong'),
    releases.length > 1 ? `${title} and ${releases.length - 1} more` : title,
  ]
    .filter(Boolean)
    .join(', ');
}

export const DayCell = memo(function DayCell(props: DayCellProps): ReactElement {
  const { date, releases = [], isSelected, dateContext, onSelect } = props;
  const [release] = releases;
  const colors = useColors();
  const image = useImageSource(release?.coverUrl ?? null);
  const { fill, content } = getNumberColors(props);
  const isEarlierThisMonth =
    date < dateContext.today && getMonth(date) === getMonth(dateContext.today);
  const tileStyle = {
    backgroundColor: release ? colors.control : colors.surface,
    boxShadow: release && ARTWORK_SHADOW,
    opacity: isEarlierThisMonth && !isSelected ? PAST_DAY_OPACITY : 1,
  };

  return (
    <Pressable
      accessibilityLabel={describeDay(props)}
      aria-selected={isSelected}
      style={styles.cell}
      onPress={() => onSelect(date)}
    >
      <View style={styles.content}>
        <View style={[styles.number, fill && { backgroundColor: colors[fill] }]}>
          <Text variant="chip" color={content}>
            {Number(date.slice(-2))}
          </Text>
        </View>
        <View style={[styles.tile, tileStyle]}>
          {image && <Image {...image} style={StyleSheet.absoluteFill} />}
          {release && !image && <Icon name={release.category} size={20} color="text" />}
        </View>
        {releases.length > 1 && (
          <View style={[styles.count, { backgroundColor: colors.background }]}>
            <Text variant="chip">+{releases.length - 1}</Text>
          </View>
        )}
      </View>
    </Pressable>
  );
});
