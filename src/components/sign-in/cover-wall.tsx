import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PageFade } from '@/components/ui/page-fade';
import { COVER_ARTWORK } from '@/lib/theme/cover-artwork';
import { RADIUS } from '@/lib/theme/metrics';

const COVERS = Object.values(COVER_ARTWORK);
const COVER_WIDTH = 102;
const COVER_HEIGHT = 153;
const GAP = 10;
const MAX_HEIGHT_RATIO = 0.65;
// The first stop keeps the status bar readable.
const FADE_STOPS = [
  { offset: 0, opacity: 0.6 },
  { offset: 0.2, opacity: 0 },
  { offset: 0.68, opacity: 0 },
  { offset: 0.98, opacity: 1 },
];

const styles = StyleSheet.create({
  // Ends above the fade's edge, where a fractional height would leave a line of artwork.
  wall: { ...StyleSheet.absoluteFill, bottom: 1, alignItems: 'center', overflow: 'hidden' },
  grid: { gap: GAP, transformOrigin: 'top', transform: [{ rotate: '-8deg' }] },
  row: { flexDirection: 'row', gap: GAP },
  cover: { width: COVER_WIDTH, height: COVER_HEIGHT, borderRadius: RADIUS.lg },
});

/** Fills its parent with tilted rows of covers that fade into the page. */
export function CoverWall(): ReactElement {
  const { width, height } = useWindowDimensions();
  // The extra rows and columns fill the corners that the rotation uncovers.
  const columnCount = Math.ceil(width / COVER_WIDTH) + 2;
  const rowCount = Math.ceil((height * MAX_HEIGHT_RATIO) / COVER_HEIGHT) + 1;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <View style={styles.wall}>
        <View style={[styles.grid, { marginTop: -width / 8 }]}>
          {Array.from({ length: rowCount }, (_row, rowIndex) => (
            <View
              key={rowIndex}
              style={[styles.row, { right: ((rowIndex % 2) * COVER_WIDTH) / 3 }]}
            >
              {Array.from({ length: columnCount }, (_column, columnIndex) => (
                <Image
                  key={columnIndex}
                  source={COVERS[(rowIndex * columnCount + columnIndex) % COVERS.length]}
                  style={styles.cover}
                />
              ))}
            </View>
          ))}
        </View>
      </View>
      <PageFade stops={FADE_STOPS} />
    </View>
  );
}
