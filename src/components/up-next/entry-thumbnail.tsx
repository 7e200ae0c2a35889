import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { Backdrop, useBackdropImages } from '@/components/ui/backdrop';
import { Cover, POSTER_HEIGHT_RATIO } from '@/components/ui/cover';
import { useColumnWidth, useHasLargeText } from '@/hooks/use-layout';
import type { UpNextEntry } from '@/lib/api/generated';
import { ARTWORK_SHADOW } from '@/lib/theme/metrics';

import { EntryProgress } from './entry-details';

const WIDTH = 104;
const HEIGHT = 66;
const INSET = 6;
/** In a narrower column, the text needs the room that a backdrop takes. */
const BACKDROP_MIN_COLUMN_WIDTH = 350;

interface EntryThumbnailProps {
  entry: UpNextEntry;
}

export function EntryThumbnail({ entry }: EntryThumbnailProps): ReactElement {
  const { category, coverUrl } = entry.item;
  const images = useBackdropImages(entry.item);
  const hasLargeText = useHasLargeText();
  const isNarrow = useColumnWidth() < BACKDROP_MIN_COLUMN_WIDTH;
  if (hasLargeText || isNarrow || category === 'book' || category === 'music') {
    return <Cover url={coverUrl} category={category} />;
  }

  return (
    <View
      width={WIDTH}
      height={HEIGHT}
      alignItems="center"
      overflow="hidden"
      borderRadius="sm"
      backgroundColor="surfaceRaised"
      style={{ boxShadow: ARTWORK_SHADOW }}
    >
      {(images.backdrop ?? images.cover) && <Backdrop {...images} />}
      {!images.backdrop && (
        <Cover url={coverUrl} category={category} width={HEIGHT / POSTER_HEIGHT_RATIO} />
      )}
      <View position="absolute" left={INSET} right={INSET} bottom={INSET}>
        <EntryProgress entry={entry} />
      </View>
    </View>
  );
}
