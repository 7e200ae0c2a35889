import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/lib/theme/metrics';

/** Returns the padding after scrolling content. The tab bar, where present, covers the inset. */
export function useBottomPadding(): number {
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return SPACE.xl + (hasTabBar ? 0 : insets.bottom);
}
