import { View } from '@tamagui/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icons/icon';
import type { Category } from '@/lib/api/generated';
import { ARTWORK_SHADOW } from '@/lib/theme/metrics';

import { Text } from './text';
import { useImageSource } from './use-image-source';

export const POSTER_HEIGHT_RATIO = 1.5;
const LARGE_COVER_MIN_WIDTH = 80;
const ICON_SIZE_RATIO = 0.4;

export const THUMBNAIL_WIDTH = 52;
export const POSTER_WIDTH = 112;

export function getPosterHeight(width: number): number {
  return width * POSTER_HEIGHT_RATIO;
}

interface CoverProps {
  url: string | null;
  category: Category;
  width?: number;
  /** Shown below the icon of a large cover that has no image. */
  title?: string;
}

/** Artwork at 2:3, or 1:1 for music. A missing or failed image shows the category's icon. */
export function Cover({ url, category, width = THUMBNAIL_WIDTH, title }: CoverProps): ReactElement {
  const image = useImageSource(url);
  const isLarge = width >= LARGE_COVER_MIN_WIDTH;
  const isSquare = category === 'music';

  return (
    <View
      aria-hidden
      width={width}
      height={isSquare ? width : getPosterHeight(width)}
      alignItems="center"
      justifyContent="center"
      gap="xs"
      overflow="hidden"
      borderRadius={isLarge ? 'lg' : 'sm'}
      backgroundColor="surfaceRaised"
      style={{ boxShadow: ARTWORK_SHADOW }}
    >
      {image ? (
        <Image {...image} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={category} size={Math.round(width * ICON_SIZE_RATIO)} color="textMuted" />
      )}
      {!image && isLarge && title ? (
        <Text
          variant="chip"
          color="textMuted"
          textAlign="center"
          numberOfLines={isSquare ? 2 : 3}
          allowFontScaling={false}
          style={{ maxWidth: width, paddingHorizontal: 6 }}
        >
          {title}
        </Text>
      ) : null}
    </View>
  );
}
