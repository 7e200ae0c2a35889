import { useRef, type ReactElement, type ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, XStack } from 'tamagui';

import { useIsWide } from '@/hooks/use-layout';
import type { ScrollAnchor } from '@/components/ui/use-scroll-anchor';
import { TWO_COLUMN_MAX_WIDTH } from '@/lib/theme/metrics';

import { ArtworkBackdrop } from './artwork-backdrop';
import { DetailsColumn, type DetailsList } from './details-column';
import { useFloatingHeaderHeight } from './floating-header';

interface DetailsLayoutProps<Item> {
  artworkUrl: string | null;
  scrollOffset: SharedValue<number>;
  onRefresh: () => Promise<unknown>;
  /** Its elements remount when they change column, so they must not hold state. */
  list: DetailsList<Item>;
  /** The top of the first column. It stays mounted through a resize, and so do its sheets. */
  children: ReactNode;
}

/** Puts `list` below `children`, or on a wide screen in a second column that scrolls separately. */
export function DetailsLayout<Item extends { id: string }>({
  artworkUrl,
  scrollOffset,
  onRefresh,
  list,
  children,
}: DetailsLayoutProps<Item>): ReactElement {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const headerHeight = useFloatingHeaderHeight();
  const sharedAnchorRef = useRef<ScrollAnchor>(null);
  const backdrop = <ArtworkBackdrop url={artworkUrl} />;

  return (
    <View flex={1} alignItems="center" paddingLeft={insets.left} paddingRight={insets.right}>
      {isWide && backdrop}
      <XStack
        flex={1}
        width="100%"
        maxWidth={TWO_COLUMN_MAX_WIDTH}
        paddingTop={isWide ? headerHeight : 0}
      >
        <DetailsColumn
          {...(isWide ? undefined : list)}
          sharedAnchorRef={sharedAnchorRef}
          topInset={isWide ? 0 : headerHeight}
          onRefresh={onRefresh}
          onScrollOffsetChange={(offset) => scrollOffset.set(offset)}
        >
          {!isWide && backdrop}
          {children}
        </DetailsColumn>
        {isWide && (
          <DetailsColumn {...list} sharedAnchorRef={sharedAnchorRef} onRefresh={onRefresh} />
        )}
      </XStack>
    </View>
  );
}
