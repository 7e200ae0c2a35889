import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { DayCount } from '@/components/items/day-count';
import { ItemRow } from '@/components/items/item-row';
import { PosterTile } from '@/components/items/poster-tile';
import { ReleaseLines } from '@/components/items/release-lines';
import { Chip } from '@/components/ui/chip';
import { MetaLine } from '@/components/ui/meta-line';
import { useDateContext } from '@/hooks/use-date-context';
import type { BriefEntry } from '@/lib/api/generated';
import { formatRecentDay } from '@/lib/format/dates';
import { formatShortReleaseName } from '@/lib/format/releases';
import { joinDetails } from '@/lib/format/text';

interface BriefEntryProps {
  entry: BriefEntry;
}

export const BriefRow = memo(function BriefRow({ entry }: BriefEntryProps): ReactElement {
  const navigation = useNavigation();

  return (
    <ItemRow
      item={entry}
      accessory={<DayCount release={entry} />}
      onPress={() => navigation.navigate('Item', { itemId: entry.itemId })}
    >
      <ReleaseLines item={entry} release={entry} />
    </ItemRow>
  );
});

export const BriefTile = memo(function BriefTile({ entry }: BriefEntryProps): ReactElement {
  const navigation = useNavigation();
  const dateContext = useDateContext();
  const releaseName = formatShortReleaseName(entry);

  return (
    <PosterTile item={entry} onPress={() => navigation.navigate('Item', { itemId: entry.itemId })}>
      {entry.date === dateContext.today ? (
        <MetaLine chip={<Chip tone="amber" label="Today" />} text={releaseName} />
      ) : (
        <MetaLine
          text={joinDetails(entry.date && formatRecentDay(entry.date, dateContext), releaseName)}
        />
      )}
    </PosterTile>
  );
});
