import { TamaguiProvider, Theme } from '@tamagui/core';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';

import type { ThemeName } from '@/lib/api/generated';
import { tamaguiConfig } from '@/lib/theme/tamagui-config';

interface ThemeProviderProps {
  themeName: ThemeName;
  children: ReactNode;
}

export function ThemeProvider({ themeName, children }: ThemeProviderProps): ReactElement {
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      <Theme name={themeName}>{children}</Theme>
    </TamaguiProvider>
  );
}
