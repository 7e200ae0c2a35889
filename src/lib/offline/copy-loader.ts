import DataLoader from 'dataloader';

import type { ApiClient } from '@/lib/api/api-client';
import { ApiError } from '@/lib/api/api-error';
import {
  getOfflineCopies,
  type CalendarMonth,
  type Category,
  type GetOfflineCopiesData,
  type ItemDetails,
  type MyListPage,
  type OfflineCopies,
  type UpNextSnapshot,
} from '@/lib/api/generated';
import { MAX_OFFLINE_COPY_COUNT } from '@/lib/api/generated/constants.gen';

/** A response can hold thousands of episodes. */
const REQUEST_TIMEOUT_MS = 30_000;

interface CopyKey {
  kind: 'upNext' | 'list' | 'month' | 'item';
  /** The category, month or item id. */
  id?: string;
}

/** The calls of one event-loop task share a request, of up to `MAX_OFFLINE_COPY_COUNT` copies. */
export interface CopyLoader {
  loadUpNextSnapshot(): Promise<UpNextSnapshot>;
  loadFirstListPage(category: Category): Promise<MyListPage>;
  loadMonth(month: string): Promise<CalendarMonth>;
  loadItem(itemId: string): Promise<ItemDetails>;
}

function createQuery(keys: readonly CopyKey[]): GetOfflineCopiesData['query'] {
  const listKeys = (kind: CopyKey['kind']): CopyKey[] => keys.filter((key) => key.kind === kind);
  const joinIds = (kind: CopyKey['kind']): string | undefined =>
    listKeys(kind)
      .map(({ id }) => id)
      .join() || undefined;
  return {
    isUpNextIncluded: listKeys('upNext').length > 0 ? 'true' : undefined,
    categories: joinIds('list'),
    months: joinIds('month'),
    itemIds: joinIds('item'),
  };
}

export function createCopyLoader(client: ApiClient): CopyLoader {
  const loader = new DataLoader<CopyKey, OfflineCopies>(
    async (keys) => {
      const { data } = await getOfflineCopies({
        client,
        query: createQuery(keys),
        timeout: REQUEST_TIMEOUT_MS,
      });
      return keys.map(() => data);
    },
    {
      // The query cache decides what is fresh.
      cache: false,
      maxBatchSize: MAX_OFFLINE_COPY_COUNT,
      // The default can run before later microtasks have asked for their copies. In the background,
      // Android holds the timer, and so the request, until the app next runs.
      batchScheduleFn: (dispatchBatch) => setTimeout(dispatchBatch),
    },
  );

  async function loadCopy<Copy>(
    key: CopyKey,
    findCopy: (copies: OfflineCopies) => Copy | undefined,
  ): Promise<Copy> {
    const copy = findCopy(await loader.load(key));
    if (!copy)
      throw new ApiError('not_found', 404, `No offline copy has key ${JSON.stringify(key)}`);
    return copy;
  }

  return {
    loadUpNextSnapshot: () => loadCopy({ kind: 'upNext' }, (copies) => copies.upNextSnapshot),
    loadFirstListPage: (category) =>
      loadCopy(
        { kind: 'list', id: category },
        ({ lists }) => lists.find((list) => list.category === category)?.firstPage,
      ),
    loadMonth: (month) =>
      loadCopy({ kind: 'month', id: month }, ({ months }) =>
        months.find((copy) => copy.month === month),
      ),
    loadItem: (itemId) =>
      loadCopy({ kind: 'item', id: itemId }, ({ items }) =>
        items.find((item) => item.id === itemId),
      ),
  };
}
