import { useIsFocused } from '@react-navigation/native';
import { Theme } from '@tamagui/core';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

import { Backdrop, useBackdropImages, type BackdropArtwork } from '@/components/ui/backdrop';
import { PageFade } from '@/components/ui/page-fade';
import { useIsWide } from '@/hooks/use-layout';

import { useHeroMetrics } from './use-hero-metrics';
import { useIsCollapsed } from './use-is-collapsed';

const PARALLAX_RATIO = 0.5;
// It keeps a light status bar legible over a white image.
const STATUS_BAR_STOPS = [
  { offset: 0, opacity: 0.7 },
  { offset: 0.35, opacity: 0.45 },
  { offset: 0.7, opacity: 0.12 },
  { offset: 1, opacity: 0 },
];
const PAGE_STOPS = [
  { offset: 0.6, opacity: 0 },
  { offset: 0.72, opacity: 0.18 },
  { offset: 0.88, opacity: 0.74 },
  { offset: 0.99, opacity: 1 },
];

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  // The fade ends a point below the artwork, so that no edge shows after rounding.
  clip: { position: 'absolute', top: 0, left: 0, right: 0, bottom: 1, overflow: 'hidden' },
});

interface ArtworkBackdropProps {
  artwork: BackdropArtwork;
  scrollOffset: SharedValue<number>;
}

function LightStatusBar({
  scrollOffset,
}: Pick<ArtworkBackdropProps, 'scrollOffset'>): ReactElement | null {
  const isFocused = useIsFocused();
  const isCollapsed = useIsCollapsed(scrollOffset);
  return isFocused && !isCollapsed ? <StatusBar style="light" /> : null;
}

/**
 * Artwork at the top of its parent that fades into the page. In one column it scrolls at half speed
 * and stretches when pulled; behind two columns it stays in position.
 */
export function ArtworkBackdrop({ artwork, scrollOffset }: ArtworkBackdropProps): ReactElement {
  const images = useBackdropImages(artwork);
  const { headerHeight, backdropHeight } = useHeroMetrics();
  const isWide = useIsWide();
  const isStatic = useReducedMotion() || isWide;

  const frameStyle = useAnimatedStyle(() => {
    const overscroll = isStatic ? 0 : Math.max(0, -scrollOffset.get());
    return {
      transform: [{ translateY: -overscroll / 2 }, { scale: 1 + overscroll / backdropHeight }],
    };
  });
  const imageStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: isStatic ? 0 : Math.max(0, scrollOffset.get()) * PARALLAX_RATIO }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.frame, { height: backdropHeight }, frameStyle]}>
      <View style={styles.clip}>
        <Animated.View style={[StyleSheet.absoluteFill, imageStyle]}>
          <Backdrop {...images} />
        </Animated.View>
      </View>
      <View style={{ height: headerHeight }}>
        <Theme name="dark">
          <PageFade stops={STATUS_BAR_STOPS} />
        </Theme>
      </View>
      <PageFade stops={PAGE_STOPS} />
      <LightStatusBar scrollOffset={scrollOffset} />
    </Animated.View>
  );
}
