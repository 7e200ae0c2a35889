import { THEME_COLORS } from '@/lib/theme/colors';
import type { SystemTheme } from '@/services/system-theme';

export const browserTheme: SystemTheme = {
  applyTheme(themeName) {
    document.body.style.backgroundColor = THEME_COLORS[themeName].background;
  },
};
