import { describe, expect, it } from 'vitest';

import { DATA_DIRECTORY } from '../../dev/settings.js';
import { createCreator, createItem } from '../../test/factories.js';
import {
  buildEpisodes,
  buildId,
  buildItem,
  createStubProvider,
  LONDON,
  MANCHESTER,
} from '../../test/stub-catalog.js';
import { createWebUser, pressButton, startWebsite } from '../../test/web-client.js';
import { storeProviderItems } from '../catalog-sync/store-catalog-entries.js';
import { attachGazetteer } from '../modules/catalog/cities/gazetteer-service.js';

describe('Title page', () => {
  async function getItemPage(item) {
    const { server, web } = await createWebUser(await startWebsite());
    const [id] = await storeProviderItems(server.context, { provider: 'stub', depth: 'details' }, [
      item,
    ]);
    return web.get(`/titles/${id}`);
  }

  it('shows the backdrop, score, age rating, series and credits', async () => {
    const page = await getItemPage(
      buildItem('movie', 'Perihelion', {
        backdropUrl: 'https://example.com/backdrop.jpg',
        score: 8,
        ageRatings: [{ region: 'GB', rating: '12A' }],
        series: { name: 'Far Light', position: 2, itemCount: 3 },
        credits: [
          { kind: 'cast', name: 'Kofi Ansah', role: '<Voss>', externalId: buildId('kofi') },
        ],
      }),
    );

    expect(page.text).toMatch(
      /backdrop\.jpg.*8\.0.*12A.*Far Light.*Part 2 of 3.*Kofi Ansah.*&lt;Voss&gt;/s,
    );
  });

  it('links the director and follows the series', async () => {
    const { server, web } = await createWebUser(await startWebsite());
    const [id] = await storeProviderItems(server.context, { provider: 'stub', depth: 'details' }, [
      buildItem('movie', 'Perihelion', {
        series: { name: 'Far Light', externalId: buildId('far-light') },
        credits: [{ kind: 'crew', name: 'Ada Vale', role: 'Director', externalId: buildId('ada') }],
      }),
    ]);

    await pressButton(web, await web.get(`/titles/${id}`), 'Follow Far Light');

    const { text } = await web.get(`/titles/${id}`);
    expect(text).toMatch(/Directed by\s*<a href="\/creators\/[\w-]+">Ada Vale/);
    expect(text).toContain('Unfollow Far Light');
  });

  it('blurs the stills after the next episode', async () => {
    const page = await getItemPage(
      buildItem('tv', 'The Salt Line', { episodes: buildEpisodes('2020-01-01', 3) }),
    );

    expect(page.text.match(/(?<=artwork still )\w*/g)).toEqual(['', 'spoiler', 'spoiler']);
  });
});

describe('Creator page', () => {
  it('lists the works and follows the creator', async () => {
    const { server, web, api } = await createWebUser(await startWebsite());
    const creator = await createCreator(server);
    await createItem(server, { title: 'Frost and Oath', date: '2027-03-03', creators: [creator] });
    const page = await web.get(`/creators/${creator.id}`);

    await pressButton(web, page, 'Follow');

    expect(page.text).toMatch(/Upcoming.*Frost and Oath.*Wed 3 Mar/s);
    expect((await api.get(`/creators/${creator.id}`)).body.isFollowed).toBe(true);
  });

  it('lists the whole tour and asks for a place', async () => {
    const { server, web } = await createWebUser(await startWebsite());
    await attachGazetteer(server.context.database, DATA_DIRECTORY);
    const creator = await createCreator(server, { kind: 'artist' });
    for (const { name: city, ...coordinates } of [LONDON, MANCHESTER]) {
      await createItem(server, { category: 'event', creators: [creator], city, ...coordinates });
    }
    const path = `/creators/${creator.id}`;
    await web.get(path).expect(200, /Choose a place.*Live dates.*London/s);

    const picker = await web.get(`/places?query=manchester&returnTo=${path}`);
    await pressButton(web, picker, 'Choose Manchester, England, United Kingdom');

    await web.get(path).expect(200, /Near Manchester.*Elsewhere.*London/s);
  });
});

describe('search', () => {
  it('keeps the query and offers a retry when every provider fails', async () => {
    const provider = {
      name: 'test',
      categories: ['tv'],
      credits: [],
      search: () => Promise.reject(new Error('503')),
    };
    const { web } = await createWebUser(await startWebsite({ catalogProviders: [provider] }));

    const page = await web.get('/search?query=salt');

    expect(page.text).toMatch(
      /value="salt".*Search unavailable.*href="\/search\?query=salt">Try again/s,
    );
  });

  it('keeps the query and says to wait past the search limit', async () => {
    const server = await startWebsite({ settings: { SEARCHES_PER_MINUTE: '1' } });
    const { web } = await createWebUser(server);
    await web.get('/search?query=sal');

    const page = await web.get('/search?query=salt');

    expect(page.text).toMatch(
      /value="salt".*Too many searches.*Wait a moment.*href="\/search\?query=salt">Try again/s,
    );
  });

  it('shows a provider’s required credit above its results', async () => {
    const provider = createStubProvider([buildItem('book', 'Dry Country')], {
      isSearchCreditRequired: true,
    });
    const { web } = await createWebUser(await startWebsite({ catalogProviders: [provider] }));

    const page = await web.get('/search?query=dry');

    expect(page.text).toMatch(new RegExp(`${provider.credits[0].notice}.*Dry Country`, 's'));
  });

  it('says when a link names no title', async () => {
    const { web } = await createWebUser(await startWebsite());

    const page = await web.get('/search').query({ query: 'https://other.example/' });

    expect(page.text).toContain('Morrow cannot read that link');
  });
});
