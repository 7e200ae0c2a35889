import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { PageFade } from '@/components/ui/page-fade';

import { useHeroMetrics } from './use-hero-metrics';

// A mask is opaque over its half of the page, and its edge fades over the next quarter.
const STOPS = {
  left: [
    { offset: 2 / 3, opacity: 1 },
    { offset: 1, opacity: 0 },
  ],
  right: [
    { offset: 0, opacity: 0 },
    { offset: 1 / 3, opacity: 1 },
  ],
};

const styles = StyleSheet.create({
  mask: { position: 'absolute', top: 0, width: '75%', pointerEvents: 'none' },
  left: { left: 0 },
  right: { right: 0 },
});

interface BackdropMaskProps {
  side: 'left' | 'right';
  columnOffset: SharedValue<number>;
}

/** Hides the backdrop behind one of two columns as it scrolls. The other column keeps its part. */
export function BackdropMask({ side, columnOffset }: BackdropMaskProps): ReactElement {
  const { backdropHeight, collapseOffset } = useHeroMetrics();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(columnOffset.get(), [0, collapseOffset], [0, 1], 'clamp'),
  }));

  return (
    <Animated.View style={[styles.mask, styles[side], { height: backdropHeight }, animatedStyle]}>
      <PageFade isHorizontal stops={STOPS[side]} />
    </Animated.View>
  );
}
