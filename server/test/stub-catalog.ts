import { vi } from 'vitest';

import { FakeCatalogProvider } from '../dev/catalog/fake-catalog-provider.js';
import { parsePartialDate } from '../src/lib/partial-date.js';
import { createDeviceUser } from './alerts.js';
import { buildWeeklyEpisodes, followTarget, markEpisodes } from './factories.js';

export function buildId(id, source = 'stub') {
  return { source, type: 'title', id };
}

export function buildRelease(type, date, fields = {}) {
  return { type, date: parsePartialDate(date), ...fields };
}

export function buildItem(category, title, fields = {}) {
  return { targetType: 'item', category, title, externalIds: [buildId(title)], ...fields };
}

export function buildCreator(kind, name, fields = {}) {
  return { targetType: 'creator', kind, name, externalIds: [buildId(name)], ...fields };
}

export function buildAlbum(artist, title, date) {
  return buildItem('music', title, { creators: [artist], releases: [buildRelease('album', date)] });
}

export const MANCHESTER = { name: 'Manchester', latitude: 53.481, longitude: -2.237 };
export const LONDON = { name: 'London', latitude: 51.509, longitude: -0.126 };

export function buildEvent(performer, { name, latitude, longitude }, date, event = {}) {
  return buildItem('event', performer.name, {
    externalIds: [buildId(`${performer.name} ${name} ${date}`)],
    creators: [performer],
    releases: [buildRelease('event', date)],
    links: [{ kind: 'tickets', name: 'Tickets', url: 'https://example.com/tickets' }],
    event: { venueName: 'Town Hall', city: name, latitude, longitude, ...event },
  });
}

export function buildEpisodes(firstAirDate, episodeCount, season = 1) {
  return buildWeeklyEpisodes(firstAirDate, episodeCount, season).map((episode) => ({
    ...episode,
    providerId: `${season}-${episode.number}`,
    title: `Episode ${episode.number}`,
    airsAt: null,
  }));
}

/** Serves `entries`, which a test can edit between refreshes. Its search results have no dates. */
export function createStubProvider(entries, overrides = {}) {
  const provider = Object.assign(new FakeCatalogProvider(entries), { name: 'stub' });
  const searchEntries = provider.search.bind(provider);
  provider.search = vi.fn(async (query) =>
    (await searchEntries(query)).map((entry) =>
      entry.event
        ? entry
        : { ...entry, releases: undefined, episodes: undefined, trailers: undefined },
    ),
  );
  for (const method of ['fetchItem', 'fetchCreator', 'resolveExternalId', 'listPopularItems']) {
    vi.spyOn(provider, method);
  }
  return Object.assign(provider, overrides);
}

/** Starts a server with one stub provider and returns it with a Plus user. */
export async function startStubCatalog(entries, userAttributes = {}) {
  const provider = createStubProvider(entries);
  const user = await createDeviceUser(
    { plan: 'paid', ...userAttributes },
    { catalogProviders: [provider] },
  );
  return { provider, user, server: user.server };
}

export async function searchCatalog(user, query, parameters = {}) {
  return (
    await user.api
      .get('/search')
      .query({ query, ...parameters })
      .expect(200)
  ).body.results;
}

export async function followFirstResult(user, query) {
  const [target] = await searchCatalog(user, query);
  await followTarget(user, target).expect(204);
  return target;
}

/** Like `startStubCatalog`, with the user following the first of `entries`. */
export async function startFollowing(entries, userAttributes = {}) {
  const catalog = await startStubCatalog(entries, userAttributes);
  const target = await followFirstResult(catalog.user, entries[0].title ?? entries[0].name);
  return { ...catalog, target };
}

export async function getDetails(user, { targetType, id }) {
  return (await user.api.get(`/${targetType}s/${id}`).expect(200)).body;
}

export async function markFirstEpisodes(user, show, episodeCount) {
  const { episodes } = await getDetails(user, show);
  const firstEpisodes = episodes.slice(0, episodeCount).map(({ id }) => ({ id, itemId: show.id }));
  await markEpisodes(user, firstEpisodes).expect(204);
}

export async function listChanges(user, parameters = {}) {
  return (await user.api.get('/catalog-changes').query(parameters).expect(200)).body.changes;
}

export async function listBriefTitles(user) {
  const { body } = await user.api.get('/brief').expect(200);
  return getTitles([...body.recentReleases, ...body.upcomingReleases, ...body.laterReleases]);
}

export function getTitles(entries) {
  return entries.map((entry) => entry.title);
}
