import type { ThemeName } from '@/lib/api/generated';

export interface SystemTheme {
  /** Applies the app's theme to what the system draws: the root view, menus and scroll indicators. */
  applyTheme(themeName: ThemeName): void;
}
