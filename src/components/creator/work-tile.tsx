import { useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { GRID_GAP } from '@/components/details/details-column';
import { TileTitle } from '@/components/items/tile-title';
import { useItemActions } from '@/components/items/use-item-actions';
import { Cover } from '@/components/ui/cover';
import { createLongPressProps } from '@/components/ui/long-press';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useColumnWidth, useHasLargeText } from '@/hooks/use-layout';
import type { CreatorWork } from '@/lib/api/generated';
import { joinDetails } from '@/lib/format/text';
import { SPACE } from '@/lib/theme/metrics';

const MIN_TILE_WIDTH = 100;
const LARGE_TEXT_MIN_TILE_WIDTH = 136;

interface WorkGrid {
  columnCount: number;
  tileWidth: number;
}

/** Fills one page column with as many tiles in a row as fit. */
export function useWorkGrid(): WorkGrid {
  const minTileWidth = useHasLargeText() ? LARGE_TEXT_MIN_TILE_WIDTH : MIN_TILE_WIDTH;
  const gridWidth = useColumnWidth() - 2 * SPACE.lg + GRID_GAP;
  const columnCount = Math.max(1, Math.floor(gridWidth / (minTileWidth + GRID_GAP)));
  return { columnCount, tileWidth: gridWidth / columnCount - GRID_GAP };
}

interface WorkTileProps {
  work: CreatorWork;
  width: number;
}

export function WorkTile({ work, width }: WorkTileProps): ReactElement {
  const navigation = useNavigation();
  const openActions = useItemActions(work);

  return (
    <Pressable
      hasText
      onPress={() => navigation.navigate('Item', { itemId: work.id })}
      style={{ width, marginBottom: SPACE.lg }}
      {...createLongPressProps(openActions)}
    >
      <Cover url={work.coverUrl} category={work.category} title={work.title} width={width} />
      <YStack gap={2} paddingTop={6}>
        <TileTitle tileWidth={width} numberOfLines={2}>
          {work.title}
        </TileTitle>
        <Text variant="meta" numberOfLines={2}>
          {joinDetails(work.latestRelease?.date?.slice(0, 4) ?? work.year, work.role)}
        </Text>
      </YStack>
    </Pressable>
  );
}
