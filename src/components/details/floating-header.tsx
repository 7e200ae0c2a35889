import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack } from 'tamagui';

import { BackButton } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import { useIsWide } from '@/hooks/use-layout';
import { COMPACT_MAX_FONT_SCALE, SPACE } from '@/lib/theme/metrics';

const BAR_HEIGHT = 58;
const FILL_SCROLL_RANGE = [0, 40];
const TITLE_SCROLL_RANGE = [130, 170];

/** Returns the height of `FloatingHeader`, the status bar included. */
export function useFloatingHeaderHeight(): number {
  return Math.max(useSafeAreaInsets().top, SPACE.sm) + BAR_HEIGHT;
}

interface FloatingHeaderProps {
  title?: string;
  scrollOffset: SharedValue<number>;
  /** Buttons after the title. */
  children?: ReactNode;
}

/** Lies over a page's artwork, and gains a fill and the title as the page scrolls under it. */
export function FloatingHeader({
  title,
  scrollOffset,
  children,
}: FloatingHeaderProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const height = useFloatingHeaderHeight();
  // The columns of a wide page start below the header, and its artwork does not scroll.
  const hasFill = !useIsWide();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), FILL_SCROLL_RANGE, [0, 1], 'clamp'),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), TITLE_SCROLL_RANGE, [0, 1], 'clamp'),
  }));

  return (
    <XStack
      position="absolute"
      top={0}
      left={0}
      right={0}
      zIndex={1}
      height={height}
      alignItems="center"
      gap="md"
      paddingTop={height - BAR_HEIGHT}
      paddingLeft={insets.left + SPACE.lg}
      paddingRight={insets.right + SPACE.lg}
    >
      {hasFill && (
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }, fillStyle]}
        />
      )}
      <BackButton />
      <Animated.View aria-hidden style={[{ flex: 1 }, titleStyle]}>
        <Text variant="section" numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {title}
        </Text>
      </Animated.View>
      {children}
    </XStack>
  );
}
