import { randomUUID } from 'node:crypto';

import type { ApiClient } from '@/lib/api/api-client';
import { getItem, searchCatalog, setFollow, type TargetType } from '@/lib/api/generated';

/** Returns the sample catalog's item named `title`, as the server has it for the user of `client`. */
export async function fetchItem(client: ApiClient, title: string) {
  const { data } = await searchCatalog({ client, query: { query: title } });
  const { id } = data.results.find((result) => result.title === title);
  return (await getItem({ client, path: { id } })).data;
}

export function followTarget(client: ApiClient, targetType: TargetType, id: string) {
  return setFollow({
    client,
    path: { targetType, id },
    body: { isFollowed: true, mutationId: randomUUID(), updatedAt: new Date(0).toISOString() },
  });
}

export async function followItem(client: ApiClient, title: string) {
  const item = await fetchItem(client, title);
  await followTarget(client, 'item', item.id);
  return item;
}
