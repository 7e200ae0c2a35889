import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CalendarSubscription, ListSort } from '@/lib/api/generated';

import type { SessionContext } from './session-context';

/** What one device remembers for an account. The server has no copy. */
export interface Preferences {
  listLayout: 'rows' | 'grid';
  listSort: ListSort;
  /** The last one created on this device. The server stores only a hash of its token. */
  calendarSubscription: CalendarSubscription | null;
}

export type PreferenceStore = StoreApi<Preferences>;

const DEFAULT_PREFERENCES: Preferences = {
  listLayout: 'rows',
  listSort: 'date',
  calendarSubscription: null,
};

export async function loadPreferenceStore({ storage }: SessionContext): Promise<PreferenceStore> {
  const store = createStore(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'preferences',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
