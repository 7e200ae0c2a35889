import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from 'tamagui';

import { Icon } from '@/components/icons/icon';
import type { Category } from '@/lib/api/generated';

const POSTER_HEIGHT_RATIO = 1.5;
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
}

/** Artwork at 2:3, or 1:1 for music. A missing or failed image shows the category's icon. */
export function Cover({ url, category, width = THUMBNAIL_WIDTH }: CoverProps): ReactElement {
  // The URL is stored instead of a flag because list cells are reused for other items.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  return (
    <View
      aria-hidden
      width={width}
      height={category === 'music' ? width : getPosterHeight(width)}
      alignItems="center"
      justifyContent="center"
      overflow="hidden"
      borderRadius={width >= LARGE_COVER_MIN_WIDTH ? 'lg' : 'sm'}
      backgroundColor="surfaceRaised"
    >
      {url && url !== failedUrl ? (
        <Image
          source={url}
          recyclingKey={url}
          cachePolicy="memory-disk"
          accessibilityLabel=""
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={category} size={Math.round(width * ICON_SIZE_RATIO)} color="textMuted" />
      )}
    </View>
  );
}
