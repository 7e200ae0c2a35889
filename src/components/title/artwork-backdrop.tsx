import { Image } from 'expo-image';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/hooks/use-colors';

const BACKDROP_HEIGHT = 280;
const BLUR_RADIUS = 40;

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  // A blurred image fades at its edges, so they are kept outside the backdrop.
  image: {
    position: 'absolute',
    top: -2 * BLUR_RADIUS,
    left: -2 * BLUR_RADIUS,
    right: -2 * BLUR_RADIUS,
    bottom: 1,
  },
});

interface ArtworkBackdropProps {
  url: string | null;
}

/** Blurred artwork at the top of its parent that fades into the page. */
export function ArtworkBackdrop({ url }: ArtworkBackdropProps): ReactElement | null {
  const { background } = useColors();
  const insets = useSafeAreaInsets();
  const gradientId = useId();
  if (!url) return null;

  return (
    <View aria-hidden style={[styles.backdrop, { height: insets.top + BACKDROP_HEIGHT }]}>
      <Image
        source={url}
        blurRadius={BLUR_RADIUS}
        cachePolicy="memory-disk"
        accessibilityLabel=""
        style={styles.image}
      />
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={0.3} />
            <Stop offset="0.55" stopColor={background} stopOpacity={0.76} />
            <Stop offset="0.9" stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
