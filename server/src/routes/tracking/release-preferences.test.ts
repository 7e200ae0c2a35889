import { describe, expect, it, vi } from 'vitest';

import {
  buildMovie,
  buildOffer,
  buildPlatformRelease,
  KESTREL,
  LUMEN,
  patchReleasePreferences,
  pickServices,
  PS5,
  SWITCH,
} from '../../../test/release-preferences.js';
import { getBody, markItem } from '../../../test/social.js';
import {
  buildItem,
  getDetails,
  listBriefTitles,
  startFollowing,
  startStubCatalog,
} from '../../../test/stub-catalog.js';

async function startSelectiveUser(item, userAttributes) {
  const catalog = await startFollowing([item], userAttributes);
  await pickServices(catalog.user, [LUMEN], {
    platformChanges: { [SWITCH.id]: true },
    isTheatricalIncluded: false,
  });
  return catalog;
}

function buildAnnouncedMovie() {
  return buildMovie('Perihelion', '2027-01-29', {
    releases: [
      buildPlatformRelease('streaming', '2027-02-09', KESTREL),
      buildPlatformRelease('streaming', '2027-02-12', LUMEN),
    ],
  });
}

it('names the categories in which the user has excluded dates', async () => {
  const { user } = await startStubCatalog([]);
  expect((await getBody(user, '/me')).restrictedCategories).toEqual([]);

  await patchReleasePreferences(user, { isTheatricalIncluded: false }).expect(200);

  expect((await getBody(user, '/me')).restrictedCategories).toEqual(['movie']);
});

describe('the services of a region', () => {
  it('reports a provider failure instead of an empty list', async () => {
    const { user, provider } = await startStubCatalog([]);
    vi.spyOn(provider, 'listStreamingServices').mockRejectedValue(new Error('Status 503'));

    const response = await user.api.get('/streaming-services').expect(503);

    expect(response.body.code).toBe('services_unavailable');
  });

  it('serves the stale list while the provider fails', async () => {
    const { server, user, provider } = await startStubCatalog([]);
    const expectedBody = await getBody(user, '/streaming-services');
    vi.spyOn(provider, 'listStreamingServices').mockRejectedValue(new Error('Status 503'));
    await server.runJobsAt('2027-02-10T12:00:00Z');

    expect(await getBody(user, '/streaming-services')).toEqual(expectedBody);
    expect(provider.listStreamingServices).toHaveBeenCalledOnce();
  });
});

describe('an update', () => {
  it('changes only what it names, also when repeated', async () => {
    const { user } = await startStubCatalog([]);
    await pickServices(user, [LUMEN, KESTREL], { isTheatricalIncluded: false });
    const update = { serviceChanges: { [LUMEN.id]: false }, platformChanges: { [PS5.id]: true } };

    await patchReleasePreferences(user, update).expect(200);
    await patchReleasePreferences(user, update).expect(200);

    expect(await getBody(user, '/release-preferences')).toEqual({
      services: [{ ...KESTREL, logoUrl: null }],
      platformIds: [PS5.id],
      isTheatricalIncluded: false,
      isDigitalIncluded: true,
    });
  });

  it.each(['serviceChanges', 'platformChanges'])('refuses an unknown id in %s', async (field) => {
    const { user } = await startStubCatalog([]);

    await patchReleasePreferences(user, { [field]: { 12345: true } }).expect(404);
  });

  it('is part of the account export', async () => {
    const { user } = await startStubCatalog([]);
    await pickServices(user, [LUMEN]);

    const { account } = await getBody(user, '/me/export');

    expect(account.releasePreferences.services).toMatchObject([{ id: LUMEN.id }]);
  });
});

describe('the dates of a selective user', () => {
  it('agree on the brief, the calendar, the widgets and the digest', async () => {
    const { server, user } = await startSelectiveUser(buildAnnouncedMovie(), { digest: 'weekly' });
    const expectedRelease = {
      date: '2027-02-12',
      platforms: ['Lumen+'],
      availability: 'subscribed',
    };

    expect(await getBody(user, '/brief')).toMatchObject({
      recentReleases: [],
      upcomingReleases: [expectedRelease],
    });
    expect((await getBody(user, '/widget-schedule')).releases).toMatchObject([expectedRelease]);
    expect((await getBody(user, '/calendar/events')).events).toMatchObject([
      { date: '2027-02-12' },
    ]);
    await server.runJobsAt('2027-02-08T08:00:00Z');
    expect(server.sentMail.at(-1).text).toContain('Lumen+');
    expect(server.sentMail.at(-1).text).not.toContain('Kestrel');
  });

  it('leave every date on the title page and the movie’s group in My List', async () => {
    const { user, target } = await startSelectiveUser(buildAnnouncedMovie());

    const { releases } = await getDetails(user, target);

    expect(releases.map(({ date, availability }) => [date, availability])).toEqual([
      ['2027-01-29', undefined],
      ['2027-02-09', undefined],
      ['2027-02-12', 'subscribed'],
    ]);
    expect((await getBody(user, '/my-list?category=movie')).entries).toMatchObject([
      { group: 'out_now' },
    ]);
  });

  it.each([
    [buildMovie('Glass City', '2020-05-01', { offers: [buildOffer(KESTREL)] }), []],
    [
      buildItem('game', 'Starwright', {
        releases: [buildPlatformRelease('game', '2020-05-01', PS5)],
      }),
      ['Switch'],
    ],
  ])(
    'keep item %# without a date that counts under Later, until it is finished',
    async (item, platforms) => {
      const { user, target } = await startSelectiveUser(item);

      const { laterReleases } = await getBody(user, '/brief');
      await markItem(user, target);

      expect(laterReleases).toMatchObject([{ date: null, availability: 'unavailable', platforms }]);
      expect(await listBriefTitles(user)).toEqual([]);
    },
  );

  it('do not await a movie that is already on their service, and link to it first', async () => {
    const links = [KESTREL, LUMEN].map(({ id, name }) => ({
      kind: 'stream',
      name,
      serviceId: id,
      url: `https://example.com/${id}`,
    }));
    const movie = buildMovie('Glass City', '2020-05-01', { links, offers: [buildOffer(LUMEN)] });
    const { user, target } = await startSelectiveUser(movie);

    expect(await listBriefTitles(user)).toEqual([]);
    expect((await getDetails(user, target)).links).toMatchObject([
      { name: 'Lumen+', isSubscribed: true },
      { name: 'Kestrel' },
    ]);
  });
});
