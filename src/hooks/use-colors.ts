import { useThemeName } from '@tamagui/core';

import type { ThemeName } from '@/lib/api/generated';
import { THEME_COLORS, type Colors } from '@/lib/theme/colors';

/** Returns the name of the nearest `Theme`, which over artwork is dark in both appearances. */
export function useActiveThemeName(): ThemeName {
  return useThemeName() === 'light' ? 'light' : 'dark';
}

/** Returns the active theme's color values, for components that do not accept Tamagui tokens. */
export function useColors(): Colors {
  return THEME_COLORS[useActiveThemeName()];
}
