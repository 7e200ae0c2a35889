import { randomUUID } from 'node:crypto';

import { listWatchPrompts, markEpisodes } from '@/lib/api/generated';

import { getSession, PROMPT_INSTANT, SHOW_TITLE } from './alerts';
import { assignItem, createTestHousehold } from './households';
import { getLocalInstant } from './start-time';

export async function createWatchGroup(app) {
  const household = await createTestHousehold(app, SHOW_TITLE);
  await assignItem(household.item, [household.alex, household.robin]);
  return household;
}

export async function markAiredEpisodes({ client }, item, now: number) {
  const episodeIds = item.episodes
    .filter(({ date }) => date && Date.parse(date) <= now)
    .map(({ id }) => id);
  const body = {
    episodeIds,
    isDone: true,
    mutationId: randomUUID(),
    updatedAt: new Date(now).toISOString(),
  };
  await markEpisodes({ client, path: { id: item.id }, body });
}

export async function fetchOpenPrompts({ client }) {
  const { watchPrompts } = (await listWatchPrompts({ client })).data;
  return watchPrompts.filter(({ alert }) => Date.parse(alert.sendAt) <= PROMPT_INSTANT);
}

export function findPrompt(alerts, account) {
  return alerts.find(
    ({ kind, body, userId }) =>
      kind === 'did_you_watch' && body.includes('S3 E1') && userId === account.id,
  );
}

export async function launchCaughtUpGroup(app) {
  await app.setClock(getLocalInstant(0, 11));
  const group = await createWatchGroup(app);
  await markAiredEpisodes(group.alex, group.item, getLocalInstant(0, 12));
  await app.launchSignedIn(group.alex.email);
  await getSession(app).alertSync.synchronize();
  return group;
}
