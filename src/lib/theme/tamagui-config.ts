import { createFont, createTamagui, createTokens } from '@tamagui/core';

import { THEME_COLORS } from './colors';
import { FONT_FAMILIES } from './fonts';
import { RADIUS, SIZE, SPACE } from './metrics';

export const tamaguiConfig = createTamagui({
  fonts: {
    body: createFont({ family: FONT_FAMILIES.regular, size: { md: 15 }, lineHeight: { md: 22 } }),
  },
  tokens: createTokens({ space: SPACE, size: SIZE, radius: RADIUS, zIndex: {} }),
  themes: THEME_COLORS,
  settings: {
    allowedStyleValues: 'somewhat-strict',
    defaultFont: 'body',
    styleCompat: 'react-native',
    defaultPosition: 'relative',
  },
});

type AppConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  interface TamaguiCustomConfig extends AppConfig {}
}
