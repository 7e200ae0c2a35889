import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has the screen reader speak `message`. `aria-live` is no substitute: iOS ignores it, `Text` does
 * not forward it, and it does not keep a view from being flattened.
 */
export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    // Without `queue`, the second of two messages interrupts the first.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
