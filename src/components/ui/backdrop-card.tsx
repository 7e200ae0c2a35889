import { Theme } from '@tamagui/core';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useHasLargeText } from '@/hooks/use-layout';
import { ARTWORK_SHADOW, RADIUS, SIZE, SPACE } from '@/lib/theme/metrics';

import { Backdrop, useBackdropImages, type BackdropArtwork } from './backdrop';
import { Cover, POSTER_HEIGHT_RATIO } from './cover';
import { createLongPressProps } from './long-press';
import { PageFade } from './page-fade';
import { Text } from './text';
import { usePressFeedback } from './use-press-feedback';

const PADDING = 14;
const DEFAULT_HEIGHT = 196;
// The accessory moves below text that would otherwise be narrower than this at font scale 1.
const TEXT_MIN_WIDTH = 120;
const LARGE_TEXT_ARTWORK_HEIGHT = 112;
// The caption starts at offset 0.5. From there, light text is legible over a white image.
const SCRIM_STOPS = [
  { offset: 0, opacity: 0 },
  { offset: 0.2, opacity: 0.14 },
  { offset: 0.5, opacity: 0.58 },
  { offset: 0.75, opacity: 0.82 },
  { offset: 1, opacity: 0.95 },
];

const styles = StyleSheet.create({
  card: { flexGrow: 1, overflow: 'hidden', borderRadius: RADIUS.xl, boxShadow: ARTWORK_SHADOW },
  target: { flexGrow: 1, justifyContent: 'flex-end' },
  chip: { zIndex: 1, alignItems: 'flex-start', paddingLeft: PADDING, paddingBottom: 3 },
  scrim: { position: 'absolute', top: '-100%', left: 0, right: 0, bottom: -1 },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: SPACE.sm,
    paddingLeft: PADDING,
    paddingBottom: PADDING,
  },
  // With `flexShrink`, Yoga would ignore its `flexBasis` and never wrap the accessory.
  text: { flexGrow: 1, maxWidth: '100%', alignItems: 'flex-start', gap: 2 },
  cover: { position: 'absolute', top: PADDING, right: PADDING, justifyContent: 'center' },
  control: { position: 'absolute', right: PADDING, bottom: PADDING },
  // It overlaps the cover's corner.
  controlOverCover: { right: PADDING / 2, bottom: PADDING / 2 },
});

export interface BackdropCardProps {
  artwork: BackdropArtwork;
  title: string;
  /** Rendered above the title. */
  chip?: ReactNode;
  /** The lines below the title. Empty ones are left out. */
  details?: readonly (string | null)[];
  /** Non-interactive content after the text, such as a day count or avatars. */
  accessory?: ReactNode;
  /** A round button in the corner. It is outside the card's touch target. */
  control?: ReactNode;
  /** The card grows past it when its text needs more room. */
  minHeight?: number;
  onPress: () => void;
  onLongPress?: () => void;
}

/** Light text on artwork, in both themes. Without a backdrop, the cover lies on its blurred copy. */
export function BackdropCard({
  artwork,
  title,
  chip,
  details = [],
  accessory,
  control,
  minHeight = DEFAULT_HEIGHT,
  onPress,
  onLongPress,
}: BackdropCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const { animatedStyle, pressHandlers } = usePressFeedback('scale');
  const images = useBackdropImages(artwork);

  const hasCover = !images.backdrop && images.cover !== null;
  // Large text takes the card's whole width, so the cover moves above it.
  const coverHeight = (hasLargeText ? LARGE_TEXT_ARTWORK_HEIGHT : minHeight) - 2 * PADDING;
  const coverWidth = Math.round(coverHeight / POSTER_HEIGHT_RATIO);
  const reservedWidth = Math.max(
    hasCover && !hasLargeText ? coverWidth + SPACE.md : 0,
    control ? SIZE.sm + SPACE.sm : 0,
  );
  const paddingRight = PADDING + reservedWidth;
  const paddingTop = hasLargeText ? LARGE_TEXT_ARTWORK_HEIGHT : PADDING;

  return (
    <Animated.View style={[styles.card, animatedStyle]}>
      <Theme name="dark">
        <Backdrop {...images} />
        <Pressable
          role="button"
          onPress={() => onPress()}
          style={[styles.target, { minHeight, paddingTop }]}
          {...pressHandlers}
          {...createLongPressProps(onLongPress)}
        >
          <View style={[styles.chip, { paddingRight }]}>{chip}</View>
          <View>
            <View style={styles.scrim}>
              <PageFade color="surface" stops={SCRIM_STOPS} />
            </View>
            <View style={[styles.caption, { paddingRight }]}>
              <View style={[styles.text, { flexBasis: TEXT_MIN_WIDTH * fontScale }]}>
                <Text variant="section" numberOfLines={hasLargeText ? 4 : 2}>
                  {title}
                </Text>
                {details.filter(Boolean).map((detail) => (
                  <Text
                    key={detail}
                    variant="meta"
                    color="text"
                    numberOfLines={hasLargeText ? 4 : 2}
                  >
                    {detail}
                  </Text>
                ))}
              </View>
              {accessory}
            </View>
          </View>
          {hasCover && (
            <View style={[styles.cover, { height: coverHeight }]}>
              <Cover url={artwork.coverUrl} category={artwork.category} width={coverWidth} />
            </View>
          )}
        </Pressable>
        {control ? (
          <View style={[styles.control, hasCover && styles.controlOverCover]}>{control}</View>
        ) : null}
      </Theme>
    </Animated.View>
  );
}
