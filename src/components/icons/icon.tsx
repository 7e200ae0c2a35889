import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import type { ColorName } from '@/lib/theme/colors';

import { GLYPHS, LINE_GLYPHS } from './glyphs';

/** Every `Category` value is also an icon name. */
export type IconName = keyof typeof GLYPHS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Draws the outline glyph, which marks an off state. */
  isOutlined?: boolean;
}

export function Icon({
  name,
  size = 20,
  color = 'text',
  isOutlined = false,
}: IconProps): ReactElement {
  const colors = useColors();
  const Glyph = GLYPHS[name];
  const weight = isOutlined || name in LINE_GLYPHS ? 'bold' : 'fill';

  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} weight={weight} />
    </View>
  );
}
