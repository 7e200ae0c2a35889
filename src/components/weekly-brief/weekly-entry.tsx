import type { ReactElement } from 'react';

import { useEntryHandlers } from '@/components/brief/use-entry-handlers';
import { DayCount } from '@/components/items/day-count';
import { ItemRow } from '@/components/items/item-row';
import { PosterTile } from '@/components/items/poster-tile';
import { ReleaseLines } from '@/components/items/release-lines';
import { MetaLine } from '@/components/ui/meta-line';
import type { BriefEntry } from '@/lib/api/generated';
import { formatTileDetail } from '@/lib/format/brief';

interface WeeklyEntryProps {
  entry: BriefEntry;
}

export function WeeklyRow({ entry }: WeeklyEntryProps): ReactElement {
  const { item, openItem } = useEntryHandlers(entry);

  return (
    <ItemRow item={item} accessory={<DayCount release={entry} />} onPress={openItem}>
      <ReleaseLines item={entry} release={entry} />
    </ItemRow>
  );
}

export function WeeklyTile({ entry }: WeeklyEntryProps): ReactElement {
  const { item, openItem } = useEntryHandlers(entry);

  return (
    <PosterTile item={item} onPress={openItem}>
      <MetaLine text={formatTileDetail(entry)} />
    </PosterTile>
  );
}
