import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';

import { SIZE } from '@/lib/theme/metrics';

import { ROUND_TARGET_STYLE } from './icon-button';
import { IconCircle } from './icon-circle';
import { DISABLED_OPACITY, Pressable } from './pressable';

const ROW_SIZE = 36;
const UNCHECKED_SCALE = 0.4;
const FADE_DURATION_MS = 140;
const SPRING = { duration: 320, dampingRatio: 0.5 };

interface CheckButtonProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  accessibilityLabel: string;
  /** `artwork` is the larger, brighter button of a `BackdropCard`. */
  variant?: 'row' | 'artwork';
  isDisabled?: boolean;
}

/** A round checkbox whose fill springs in. Reanimated skips the animation under reduced motion. */
export function CheckButton({
  isChecked,
  onChange,
  accessibilityLabel,
  variant = 'row',
  isDisabled = false,
}: CheckButtonProps): ReactElement {
  const isOnArtwork = variant === 'artwork';
  const size = isOnArtwork ? SIZE.sm : ROW_SIZE;
  const checkedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, { duration: FADE_DURATION_MS }),
    transform: [{ scale: withSpring(isChecked ? 1 : UNCHECKED_SCALE, SPRING) }],
  }));

  return (
    <Pressable
      role="checkbox"
      accessibilityLabel={accessibilityLabel}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={ROUND_TARGET_STYLE}
    >
      <View style={{ opacity: isDisabled ? DISABLED_OPACITY : 1 }}>
        <IconCircle
          icon="check"
          size={size}
          color={isOnArtwork ? 'text' : 'textMuted'}
          fill={isOnArtwork ? 'control' : 'surfaceRaised'}
        />
        <Animated.View style={[StyleSheet.absoluteFill, checkedStyle]}>
          <IconCircle icon="check" size={size} color="onAccent" fill="accent" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
