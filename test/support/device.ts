import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Dimensions, ScrollView } from 'react-native';

export const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

// Reanimated subscribes to scroll events by the native view's tag, which the preset's mock lacks.
ScrollView.prototype.getScrollableNode.mockReturnValue(1);

const appStateSubscriptions = new Set();

AppState.currentState = 'active';
AppState.addEventListener = (type, listener) => {
  const subscription = { listener, remove: () => appStateSubscriptions.delete(subscription) };
  if (type === 'change') appStateSubscriptions.add(subscription);
  return subscription;
};

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => [...appStateSubscriptions].forEach(({ listener }) => listener(state)));
}

export function returnToForeground() {
  setAppState('background');
  setAppState('active');
}

/** Resizes the window or changes its font scale, until the next test. */
export function setWindow(metrics: Partial<typeof PHONE_WINDOW>) {
  const window = { ...PHONE_WINDOW, ...metrics };
  act(() => Dimensions.set({ window, screen: window }));
}
