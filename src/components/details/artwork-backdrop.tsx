import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageFade } from '@/components/ui/page-fade';

const BACKDROP_HEIGHT = 280;
const BLUR_RADIUS = 40;
const FADE_STOPS = [
  // This opacity keeps the status bar legible over the lightest and darkest artwork.
  { offset: 0, opacity: 0.55 },
  { offset: 0.55, opacity: 0.76 },
  { offset: 0.9, opacity: 1 },
];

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
  const insets = useSafeAreaInsets();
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
      <PageFade stops={FADE_STOPS} />
    </View>
  );
}
