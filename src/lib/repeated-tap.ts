import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;
/** Less than half a touch target, so that a tap on the neighboring control counts. */
const DOUBLE_TAP_RADIUS = 20;

interface Tap {
  control: unknown;
  pageX: number;
  pageY: number;
  time: number;
}

// Shared by all controls, because the first tap can put another control under the finger.
let previousTap: Tap | undefined;

function isDoubleTap(first: Tap, second: Tap): boolean {
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  return (
    Math.abs(second.time - first.time) < DOUBLE_TAP_INTERVAL_MS &&
    (distance < DOUBLE_TAP_RADIUS || second.control === first.control)
  );
}

/**
 * Returns a press handler that calls `onPress` except for the second tap of a double tap. A press by
 * keyboard or screen reader has no position and always counts.
 */
export function ignoreRepeatedTap(
  onPress: (event: GestureResponderEvent) => void,
): (event: GestureResponderEvent) => void {
  return (event) => {
    if (event?.nativeEvent?.pageX) {
      // The time of the touch, not of this call, which the first tap's rendering can delay.
      const { pageX, pageY, timestamp: time } = event.nativeEvent;
      const tap = { control: event.currentTarget, pageX, pageY, time };
      if (previousTap && isDoubleTap(previousTap, tap)) return;
      previousTap = tap;
    }
    onPress(event);
  };
}
