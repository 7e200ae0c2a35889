import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { View, XStack, YStack } from 'tamagui';

import type { DetailsListProps } from '@/components/details/details-layout';
import { Cover } from '@/components/ui/cover';
import { PagingFooter } from '@/components/ui/paging-footer';
import { Pressable } from '@/components/ui/pressable';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useBottomPadding } from '@/hooks/use-bottom-padding';
import { useHasLargeText } from '@/hooks/use-layout';
import { useNextPageRequest, type Paging } from '@/hooks/use-next-page-request';
import type { ItemSummary } from '@/lib/api/generated';
import { splitIntoChunks } from '@/lib/collections';
import { SPACE } from '@/lib/theme/metrics';

const TILE_GAP = 10;
const MIN_TILE_WIDTH = 104;
const LARGE_TEXT_MIN_TILE_WIDTH = 136;

interface WorkTileProps {
  work: ItemSummary;
  width: number;
}

function WorkTile({ work, width }: WorkTileProps): ReactElement {
  const navigation = useNavigation();

  return (
    <Pressable
      hasText
      onPress={() => navigation.navigate('Item', { itemId: work.id })}
      style={{ width, justifyContent: 'flex-start' }}
    >
      <Cover url={work.coverUrl} category={work.category} width={width} />
      <YStack gap={2} paddingTop={6}>
        <Text variant="label" numberOfLines={2}>
          {work.title}
        </Text>
        <Text variant="meta">{work.latestRelease?.date?.slice(0, 4) ?? work.year}</Text>
      </YStack>
    </Pressable>
  );
}

interface ReleasedWorksListProps extends DetailsListProps {
  works: ItemSummary[];
  paging: Paging;
  /** The sections between `header` and the works. */
  children: ReactNode;
  footer: ReactNode;
}

/** A virtualized grid with as many columns as fit its width. */
export function ReleasedWorksList({
  works,
  paging,
  header,
  children,
  footer,
  ...listProps
}: ReleasedWorksListProps): ReactElement {
  const [listWidth, setListWidth] = useState(useWindowDimensions().width);
  const paddingBottom = useBottomPadding();
  const requestNextPage = useNextPageRequest(paging);

  const minTileWidth = useHasLargeText() ? LARGE_TEXT_MIN_TILE_WIDTH : MIN_TILE_WIDTH;
  const gridWidth = listWidth - 2 * SPACE.lg + TILE_GAP;
  const columnCount = Math.max(1, Math.floor(gridWidth / (minTileWidth + TILE_GAP)));
  const tileWidth = gridWidth / columnCount - TILE_GAP;
  const rows = useMemo(() => splitIntoChunks(works, columnCount), [works, columnCount]);

  return (
    <FlashList
      data={rows}
      renderItem={({ item: row }) => (
        <XStack gap={TILE_GAP} paddingHorizontal="lg" paddingBottom="lg">
          {row.map((work, columnIndex) => (
            <WorkTile key={columnIndex} work={work} width={tileWidth} />
          ))}
        </XStack>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          {header}
          <View paddingHorizontal="lg">
            {children}
            {works.length > 0 && <SectionHeader title="Released" />}
          </View>
        </>
      }
      ListFooterComponent={
        <View paddingHorizontal="lg" paddingBottom={paddingBottom}>
          <PagingFooter paging={paging} />
          {footer}
        </View>
      }
      scrollEventThrottle={16}
      onEndReached={requestNextPage}
      onEndReachedThreshold={1.5}
      // A screen that is covered by another can report a width of 0.
      onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width || listWidth)}
      {...listProps}
    />
  );
}
