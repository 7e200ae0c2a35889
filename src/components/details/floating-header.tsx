import { useNavigation } from '@react-navigation/native';
import { XStack } from '@tamagui/stacks';
import { createContext, use, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import { COMPACT_MAX_FONT_SCALE, SPACE } from '@/lib/theme/metrics';

import { HEADER_BAR_HEIGHT, useHeroMetrics } from './use-hero-metrics';
import { useIsCollapsed } from './use-is-collapsed';

const FADE_SCROLL_DISTANCE = 40;

const IsOverArtworkContext = createContext(false);

type FloatingHeaderButtonProps = Omit<ComponentProps<typeof IconButton>, 'variant'>;

/** Dark and translucent over the artwork, and in the theme's colors over the page's background. */
export function FloatingHeaderButton(props: FloatingHeaderButtonProps): ReactElement {
  const isOverArtwork = use(IsOverArtworkContext);
  return <IconButton {...props} variant={isOverArtwork ? 'overlay' : 'secondary'} />;
}

interface FloatingHeaderProps {
  title?: string;
  hasArtwork: boolean;
  scrollOffset: SharedValue<number>;
  /** `FloatingHeaderButton` elements after the title. */
  children?: ReactNode;
}

/** Lies over a page's artwork, and gains a fill and the title as the page scrolls under it. */
export function FloatingHeader({
  title,
  hasArtwork,
  scrollOffset,
  children,
}: FloatingHeaderProps): ReactElement {
  const navigation = useNavigation();
  const isCollapsed = useIsCollapsed(scrollOffset);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { headerHeight, backdropHeight, collapseOffset } = useHeroMetrics();
  const fillRange = [collapseOffset - FADE_SCROLL_DISTANCE, collapseOffset];
  // From this offset, the hero's title passes under the header.
  const titleOffset = backdropHeight - headerHeight;
  const titleRange = [titleOffset, titleOffset + FADE_SCROLL_DISTANCE];
  const fillStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), fillRange, [0, 1], 'clamp'),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), titleRange, [0, 1], 'clamp'),
  }));

  return (
    <XStack
      position="absolute"
      top={0}
      left={0}
      right={0}
      zIndex={1}
      height={headerHeight}
      alignItems="center"
      gap="md"
      paddingTop={headerHeight - HEADER_BAR_HEIGHT}
      paddingLeft={insets.left + SPACE.lg}
      paddingRight={insets.right + SPACE.lg}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }, fillStyle]}
      />
      <IsOverArtworkContext value={hasArtwork && !isCollapsed}>
        <FloatingHeaderButton
          icon="back"
          accessibilityLabel="Back"
          onPress={() => navigation.goBack()}
        />
        <Animated.View aria-hidden style={[{ flex: 1 }, titleStyle]}>
          <Text variant="section" numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {title}
          </Text>
        </Animated.View>
        {children}
      </IsOverArtworkContext>
    </XStack>
  );
}
