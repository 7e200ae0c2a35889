import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';

import type { Alert } from '@/lib/api/generated';
import type { KeyValueStorage } from '@/services/key-value-storage';

const STORE_VERSION = 1;

/** An alert given to the push gateway. */
export interface SentAlert extends Pick<
  Alert,
  'dedupeKey' | 'kind' | 'itemId' | 'localDate' | 'sendAt' | 'expiresAt'
> {
  /** The key of the summary that names the alert, which then has no notification of its own. */
  summaryKey?: string;
}

interface AlertState {
  /** The server's latest list, with the mutations that it has acknowledged since. */
  alerts: Alert[];
  sentAlerts: SentAlert[];
  /** The prompts answered on this device, oldest first. */
  answeredKeys: string[];
  /** The last prompt answered with Yes, until the offer to mark earlier episodes is closed. */
  lastWatchedPrompt: { dedupeKey: string; itemId: string; episodeId: string } | null;
  /** `undetermined` until this account has been asked on this device. */
  permission: 'undetermined' | 'granted' | 'denied';
}

export type AlertStore = Mutate<StoreApi<AlertState>, [['zustand/persist', unknown]]>;

/** The store's `setState` resolves once the state is stored. */
export async function loadAlertStore(storage: KeyValueStorage): Promise<AlertStore> {
  const store = createStore(
    persist(
      (): AlertState => ({
        alerts: [],
        sentAlerts: [],
        answeredKeys: [],
        lastWatchedPrompt: null,
        permission: 'undetermined',
      }),
      {
        name: 'alerts',
        version: STORE_VERSION,
        storage: createJSONStorage<unknown>(() => storage),
        skipHydration: true,
      },
    ),
  );
  await store.persist.rehydrate();
  return store;
}

export async function removeAnsweredKey(store: AlertStore, dedupeKey: string): Promise<void> {
  await store.setState(({ answeredKeys, lastWatchedPrompt }) => ({
    answeredKeys: answeredKeys.filter((key) => key !== dedupeKey),
    lastWatchedPrompt: lastWatchedPrompt?.dedupeKey === dedupeKey ? null : lastWatchedPrompt,
  }));
}
