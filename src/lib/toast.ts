import { toast } from 'sonner-native';

const UNDO_DURATION_MS = 6000;

export function showToast(message: string): void {
  toast.success(message);
}

export function showErrorToast(message: string): void {
  toast.error(message);
}

export function showUndoToast(message: string, onUndo: () => void): void {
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
