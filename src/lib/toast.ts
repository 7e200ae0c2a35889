import { AccessibilityInfo, Platform } from 'react-native';
import { toast } from 'sonner-native';

const UNDO_DURATION_MS = 6000;

/** A toast is a live region, which only Android's screen reader announces. */
function announceMessage(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string): void {
  announceMessage(message);
  toast.success(message);
}

export function showErrorToast(message: string): void {
  announceMessage(message);
  toast.error(message);
}

export function showUndoToast(message: string, onUndo: () => void): void {
  announceMessage(message);
  const toastId = toast.success(message, {
    duration: UNDO_DURATION_MS,
    action: {
      label: 'Undo',
      onClick: () => {
        toast.dismiss(toastId);
        onUndo();
      },
    },
  });
}
