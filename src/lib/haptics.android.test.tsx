import { performAndroidHapticsAsync } from 'expo-haptics';

import { playConfirmationHaptic, playSelectionHaptic } from './haptics';

it.each([
  ['virtual-key', playConfirmationHaptic],
  ['context-click', playSelectionHaptic],
])('plays the system’s %s feedback', (expectedType, playHaptic) => {
  playHaptic();

  expect(performAndroidHapticsAsync).toHaveBeenLastCalledWith(expectedType);
});
