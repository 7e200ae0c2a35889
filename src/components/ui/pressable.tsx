import type { ReactElement, ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';

import { usePressFeedback, type PressFeedbackKind } from './use-press-feedback';
import { ignoreRepeatedTap } from '@/lib/repeated-tap';
import { SIZE } from '@/lib/theme/metrics';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

const TOUCH_TARGET_STYLE: ViewStyle = {
  minWidth: SIZE.md,
  minHeight: SIZE.md,
  justifyContent: 'center',
};

export const DISABLED_OPACITY = 0.45;

interface BaseProps extends Omit<
  NativePressableProps,
  'accessibilityLabel' | 'children' | 'style' | 'onPressIn' | 'onPressOut'
> {
  feedback?: PressFeedbackKind;
  /** Counts both taps of a double tap, as a stepper must. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The accessible name is `accessibilityLabel` or, with `hasText`, the text in `children`. */
type NameProps =
  { accessibilityLabel: string; hasText?: never } | { accessibilityLabel?: string; hasText: true };

/**
 * A touch target of at least 44 by 44 with a pressed state, on which a double tap counts once.
 * `children` draw its surface.
 */
export function Pressable({
  feedback = 'scale',
  isRepeatable = false,
  role = 'button',
  accessibilityLabel,
  hasText: _hasText,
  style,
  onPress,
  ...pressableProps
}: BaseProps & NameProps): ReactElement {
  const { animatedStyle, pressHandlers } = usePressFeedback(feedback);

  return (
    <AnimatedPressable
      role={role}
      aria-label={accessibilityLabel}
      style={[TOUCH_TARGET_STYLE, style, animatedStyle]}
      onPress={onPress && !isRepeatable ? ignoreRepeatedTap(onPress) : onPress}
      {...pressHandlers}
      {...pressableProps}
    />
  );
}
