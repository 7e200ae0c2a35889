import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '@/services/screen-reader';

export const systemScreenReader: ScreenReader = {
  focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  subscribe: (listener) => {
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },
};
