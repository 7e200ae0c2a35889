import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

/** Confirms a follow, a mark or a drop. */
export function playConfirmationHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

/** Signals that a drag has started or has entered a drop target. */
export function playSelectionHaptic(): void {
  void selectionAsync();
}
