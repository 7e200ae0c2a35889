import { createStore } from 'zustand';

import type { ScreenReader } from '@/services/screen-reader';

export class FakeScreenReader implements ScreenReader {
  readonly store = createStore(() => ({ isEnabled: false }));

  focusView(): void {}

  async isEnabled(): Promise<boolean> {
    return this.store.getState().isEnabled;
  }

  subscribe(listener: (isEnabled: boolean) => void): () => void {
    return this.store.subscribe(({ isEnabled }) => listener(isEnabled));
  }
}
