import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Confirms a follow, a mark or a drop. */
export function playConfirmationHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
