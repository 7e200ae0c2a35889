import { createHousehold, getItem, joinHousehold, setWatchGroup } from '@/lib/api/generated';

import { followItem } from './tracking';

/** Creates the household of Alex, its owner, and Robin. Robin follows the item named `title`. */
export async function createTestHousehold(app, title: string) {
  const alex = await app.createAccount();
  const robin = await app.createAccount({ displayName: 'Robin' });
  const item = await followItem(robin.client, title);
  const { data } = await createHousehold({ client: alex.client, body: { name: 'Oak Lane' } });
  const { joinCode } = data;
  await joinHousehold({ client: robin.client, body: { joinCode } });
  return { alex, robin, item, joinCode };
}

export function assignItem(item, members) {
  const memberIds = members.map(({ id }) => id);
  return setWatchGroup({ client: members[0].client, path: { id: item.id }, body: { memberIds } });
}

export async function fetchDetails({ client }, item) {
  return (await getItem({ client, path: { id: item.id } })).data;
}

export async function fetchCoViewerNames(account, item) {
  return (await fetchDetails(account, item)).coViewers.map(({ displayName }) => displayName);
}
