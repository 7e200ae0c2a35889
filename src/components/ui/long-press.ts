import type { PressableProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Show actions' }];

type LongPressProps = Pick<
  PressableProps,
  'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

/** Returns `Pressable` props that also offer `onLongPress` as an accessibility action. */
export function createLongPressProps(onLongPress: (() => void) | undefined): LongPressProps {
  if (!onLongPress) return {};
  return {
    onLongPress: () => onLongPress(),
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: () => onLongPress(),
  };
}
