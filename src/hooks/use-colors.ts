import { useThemeName } from '@tamagui/core';

import { THEME_COLORS, type Colors } from '@/lib/theme/colors';

/** Returns the active theme's color values, for components that do not accept Tamagui tokens. */
export function useColors(): Colors {
  return useThemeName() === 'light' ? THEME_COLORS.light : THEME_COLORS.dark;
}
