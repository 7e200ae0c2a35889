import type { ThemeName } from '@/lib/api/generated';

const DARK_COLORS = {
  background: '#06151E',
  surface: '#0D222E',
  surfaceRaised: '#15303F',
  control: '#24485C',
  controlThumb: '#FFFFFF',
  text: '#EAF4F9',
  textMuted: '#9DB7C5',
  accent: '#58CFF0',
  onAccent: '#06151E',
  amber: '#FFB938',
  onAmber: '#06151E',
  amberText: '#FFB938',
  onAvatar: '#06151E',
  overlay: '#102836B8',
  onOverlay: '#EAF4F9',
  danger: '#FF7A6B',
} as const;

export type ColorName = keyof typeof DARK_COLORS;
export type Colors = Record<ColorName, `#${string}`>;

const LIGHT_COLORS: Colors = {
  background: '#F2F6F8',
  surface: '#FFFFFF',
  surfaceRaised: '#E1ECF1',
  control: '#C3D6E0',
  controlThumb: '#FFFFFF',
  text: '#09202C',
  textMuted: '#4C6775',
  accent: '#086C8C',
  onAccent: '#FFFFFF',
  amber: '#FFB938',
  onAmber: '#06151E',
  amberText: '#8A5300',
  onAvatar: '#06151E',
  overlay: '#102836B8',
  onOverlay: '#EAF4F9',
  danger: '#C0261B',
};

export const THEME_COLORS: Record<ThemeName, Colors> = { dark: DARK_COLORS, light: LIGHT_COLORS };

/** The fills of people's avatars, the same in both themes. */
export const AVATAR_COLORS = [
  '#C9A7FF',
  '#6FDCA8',
  '#FF9FB2',
  '#8FB4FF',
  '#C6E06B',
  '#FFAE8A',
] as const;
export type AvatarColor = (typeof AVATAR_COLORS)[number];
