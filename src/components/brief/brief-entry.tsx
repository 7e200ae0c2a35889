import { useNavigation } from '@react-navigation/native';
import { format, parseISO } from 'date-fns';
import { memo, type ReactElement } from 'react';
import { XStack } from 'tamagui';

import { DayCount } from '@/components/items/day-count';
import { ItemRow } from '@/components/items/item-row';
import { PosterTile } from '@/components/items/poster-tile';
import { ReleaseLines } from '@/components/items/release-lines';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-clock';
import { useHasLargeText } from '@/hooks/use-layout';
import type { BriefEntry } from '@/lib/api/generated';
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
  const hasLargeText = useHasLargeText();
  const isToday = entry.date === useToday();
  // "Yesterday" and a release name do not fit in the tile's width.
  const weekday = !isToday && entry.date && format(parseISO(entry.date), 'EEE');

  return (
    <PosterTile item={entry} onPress={() => navigation.navigate('Item', { itemId: entry.itemId })}>
      {/* The margin lets "Streaming" fit beside the chip by using part of the gap between tiles. */}
      <XStack
        flexWrap={hasLargeText ? 'wrap' : 'nowrap'}
        alignItems="center"
        gap={5}
        marginRight={-6}
      >
        {isToday && <Chip tone="amber" label="Today" />}
        <Text
          variant="meta"
          numberOfLines={hasLargeText ? 2 : 1}
          adjustsFontSizeToFit
          minimumFontScale={0.85}
          flexShrink={1}
        >
          {joinDetails(weekday, formatShortReleaseName(entry))}
        </Text>
      </XStack>
    </PosterTile>
  );
});
