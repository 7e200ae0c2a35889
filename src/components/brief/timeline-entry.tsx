import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemRow } from '@/components/items/item-row';
import { Text } from '@/components/ui/text';
import { useDateContext } from '@/hooks/use-clock';
import { useColumnWidth, useHasLargeText } from '@/hooks/use-layout';
import type { TimelineRow } from '@/lib/brief/timeline';
import { formatDate, formatImminentDay } from '@/lib/format/dates';
import { formatShortReleaseName } from '@/lib/format/releases';
import { REGULAR_MIN_WIDTH, SPACE } from '@/lib/theme/metrics';

import { DaysUntil } from './days-until';
import { ReleaseCard } from './release-card';
import { ReleaseRow } from './release-row';
import { useEntryHandlers } from './use-entry-handlers';

const CARD_HEIGHT = 140;
const LINE_COVER_WIDTH = 26;

const styles = StyleSheet.create({
  heading: { paddingTop: 6, paddingBottom: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  stackedRow: { gap: 6 },
  date: { width: 44, marginLeft: -SPACE.xs, alignItems: 'center' },
});

interface DateLabelProps {
  date: string | null;
}

/** A weekday over its day, or one line at large text sizes. A null `date` only keeps the indent. */
function DateLabel({ date }: DateLabelProps): ReactElement | null {
  const context = useDateContext();
  const hasLargeText = useHasLargeText();
  if (date === null) return hasLargeText ? null : <View style={styles.date} />;

  const isImminent = formatImminentDay(date, context.today) !== null;
  if (hasLargeText) {
    return (
      <Text variant="label" color={isImminent ? 'amberText' : 'text'}>
        {formatDate(date, context, 'weekdayShort')}
      </Text>
    );
  }
  return (
    <View accessible aria-label={formatDate(date, context, 'weekdayLong')} style={styles.date}>
      <Text variant="chip" color={isImminent ? 'amberText' : 'textMuted'}>
        {format(parseISO(date), 'EEE')}
      </Text>
      <Text variant="number" color={isImminent ? 'amberText' : 'text'}>
        {format(parseISO(date), 'd')}
      </Text>
    </View>
  );
}

interface TimelineEntryProps {
  row: TimelineRow;
}

function WeightedRelease({ row: { type, entry } }: TimelineEntryProps): ReactElement {
  const { item, openItem } = useEntryHandlers(entry);
  // The date stands beside the row, so a narrow column gives the day count's width to the text.
  const hasDayCount = useColumnWidth() >= REGULAR_MIN_WIDTH;

  if (type === 'line') {
    const name = <Text variant="meta">{formatShortReleaseName(entry)}</Text>;
    return (
      <ItemRow item={item} coverWidth={LINE_COVER_WIDTH} accessory={name} onPress={openItem} />
    );
  }
  if (type === 'card') return <ReleaseCard entry={entry} minHeight={CARD_HEIGHT} />;

  return (
    <ReleaseRow
      entry={entry}
      hasDate={false}
      accessory={hasDayCount && <DaysUntil date={entry.date} />}
    />
  );
}

export const TimelineEntry = memo(function TimelineEntry({
  row,
}: TimelineEntryProps): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <>
      {row.heading ? (
        <Text variant="label" color="textMuted" role="heading" style={styles.heading}>
          {row.heading}
        </Text>
      ) : null}
      <View style={hasLargeText ? styles.stackedRow : styles.row}>
        <DateLabel date={row.isFirstOfDay ? row.entry.date : null} />
        <View style={!hasLargeText && { flex: 1 }}>
          <WeightedRelease row={row} />
        </View>
      </View>
    </>
  );
});
