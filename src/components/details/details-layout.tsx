import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncBanner } from '@/components/offline/sync-banner';
import type { BackdropArtwork } from '@/components/ui/backdrop';
import type { ScrollAnchor } from '@/components/ui/use-scroll-anchor';
import { useIsWide } from '@/hooks/use-layout';
import { SPACE, TWO_COLUMN_MAX_WIDTH } from '@/lib/theme/metrics';

import { ArtworkBackdrop } from './artwork-backdrop';
import { BackdropMask } from './backdrop-mask';
import { DetailsColumn, type DetailsList } from './details-column';
import { useHeroMetrics } from './use-hero-metrics';

interface DetailsLayoutProps<Item> {
  artwork: BackdropArtwork;
  /** Receives the offset of the column that has scrolled farther. */
  scrollOffset: SharedValue<number>;
  query: { error: Error | null; refetch: () => Promise<unknown> };
  /** Its elements remount when they change column, so they must not hold state. */
  list: DetailsList<Item>;
  /** The top of the first column. It stays mounted through a resize, and so do its sheets. */
  children: ReactNode;
}

/** Puts `list` below `children`, or on a wide screen in a second column that scrolls separately. */
export function DetailsLayout<Item extends { id: string }>({
  artwork,
  scrollOffset,
  query,
  list,
  children,
}: DetailsLayoutProps<Item>): ReactElement {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const { backdropHeight, heroTop } = useHeroMetrics();
  const sharedAnchorRef = useRef<ScrollAnchor>(null);
  const leftOffset = useSharedValue(0);
  const rightOffset = useSharedValue(0);
  // `scrollOffset` can be a frame behind, which would make the parallax shake.
  const backdropOffset = isWide ? scrollOffset : leftOffset;
  const backdrop = <ArtworkBackdrop artwork={artwork} scrollOffset={backdropOffset} />;

  useAnimatedReaction(
    () => Math.max(leftOffset.get(), rightOffset.get()),
    (offset) => scrollOffset.set(offset),
  );

  return (
    <View flex={1} alignItems="center" paddingLeft={insets.left} paddingRight={insets.right}>
      {isWide && (
        <>
          {backdrop}
          <BackdropMask side="left" columnOffset={leftOffset} />
          <BackdropMask side="right" columnOffset={rightOffset} />
        </>
      )}
      <XStack flex={1} width="100%" maxWidth={TWO_COLUMN_MAX_WIDTH}>
        <DetailsColumn
          {...(isWide ? undefined : list)}
          sharedAnchorRef={sharedAnchorRef}
          topInset={heroTop}
          onRefresh={query.refetch}
          scrollOffset={leftOffset}
        >
          {!isWide && backdrop}
          {children}
        </DetailsColumn>
        {isWide && (
          <DetailsColumn
            {...list}
            sharedAnchorRef={sharedAnchorRef}
            topInset={backdropHeight - SPACE.xl}
            onRefresh={query.refetch}
            scrollOffset={rightOffset}
          />
        )}
      </XStack>
      {/* A mark can show or resize the banner, which above the list would move the rows. */}
      <View width="100%" maxWidth={TWO_COLUMN_MAX_WIDTH} paddingHorizontal="lg">
        <SyncBanner
          error={query.error}
          marginTop="sm"
          marginBottom={Math.max(insets.bottom, SPACE.sm)}
        />
      </View>
    </View>
  );
}
