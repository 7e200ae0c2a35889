import { cloneElement, useEffect, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, XStack } from 'tamagui';

import { useBottomPadding } from '@/hooks/use-bottom-padding';
import type { ItemQuery } from '@/hooks/use-item';
import { useIsWide } from '@/hooks/use-layout';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { useSeasonSelection } from '@/hooks/use-season-selection';
import type { ItemDetails } from '@/lib/api/generated';
import { SPACE, TWO_COLUMN_MAX_WIDTH } from '@/lib/theme/metrics';

import { ArtworkBackdrop } from './artwork-backdrop';
import { EpisodeList } from './episode-list';
import { useFloatingHeaderHeight } from './floating-header';
import { TitleOverview } from './title-overview';
import { TitleSections } from './title-sections';

interface TitleContentProps {
  item: ItemDetails;
  query: ItemQuery;
  scrollOffset: SharedValue<number>;
}

/** Lays the page out as one list, or on a wide screen as two columns that scroll separately. */
export function TitleContent({ item, query, scrollOffset }: TitleContentProps): ReactElement {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const headerHeight = useFloatingHeaderHeight();
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(query.refetch);
  const season = useSeasonSelection(item);
  useEffect(() => scrollOffset.set(0), [isWide, scrollOffset]);

  const backdrop = <ArtworkBackdrop url={item.coverUrl} />;
  const overview = <TitleOverview item={item} error={query.error} />;
  const sections = <TitleSections item={item} query={query} />;

  if (!isWide) {
    return (
      <EpisodeList
        item={item}
        season={season}
        header={
          <View paddingTop={headerHeight} paddingHorizontal="lg">
            {backdrop}
            {overview}
          </View>
        }
        footer={sections}
        refreshControl={
          refreshControl && cloneElement(refreshControl, { progressViewOffset: headerHeight })
        }
        onScroll={({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.y)}
      />
    );
  }

  const hasEpisodes = item.episodes.length > 0;
  return (
    <>
      {backdrop}
      <XStack
        flex={1}
        width="100%"
        maxWidth={TWO_COLUMN_MAX_WIDTH}
        alignSelf="center"
        paddingTop={headerHeight}
        paddingLeft={insets.left}
        paddingRight={insets.right}
      >
        <View flex={1}>
          <ScrollView
            refreshControl={refreshControl}
            contentContainerStyle={{ paddingLeft: SPACE.lg, paddingRight: SPACE.md, paddingBottom }}
          >
            {overview}
            {hasEpisodes && sections}
          </ScrollView>
        </View>
        <View flex={1}>
          <EpisodeList item={item} season={season} footer={!hasEpisodes && sections} />
        </View>
      </XStack>
    </>
  );
}
