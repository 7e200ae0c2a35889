import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// On Android, `impactAsync` and `selectionAsync` run the vibrator instead of the system's touch
// feedback. The two `AndroidHaptics` types below exist on every API level.

/** Confirms a follow, a mark or a drop. */
export function playConfirmationHaptic(): void {
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
  else void impactAsync(ImpactFeedbackStyle.Light);
}

/** Signals that a drag has started or has entered a drop target. */
export function playSelectionHaptic(): void {
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Context_Click);
  else void selectionAsync();
}
