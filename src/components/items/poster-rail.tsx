import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { SPACE } from '@/lib/theme/metrics';

const TILE_GAP = 10;

interface PosterRailProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** The width of an item, at whose multiples scrolling stops. */
  snapWidth?: number;
  onEndReached?: () => void;
}

/** A row of tiles or cards that scrolls over the parent's 16-point gutter. */
export function PosterRail<Item>({
  items,
  getKey,
  renderItem,
  snapWidth,
  onEndReached,
}: PosterRailProps<Item>): ReactElement {
  return (
    <FlatList
      horizontal
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={onEndReached}
      snapToInterval={snapWidth && snapWidth + TILE_GAP}
      decelerationRate={snapWidth ? 'fast' : 'normal'}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -SPACE.lg }}
      contentContainerStyle={{ gap: TILE_GAP, paddingHorizontal: SPACE.lg }}
    />
  );
}
