import { describe, expect, it } from 'vitest';

import {
  patchReleasePreferences,
  pickServices,
  SWITCH,
} from '../../../test/release-preferences.js';
import { buildItem, getDetails, startFollowing } from '../../../test/stub-catalog.js';

const OFFERS_URL = 'https://www.themoviedb.org/movie/5/watch';
const QUERY = 'Salt%20%26%20Caf%C3%A9%2F%24%3F';
const NETFLIX = { id: 8, name: 'Netflix' };
const UNKNOWN_SERVICE = { id: 99_999, name: 'Streamly' };

function buildOfferLink({ id, name }) {
  return { kind: 'stream', name, url: OFFERS_URL, serviceId: id };
}

/** Returns a movie that has `links` and is on `service`, as a subscriber sees it. */
async function getMovieDetails(service, links = [], region = 'GB') {
  const movie = buildItem('movie', 'Salt & Café/$?', {
    links: [...links, buildOfferLink(service)],
  });
  const { provider, user, target } = await startFollowing([movie], { region });
  provider.listStreamingServices = async () => [service];
  await pickServices(user, [service]);
  return getDetails(user, target);
}

describe('the link to a service of the user’s', () => {
  it.each([
    [8, 'Netflix', 'GB', `https://www.netflix.com/search?q=${QUERY}`],
    [175, 'Netflix Kids', 'GB', `https://www.netflix.com/search?q=${QUERY}`],
    [73, 'Tubi', 'US', `https://tubitv.com/search/${QUERY}`],
    [15, 'Hulu', 'US', `https://www.hulu.com/search?q=${QUERY}`],
    [15, 'Hulu', 'JP', `https://www.hulu.jp/search?q=${QUERY}`],
    [9, 'Prime Video', 'GB', `https://www.amazon.co.uk/s?k=${QUERY}&i=instant-video`],
    [119, 'Prime Video', 'FR', `https://www.primevideo.com/search?phrase=${QUERY}`],
    [201, 'MUBI Amazon Channel', 'DE', `https://www.amazon.de/s?k=${QUERY}&i=instant-video`],
    [1853, 'Paramount Plus Apple TV channel', 'CA', `https://tv.apple.com/ca/search?term=${QUERY}`],
  ])('searches service %i, %s, in %s', async (id, name, region, expectedUrl) => {
    const { links } = await getMovieDetails({ id, name }, [], region);

    expect(links).toMatchObject([{ name, url: expectedUrl, isPreferred: true }]);
  });

  it('opens the title’s page that another link has, and lists it once', async () => {
    const url = 'https://tv.apple.com/us/show/salt/umc.1';

    const { links } = await getMovieDetails({ id: 350, name: 'Apple TV+' }, [
      { kind: 'stream', name: 'Apple TV', url },
    ]);

    expect(links).toMatchObject([{ name: 'Apple TV+', url, isPreferred: true }]);
  });

  it('is listed once when another link has a different name and path on its site', async () => {
    const { links } = await getMovieDetails({ id: 350, name: 'Apple TV+' }, [
      { kind: 'stream', name: 'Apple TV', url: 'https://tv.apple.com/' },
    ]);

    expect(links).toMatchObject([{ name: 'Apple TV+' }]);
  });

  it.each([
    'https://www.netflix.com/gb/',
    'https://media.netflix.com/en/only-on-netflix/1',
    'https://notnetflix.com/title/1',
  ])('does not take %s for the title’s page', async (url) => {
    const { links } = await getMovieDetails(NETFLIX, [{ kind: 'stream', name: 'Netflix', url }]);

    expect(links).toMatchObject([{ url: `https://www.netflix.com/search?q=${QUERY}` }]);
  });

  it('opens an unknown service through a link of the same name', async () => {
    const url = 'https://streamly.example/salt';

    const { links } = await getMovieDetails(UNKNOWN_SERVICE, [
      { kind: 'stream', name: 'STREAMLY', url },
    ]);

    expect(links).toMatchObject([{ name: 'Streamly', url, isPreferred: true }]);
  });

  it('keeps the page of offers for an unknown service, off the main button', async () => {
    const { links } = await getMovieDetails(UNKNOWN_SERVICE);

    expect(links).toMatchObject([{ url: OFFERS_URL, isSubscribed: true, isOffersPage: true }]);
    expect(links[0].isPreferred).toBeUndefined();
  });
});

it('prefers the store of the user’s game platform', async () => {
  const links = ['Steam', 'Nintendo'].map((name) => ({
    kind: 'buy',
    name,
    url: `https://example.com/${name}`,
  }));
  const { user, target } = await startFollowing([buildItem('game', 'Tessellate', { links })]);
  await patchReleasePreferences(user, { platformChanges: { [SWITCH.id]: true } }).expect(200);

  const details = await getDetails(user, target);

  expect(details.links.filter((link) => link.isPreferred)).toMatchObject([{ name: 'Nintendo' }]);
});
