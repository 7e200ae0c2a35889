import { TamaguiProvider, Theme } from '@tamagui/core';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, Platform } from 'react-native';

import type { ThemeName } from '@/lib/api/generated';
import { THEME_COLORS } from '@/lib/theme/colors';
import { tamaguiConfig } from '@/lib/theme/tamagui-config';

interface ThemeProviderProps {
  themeName: ThemeName;
  children: ReactNode;
}

export function ThemeProvider({ themeName, children }: ThemeProviderProps): ReactElement {
  useEffect(() => {
    // The root view shows behind the app during rotation and screen transitions.
    void setBackgroundColorAsync(THEME_COLORS[themeName].background);
    // Scroll indicators, menus and system sheets would otherwise follow the phone's theme.
    if (Platform.OS !== 'web') Appearance.setColorScheme(themeName);
  }, [themeName]);

  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      <Theme name={themeName}>{children}</Theme>
    </TamaguiProvider>
  );
}
