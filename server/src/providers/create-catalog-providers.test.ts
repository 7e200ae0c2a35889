import { describe, expect, it } from 'vitest';

import {
  fetchItem,
  REQUEST_OPTIONS,
  resolveId,
  startProvider,
} from '../../test/provider-server.js';
import { systemClock } from '../lib/clock.js';
import { createCatalogProviders, PROVIDER_NAMES } from './create-catalog-providers.js';

function getProviderNames(environment) {
  const dependencies = { config: { mailFrom: 'morrow@example.com' }, clock: systemClock };
  return createCatalogProviders(environment, dependencies).map(({ name }) => name);
}

describe('createCatalogProviders', () => {
  it('creates no provider unless it is listed', () => {
    const environment = { CATALOG_PROVIDERS: 'tvmaze', TMDB_ACCESS_TOKEN: 'token' };

    expect(getProviderNames(environment)).toEqual(['tvmaze']);
  });

  it.each([undefined, '', ' , '])('suggests the keyless providers when the list is %j', (list) => {
    expect(() => getProviderNames({ CATALOG_PROVIDERS: list })).toThrow(
      'CATALOG_PROVIDERS=tvmaze,openlibrary,musicbrainz',
    );
  });

  it('ignores case, spaces, order and repetition in the list', () => {
    expect(getProviderNames({ CATALOG_PROVIDERS: ' MusicBrainz, tvmaze,tvmaze,' })).toEqual([
      'tvmaze',
      'musicbrainz',
    ]);
  });

  it.each([
    ['CATALOG_PROVIDERS', { CATALOG_PROVIDERS: 'tvmase' }],
    ['TVMAZE_BASE_URL', { CATALOG_PROVIDERS: 'tvmaze', TVMAZE_BASE_URL: 'api.tvmaze.com' }],
    ['TMDB_ACCESS_TOKEN', { CATALOG_PROVIDERS: 'tmdb' }],
    ['GOOGLEBOOKS_API_KEY', { CATALOG_PROVIDERS: 'googlebooks' }],
    ['IGDB_CLIENT_SECRET', { CATALOG_PROVIDERS: 'igdb', IGDB_CLIENT_ID: 'id' }],
    ['TICKETMASTER_API_KEY', { CATALOG_PROVIDERS: 'ticketmaster', TICKETMASTER_API_KEY: ' ' }],
  ])('names the missing or invalid setting %s', (settingName, environment) => {
    expect(() => getProviderNames(environment)).toThrow(settingName);
  });
});

describe.each(PROVIDER_NAMES)('%s adapter contract', (name) => {
  it('sends no request for an id of another provider', async () => {
    const { provider, requests } = await startProvider(name, {});

    expect(await resolveId(provider, 'other:artist:1')).toBeNull();
    expect(await fetchItem(provider, ['other:artist:1'])).toBeNull();
    expect(requests).toEqual([]);
  });

  it('rejects an error body that arrives with status 200', async () => {
    const everyPath = new Proxy({}, { get: () => ({ error: 'unavailable' }) });
    const { provider } = await startProvider(name, everyPath);

    await expect(provider.search('harbor', REQUEST_OPTIONS)).rejects.toThrow('invalid body');
  });
});
