import { Theme } from '@tamagui/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icons/icon';
import type { Category } from '@/lib/api/generated';
import { THEME_COLORS } from '@/lib/theme/colors';

import { useImageSource, type ImageSourceProps } from './use-image-source';

const BLUR_RADIUS = 28;
const ICON_SIZE = 132;

const styles = StyleSheet.create({
  backdrop: {
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: THEME_COLORS.dark.surfaceRaised,
  },
  // A blurred image fades at its edges, so they are kept outside the backdrop.
  blurredCover: { position: 'absolute', inset: -2 * BLUR_RADIUS, opacity: 0.62 },
  icon: { position: 'absolute', top: '8%', right: '7%', transform: [{ rotate: '-10deg' }] },
});

export interface BackdropArtwork {
  backdropUrl: string | null;
  coverUrl: string | null;
  category: Category;
}

interface BackdropImages {
  backdrop: ImageSourceProps | null;
  cover: ImageSourceProps | null;
  category: Category;
}

/** Returns the images of `artwork` that exist and have not failed to load. */
export function useBackdropImages(artwork: BackdropArtwork): BackdropImages {
  return {
    backdrop: useImageSource(artwork.backdropUrl),
    cover: useImageSource(artwork.coverUrl),
    category: artwork.category,
  };
}

/**
 * Covers its parent with the backdrop, else the blurred cover, else the category's icon on a dark
 * fill. Its props are the result of `useBackdropImages`.
 */
export function Backdrop({ backdrop, cover, category }: BackdropImages): ReactElement {
  function renderArtwork(): ReactElement {
    if (backdrop) return <Image {...backdrop} style={StyleSheet.absoluteFill} />;
    if (cover) return <Image {...cover} blurRadius={BLUR_RADIUS} style={styles.blurredCover} />;
    return (
      <View style={styles.icon}>
        <Theme name="dark">
          <Icon name={category} size={ICON_SIZE} color="control" />
        </Theme>
      </View>
    );
  }

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      {renderArtwork()}
    </View>
  );
}
