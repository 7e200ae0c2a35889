import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Icon } from '@/components/icons/icon';
import { useImageSource } from '@/components/ui/use-image-source';
import { useColors } from '@/hooks/use-colors';
import { useColumnWidth, useHasLargeText } from '@/hooks/use-layout';
import { ARTWORK_SHADOW, RADIUS } from '@/lib/theme/metrics';

const BLUR_RADIUS = 14;
const COLUMN_WIDTH_RATIO = 0.25;

const styles = StyleSheet.create({
  still: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    boxShadow: ARTWORK_SHADOW,
  },
  // A blurred image fades at its edges, so they are kept outside the frame.
  blurredImage: { position: 'absolute', inset: -BLUR_RADIUS },
});

/** Returns the width of a still beside text, or null where large text needs the whole row. */
export function useStillWidth(): number | null {
  const width = Math.round(useColumnWidth() * COLUMN_WIDTH_RATIO);
  return useHasLargeText() ? null : width;
}

interface EpisodeStillProps {
  url: string | null;
  width: DimensionValue;
  isBlurred?: boolean;
}

export function EpisodeStill({ url, width, isBlurred = false }: EpisodeStillProps): ReactElement {
  const colors = useColors();
  const image = useImageSource(url);

  return (
    <View aria-hidden style={[styles.still, { width, backgroundColor: colors.surfaceRaised }]}>
      {image ? (
        <Image
          {...image}
          blurRadius={isBlurred ? BLUR_RADIUS : 0}
          style={isBlurred ? styles.blurredImage : StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="tv" color="textMuted" size={18} />
      )}
    </View>
  );
}
