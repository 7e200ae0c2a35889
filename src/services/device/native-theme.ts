import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { THEME_COLORS } from '@/lib/theme/colors';

import type { SystemTheme } from '../system-theme';

export const nativeTheme: SystemTheme = {
  applyTheme(themeName) {
    // The root view shows behind the app during rotation and screen transitions.
    void setBackgroundColorAsync(THEME_COLORS[themeName].background);
    Appearance.setColorScheme(themeName);
  },
};
