import type { HostInstance } from 'react-native';

export interface ScreenReader {
  /** Moves the cursor of VoiceOver or TalkBack to `view`. Without either, it does nothing. */
  focusView(view: HostInstance): void;
}
