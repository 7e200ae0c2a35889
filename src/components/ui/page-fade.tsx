import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/hooks/use-colors';
import type { ColorName } from '@/lib/theme/colors';

interface PageFadeProps {
  /** The opacity of `color` at each `offset`, from 0 at the top to 1 at the bottom. */
  stops: readonly { offset: number; opacity: number }[];
  color?: ColorName;
  /** Runs from 0 at the left to 1 at the right instead. */
  isHorizontal?: boolean;
}

/** Covers its parent and fades the artwork below it into the page. */
export function PageFade({
  stops,
  color = 'background',
  isHorizontal = false,
}: PageFadeProps): ReactElement {
  const stopColor = useColors()[color];
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient
          id={gradientId}
          x1="0"
          y1="0"
          x2={isHorizontal ? 1 : 0}
          y2={isHorizontal ? 0 : 1}
        >
          {stops.map(({ offset, opacity }) => (
            <Stop key={offset} offset={offset} stopColor={stopColor} stopOpacity={opacity} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
