import { persistQueryClient } from '@tanstack/react-query-persist-client';
import type { AxiosAdapter } from 'axios';

import { createApiClient } from '@/lib/api/api-client';
import { createCachePersister } from '@/lib/offline/cache-persister';
import { applyToItem } from '@/lib/offline/item-overlay';
import { createMutationQueue, type MutationQueue } from '@/lib/offline/mutation-queue';
import { getCachedItem, getItemQuery } from '@/lib/offline/queries';
import { getMutations } from '@/lib/offline/queue-store';
import { getLocalTime } from '@/lib/progress/episodes';
import { createQueryClient } from '@/lib/session/query-client';
import { createPersistOptions } from '@/lib/session/query-persistence';
import type { SessionContext } from '@/lib/session/session-context';
import { START_INSTANT } from './start-time';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

export function createMemoryStorage(rows = new Map<string, string>()) {
  return {
    rows,
    getAllKeys: async () => [...rows.keys()],
    getItem: async (key) => rows.get(key) ?? null,
    setItem: async (key, value) => void rows.set(key, value),
    removeItem: async (key) => void rows.delete(key),
  };
}

/** The mutation queue and the query cache of one phone, without screens. */
export class SimulatedDevice {
  storage = createMemoryStorage();
  readonly reportError = jest.fn();
  context: SessionContext;
  queue: MutationQueue;
  private stopFunctions = [];

  constructor(
    private readonly connection: {
      serverUrl: string;
      httpAdapter: AxiosAdapter;
      sessionToken: string;
      userId?: string;
    },
    private readonly getNow = Date.now,
  ) {}

  async launch() {
    const { connection, storage } = this;
    const errorReporter = { reportError: this.reportError };
    this.context = {
      userId: connection.userId,
      services: { appVersion: '1.0.0', clock: { getNow: this.getNow }, errorReporter },
      client: createApiClient(connection, { ...connection, onUnauthenticated() {} }),
      queryClient: createQueryClient(errorReporter),
      cachePersister: createCachePersister(storage, errorReporter),
      storage,
    };
    const [stopPersisting, restoration] = persistQueryClient(createPersistOptions(this.context));
    await restoration;
    this.queue = await createMutationQueue(this.context);
    this.stopFunctions = [stopPersisting, this.queue.start()];
  }

  /** Keeps only what is stored at this instant; work that is still running writes to the old copy. */
  terminate() {
    this.stopFunctions.forEach((stop) => stop());
    this.storage = createMemoryStorage(new Map(this.storage.rows));
  }

  async restart() {
    this.terminate();
    await this.launch();
  }

  fetchItem(itemId: string) {
    const { client, queryClient } = this.context;
    return queryClient.fetchQuery({ ...getItemQuery(client, itemId), staleTime: 0, retry: false });
  }

  /** Returns the item as a screen would show it. */
  getDisplayedItem(itemId: string) {
    const item = getCachedItem(this.context.queryClient, itemId);
    return applyToItem(
      item,
      getMutations(this.queue.store.getState()),
      getLocalTime(START_INSTANT),
    );
  }

  getEntries() {
    return this.queue.store.getState().entries;
  }

  waitUntilQueueIsEmpty() {
    return new Promise<void>((resolve) => {
      const resolveIfEmpty = () => this.getEntries().length === 0 && resolve();
      this.queue.store.subscribe(resolveIfEmpty);
      resolveIfEmpty();
    });
  }
}
