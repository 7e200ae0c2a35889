import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks the `message` of an `aria-live` region on iOS, where that prop has no effect. */
export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}
