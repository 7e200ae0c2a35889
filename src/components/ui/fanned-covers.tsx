import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COVER_ARTWORK, type CoverArtworkName } from '@/lib/theme/cover-artwork';
import { RADIUS } from '@/lib/theme/metrics';

const styles = StyleSheet.create({
  container: { width: 264, height: 164, alignItems: 'center', alignSelf: 'center' },
  cover: { position: 'absolute', width: 96, height: 144, borderRadius: RADIUS.lg },
  left: { top: 14, left: 10, transform: [{ rotate: '-9deg' }] },
  right: { top: 14, right: 10, transform: [{ rotate: '9deg' }] },
});

interface FannedCoversProps {
  covers?: [left: CoverArtworkName, center: CoverArtworkName, right: CoverArtworkName];
}

export function FannedCovers({
  covers = ['emberAndOath', 'halcyonStation', 'driftProtocol'],
}: FannedCoversProps): ReactElement {
  const [left, center, right] = covers;

  return (
    <View aria-hidden style={styles.container}>
      <Image source={COVER_ARTWORK[left]} style={[styles.cover, styles.left]} />
      <Image source={COVER_ARTWORK[right]} style={[styles.cover, styles.right]} />
      <Image source={COVER_ARTWORK[center]} style={styles.cover} />
    </View>
  );
}
