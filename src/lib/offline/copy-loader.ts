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

/** Has exactly one of its fields. */
interface CopyKey {
  isUpNext?: true;
  category?: Category;
  month?: string;
  itemId?: string;
}

/** The calls of one task share a request, which holds up to `MAX_OFFLINE_COPY_COUNT` copies. */
export interface CopyLoader {
  loadUpNextSnapshot(): Promise<UpNextSnapshot>;
  loadFirstListPage(category: Category): Promise<MyListPage>;
  loadMonth(month: string): Promise<CalendarMonth>;
  loadItem(itemId: string): Promise<ItemDetails>;
}

function createQuery(keys: readonly CopyKey[]): GetOfflineCopiesData['query'] {
  const joinField = (name: keyof CopyKey): string | undefined =>
    keys.flatMap((key) => key[name] ?? []).join() || undefined;
  return {
    isUpNextIncluded: keys.some((key) => key.isUpNext) ? 'true' : undefined,
    categories: joinField('category'),
    months: joinField('month'),
    itemIds: joinField('itemId'),
  };
}

export function createCopyLoader(client: ApiClient): CopyLoader {
  const loader = new DataLoader<CopyKey, OfflineCopies>(
    async (keys) => {
      const { data } = await getOfflineCopies({ client, query: createQuery(keys) });
      return keys.map(() => data);
    },
    {
      // The query cache decides what is fresh.
      cache: false,
      maxBatchSize: MAX_OFFLINE_COPY_COUNT,
      // The default can run before the task's other microtasks have asked for their copies.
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
    loadUpNextSnapshot: () => loadCopy({ isUpNext: true }, (copies) => copies.upNextSnapshot),
    loadFirstListPage: (category) =>
      loadCopy(
        { category },
        ({ lists }) => lists.find((list) => list.category === category)?.firstPage,
      ),
    loadMonth: (month) =>
      loadCopy({ month }, ({ months }) => months.find((copy) => copy.month === month)),
    loadItem: (itemId) =>
      loadCopy({ itemId }, ({ items }) => items.find((item) => item.id === itemId)),
  };
}
