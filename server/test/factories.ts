import { randomUUID } from 'node:crypto';

import { parsePartialDate } from '../src/lib/partial-date.js';
import { normalizeTitle } from '../src/lib/text.js';
import { addDays, formatInstant } from '../src/lib/time.js';
import { createSession } from '../src/modules/accounts/auth/session-service.js';
import { createReleaseRows } from '../src/modules/catalog/releases/regional-releases.js';
import type { TestServer } from './test-server.js';

export async function insertRows({ context: { database } }: TestServer, modelName, rows) {
  const instances = await database.runWriteTransaction(() =>
    database.models[modelName].bulkCreate(rows),
  );
  return instances.map((instance) => instance.get());
}

/** Returns the row of a London user. */
export function buildUser(server: TestServer, attributes = {}) {
  return {
    email: `${randomUUID()}@example.com`,
    displayName: 'Maya',
    timeZone: 'Europe/London',
    region: 'GB',
    language: 'en',
    createdAt: server.context.clock.getNow(),
    ...attributes,
  };
}

/** Returns a signed-in user (see `buildUser`) with `api`, a client that carries their session token. */
export function createUser(server: TestServer, attributes = {}) {
  return server.context.database.runWriteTransaction(async () => {
    const [user] = await insertRows(server, 'User', [buildUser(server, attributes)]);
    const sessionToken = await createSession(server.context, user.id);
    return { ...user, server, sessionToken, api: server.createApiClient(sessionToken) };
  });
}

/** Creates a book unless `category` is given. Dates are written as `parsePartialDate` reads them. */
export async function createItem(server: TestServer, options = {}) {
  const { title = 'Untitled', date, episodes = [], creators = [], ...attributes } = options;
  const { releases = date === undefined ? [] : [{ type: 'publication', date }] } = options;
  const now = server.context.clock.getNow();
  return server.context.database.runWriteTransaction(async () => {
    const [item] = await insertRows(server, 'Item', [
      {
        category: 'book',
        title,
        normalizedTitle: normalizeTitle(title),
        provider: 'test',
        detailsFetchedAt: now,
        createdAt: now,
        ...attributes,
      },
    ]);
    const itemId = item.id;
    const releaseRows = createReleaseRows(
      releases.map((release) => ({ ...release, date: parsePartialDate(release.date) })),
    );
    await insertRows(
      server,
      'Release',
      releaseRows.map((row) => ({ ...row, itemId, provider: 'test' })),
    );
    await insertRows(
      server,
      'CreatorItem',
      creators.map((creator) => ({ creatorId: creator.id, itemId, isListed: true })),
    );
    const episodeRows = episodes.map(({ airsAt, ...episode }, index) => ({
      itemId,
      providerId: String(index),
      season: 1,
      number: index + 1,
      title: `Episode ${index + 1}`,
      airsAt: airsAt ? Date.parse(airsAt) : null,
      ...episode,
    }));
    return {
      ...item,
      targetType: 'item',
      episodes: await insertRows(server, 'Episode', episodeRows),
    };
  });
}

/** Each episode is `{ airDate, airsAt?, season?, number? }`; `number: null` is a special. */
export function createShow(server: TestServer, episodes, attributes = {}) {
  return createItem(server, { category: 'tv', episodes, ...attributes });
}

export function buildWeeklyEpisodes(firstAirDate: string, episodeCount: number, season = 1) {
  return Array.from({ length: episodeCount }, (_, index) => ({
    season,
    number: index + 1,
    airDate: addDays(firstAirDate, index * 7),
  }));
}

export async function createCreator(server: TestServer, { name = 'Unnamed', ...attributes } = {}) {
  const now = server.context.clock.getNow();
  const [creator] = await insertRows(server, 'Creator', [
    {
      kind: 'author',
      name,
      normalizedName: normalizeTitle(name),
      provider: 'test',
      detailsFetchedAt: now,
      createdAt: now,
      ...attributes,
    },
  ]);
  return { ...creator, targetType: 'creator' };
}

/** Returns `fields` with a new `mutationId` and the server's current time as `updatedAt`. */
export function buildMutation(user, fields) {
  return {
    mutationId: randomUUID(),
    updatedAt: formatInstant(user.server.context.clock.getNow()),
    ...fields,
  };
}

export function followTarget(user, target, fields = {}) {
  return user.api
    .put(`/follows/${target.targetType}/${target.id}`)
    .send(buildMutation(user, { isFollowed: true, ...fields }));
}

export function markEpisodes(user, episodes, fields = {}) {
  const episodeIds = episodes.map((episode) => episode.id);
  return user.api
    .put(`/items/${episodes[0].itemId}/episode-marks`)
    .send(buildMutation(user, { episodeIds, isDone: true, ...fields }));
}

export function undoMutation(user, mutationId: string) {
  return user.api.post(`/mutations/${mutationId}/undo`);
}

/** Creates an item from `options` (see `createItem`) that `user` follows. */
export async function createFollowedItem(user, options = {}) {
  const item = await createItem(user.server, options);
  await followTarget(user, item).expect(204);
  return item;
}
