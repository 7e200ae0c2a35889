import { type AxiosAdapter, AxiosError } from 'axios';
import { createStore } from 'zustand';

import type { Connectivity } from '@/services/connectivity';

/** A connection that can be switched off. */
export class FakeNetwork implements Connectivity {
  readonly store = createStore(() => ({ isOnline: true }));

  setOnline(isOnline: boolean): void {
    this.store.setState({ isOnline });
  }

  subscribe(listener: (isOnline: boolean) => void): () => void {
    listener(this.store.getState().isOnline);
    return this.store.subscribe(({ isOnline }) => listener(isOnline));
  }

  /** Returns an adapter that fails while offline and otherwise calls `adapter`. */
  wrapAdapter(adapter: AxiosAdapter): AxiosAdapter {
    return async (config) => {
      if (this.store.getState().isOnline) return adapter(config);
      throw new AxiosError('FakeNetwork is offline', AxiosError.ERR_NETWORK, config);
    };
  }
}
