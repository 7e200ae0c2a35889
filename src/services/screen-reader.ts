import type { HostInstance } from 'react-native';

export interface ScreenReader {
  /** Moves the cursor of VoiceOver or TalkBack to `view`. Without either, it does nothing. */
  focusView(view: HostInstance): void;
  isEnabled(): Promise<boolean>;
  /** Calls `listener` when the user turns it on or off. Returns a function that unsubscribes. */
  subscribe(listener: (isEnabled: boolean) => void): () => void;
}
