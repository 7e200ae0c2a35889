import type { ApiClient } from '@/lib/api/api-client';
import { getCreator, searchCatalog } from '@/lib/api/generated';

import { followTarget } from './tracking';

/** Returns the sample catalog's creator `name`, as the server has it for the user of `client`. */
export async function fetchCreator(client: ApiClient, name: string) {
  const { data } = await searchCatalog({ client, query: { query: name } });
  const { id } = data.results.find((result) => result.name === name);
  return (await getCreator({ client, path: { id } })).data;
}

export async function followCreator(client: ApiClient, name: string) {
  await followTarget(client, 'creator', (await fetchCreator(client, name)).id);
}
