import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useHeroMetrics } from './use-hero-metrics';

/** Returns true while `scrollOffset` is at or past the hero's `collapseOffset`. */
export function useIsCollapsed(scrollOffset: SharedValue<number>): boolean {
  const { collapseOffset } = useHeroMetrics();
  const [isCollapsed, setIsCollapsed] = useState(false);
  useAnimatedReaction(
    () => scrollOffset.get() >= collapseOffset,
    (value, previousValue) => {
      if (value !== previousValue) scheduleOnRN(setIsCollapsed, value);
    },
  );
  return isCollapsed;
}
