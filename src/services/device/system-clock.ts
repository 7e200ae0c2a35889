import { AppState } from 'react-native';

import type { Clock } from '../clock';

export const systemClock: Clock = {
  getNow: () => Date.now(),
  subscribe(listener) {
    // Timers are suspended while the app is in the background.
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
