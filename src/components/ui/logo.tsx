import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '@/hooks/use-colors';

interface LogoProps {
  size?: number;
}

export function Logo({ size = 44 }: LogoProps): ReactElement {
  const colors = useColors();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path d="M12 33a20 20 0 0 1 40 0z" fill={colors.amber} />
      <Rect x={6} y={37} width={52} height={6} rx={3} fill={colors.accent} />
      <Rect x={19} y={47} width={26} height={6} rx={3} fill={colors.accent} />
    </Svg>
  );
}
