import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '@/services/screen-reader';

export const systemScreenReader: ScreenReader = {
  focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
