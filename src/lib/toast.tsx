import { useTheme } from '@tamagui/core';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { toast } from 'sonner-native';
import { createStore } from 'zustand';

import { announceMessage } from './accessibility';
import { ignoreRepeatedTap } from './repeated-tap';
import { FONT_FAMILIES } from './theme/fonts';
import { SIZE } from './theme/metrics';

const ACTION_DURATION_MS = 6000;
// A screen reader's user hears the message first, then moves the cursor to the action.
const SCREEN_READER_ACTION_DURATION_MS = 60_000;

const durationStore = createStore(() => ({ actionDurationMs: ACTION_DURATION_MS }));

const styles = StyleSheet.create({
  action: { minWidth: SIZE.md, minHeight: SIZE.md, justifyContent: 'center' },
  pressedAction: { opacity: 0.6 },
  actionLabel: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 21 },
});

interface ToastButtonProps {
  label: string;
  onPress: () => void;
}

/** Replaces the library's own button, which has no accessibility role. */
function ToastButton({ label, onPress }: ToastButtonProps): ReactElement {
  const color = useTheme().text.val;
  return (
    <Pressable
      role="button"
      onPress={ignoreRepeatedTap(onPress)}
      style={({ pressed }) => [styles.action, pressed && styles.pressedAction]}
    >
      <Text style={[styles.actionLabel, { color }]}>{label}</Text>
    </Pressable>
  );
}

/** On Android, the toast is a live region and announces itself. */
function announceToast(message: string): void {
  if (Platform.OS === 'ios') announceMessage(message);
}

/** Sets the duration of later toasts that have an action. */
export function updateActionDuration(isScreenReaderEnabled: boolean): void {
  durationStore.setState({
    actionDurationMs: isScreenReaderEnabled ? SCREEN_READER_ACTION_DURATION_MS : ACTION_DURATION_MS,
  });
}

export function showToast(message: string): void {
  announceToast(message);
  toast.success(message);
}

export function dismissToasts(): void {
  toast.dismiss();
}

export function showErrorToast(message: string): void {
  announceToast(message);
  toast.error(message);
}

export function showActionToast(message: string, label: string, onAction: () => void): void {
  function handlePress(): void {
    toast.dismiss(toastId);
    onAction();
  }

  announceToast(message);
  const toastId = toast.success(message, {
    duration: durationStore.getState().actionDurationMs,
    action: <ToastButton label={label} onPress={handlePress} />,
  });
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showActionToast(message, 'Undo', onUndo);
}
