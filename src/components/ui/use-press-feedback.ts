import type { ViewStyle } from 'react-native';
import {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const PRESSED_SCALE = 0.96;
const PRESSED_OPACITY = 0.6;
const PRESS_IN_DURATION_MS = 120;
const PRESS_OUT_DURATION_MS = 160;

export type PressFeedbackKind = 'scale' | 'opacity';

interface PressFeedback {
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  pressHandlers: { onPressIn: () => void; onPressOut: () => void };
}

/** Animates the pressed state. Reduced motion replaces `scale` with an immediate opacity change. */
export function usePressFeedback(kind: PressFeedbackKind): PressFeedback {
  const isScaled = !useReducedMotion() && kind === 'scale';
  const progress = useSharedValue(0);

  const animatedStyle = useAnimatedStyle<ViewStyle>(() =>
    isScaled
      ? { transform: [{ scale: interpolate(progress.get(), [0, 1], [1, PRESSED_SCALE]) }] }
      : { opacity: interpolate(progress.get(), [0, 1], [1, PRESSED_OPACITY]) },
  );

  return {
    animatedStyle,
    pressHandlers: {
      onPressIn: () => progress.set(withTiming(1, { duration: PRESS_IN_DURATION_MS })),
      onPressOut: () => progress.set(withTiming(0, { duration: PRESS_OUT_DURATION_MS })),
    },
  };
}
