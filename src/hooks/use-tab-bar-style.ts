import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 56;

/** Returns the whole `tabBarStyle`, because a screen's option replaces that of the navigator. */
export function useTabBarStyle(isHidden = false): ViewStyle {
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  return useMemo(
    () => ({ display: isHidden ? 'none' : 'flex', height, borderTopWidth: 0, elevation: 0 }),
    [height, isHidden],
  );
}
