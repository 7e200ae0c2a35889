import { DefaultTheme, type Theme } from '@react-navigation/native';

import type { ThemeName } from '@/lib/api/generated';
import { THEME_COLORS } from '@/lib/theme/colors';

function createNavigationTheme(themeName: ThemeName): Theme {
  const { accent, background, text } = THEME_COLORS[themeName];
  return {
    dark: themeName === 'dark',
    colors: {
      primary: accent,
      background,
      card: background,
      text,
      border: background,
      notification: accent,
    },
    fonts: DefaultTheme.fonts,
  };
}

export const NAVIGATION_THEMES: Record<ThemeName, Theme> = {
  dark: createNavigationTheme('dark'),
  light: createNavigationTheme('light'),
};
