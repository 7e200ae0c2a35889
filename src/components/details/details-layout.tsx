import { cloneElement, useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, XStack } from 'tamagui';

import { ArtworkBackdrop } from '@/components/title/artwork-backdrop';
import { useFloatingHeaderHeight } from '@/components/title/floating-header';
import { useBottomPadding } from '@/hooks/use-bottom-padding';
import { useIsWide } from '@/hooks/use-layout';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { SPACE, TWO_COLUMN_MAX_WIDTH } from '@/lib/theme/metrics';

export interface DetailsListProps extends Pick<ScrollViewProps, 'onScroll' | 'refreshControl'> {
  /** Rendered without the gutter, so that artwork can reach the edges. */
  header?: ReactNode;
}

interface DetailsLayoutProps {
  artworkUrl: string | null;
  scrollOffset: SharedValue<number>;
  onRefresh: () => Promise<unknown>;
  renderList: (listProps: DetailsListProps) => ReactElement;
  /** The list's header, or the left column on a wide screen. */
  children: ReactNode;
}

/** Lays a details page out as one list, or on a wide screen as two columns that scroll separately. */
export function DetailsLayout({
  artworkUrl,
  scrollOffset,
  onRefresh,
  renderList,
  children,
}: DetailsLayoutProps): ReactElement {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const headerHeight = useFloatingHeaderHeight();
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  useEffect(() => scrollOffset.set(0), [isWide, scrollOffset]);

  const backdrop = <ArtworkBackdrop url={artworkUrl} />;
  if (!isWide) {
    return renderList({
      header: (
        <View paddingTop={headerHeight} paddingHorizontal="lg">
          {backdrop}
          {children}
        </View>
      ),
      refreshControl:
        refreshControl && cloneElement(refreshControl, { progressViewOffset: headerHeight }),
      onScroll: ({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.y),
    });
  }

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
            {children}
          </ScrollView>
        </View>
        <View flex={1}>{renderList({})}</View>
      </XStack>
    </>
  );
}
