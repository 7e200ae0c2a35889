import { describe, expect, it } from 'vitest';

import {
  ARTIST,
  ATTRACTION,
  createDuplicateListings,
  createListing,
  createTicketmasterRoutes,
} from '../../../test/provider-fixtures.js';
import {
  fetchCreator,
  fetchItem,
  formatExternalIds,
  REQUEST_OPTIONS,
  resolveId,
  startProvider,
} from '../../../test/provider-server.js';
import { ProviderNotFoundError } from '../catalog-provider.js';

const ARTIST_ID = `musicbrainz:artist:${ARTIST.id}`;
const TRIBUTE_ACT = {
  ...ATTRACTION,
  id: 'K2',
  classifications: [{ subType: { name: 'Tribute Band' } }],
};

function startTicketmaster(listings, attractions) {
  return startProvider('ticketmaster', createTicketmasterRoutes(listings, attractions));
}

async function fetchConcerts(listings) {
  const { provider } = await startTicketmaster(listings);
  return (await fetchCreator(provider, 'ticketmaster:attraction:K1')).items;
}

describe('Ticketmaster performers', () => {
  it('ranks a tribute act last, labels it and does not join it to the artist', async () => {
    const { provider } = await startTicketmaster([], [TRIBUTE_ACT, ATTRACTION]);

    const performers = await provider.search('harbor lights', REQUEST_OPTIONS);

    expect(performers.map(formatExternalIds)).toEqual([
      ['ticketmaster:attraction:K1', ARTIST_ID],
      ['ticketmaster:attraction:K2'],
    ]);
    expect(performers[1].subtitle).toBe('Tribute act');
  });

  it('finds the events of a MusicBrainz artist', async () => {
    const { provider } = await startTicketmaster([createListing('a')]);

    expect((await fetchCreator(provider, ARTIST_ID, ARTIST.name)).items).toHaveLength(1);
  });

  it('does not take a namesake for a MusicBrainz artist', async () => {
    const { provider } = await startTicketmaster(
      [],
      [TRIBUTE_ACT, { id: 'K3', name: ARTIST.name }],
    );

    expect(await fetchCreator(provider, ARTIST_ID, ARTIST.name)).toBeNull();
  });

  it.each([
    [true, ['harbor lights boston', 'harbor lights', 'harbor']],
    [false, ['harbor lights boston']],
  ])('with isEventSlug %s searches for %j', async (isEventSlug, expected) => {
    const { provider, requests } = await startProvider('ticketmaster', {
      '/attractions.json': { page: { totalPages: 0 } },
    });

    await provider.search('harbor lights boston', { ...REQUEST_OPTIONS, isEventSlug });

    expect(requests.map(({ query }) => query.keyword)).toEqual(expected);
  });

  it('resolves an event id to its first performer', async () => {
    const { provider } = await startTicketmaster([createListing('a')]);

    expect((await resolveId(provider, 'ticketmaster:event:a')).entry.name).toBe(ARTIST.name);
  });
});

describe('Ticketmaster events', () => {
  it('merges the listings of one concert across pages', async () => {
    const concerts = await fetchConcerts(createDuplicateListings());

    expect(concerts).toMatchObject([
      {
        title: 'Harbor Lights',
        externalIds: [{ id: 'standard' }, { id: 'resale' }, { id: 'premium' }],
        event: { latitude: 42.35, localTime: '18:00', onSaleAt: Date.parse('2027-01-08T15:00Z') },
      },
    ]);
  });

  it('keeps consecutive nights apart', async () => {
    expect(
      await fetchConcerts([createListing('a'), createListing('b', { date: '2027-02-13' })]),
    ).toHaveLength(2);
  });

  it.each([
    ['Harbor Lights', '19:00', 2],
    ['Harbor Lights', '22:00', 1],
    ['Harbor Lights VIP Soundcheck', '19:00', 1],
  ])('counts "%s" at %s and a concert at 23:00 as %i', async (name, time, expected) => {
    const dates = { start: { localDate: '2027-02-12', dateTime: `2027-02-12T${time}:00Z` } };

    const concerts = await fetchConcerts([createListing('a'), createListing('b', { name, dates })]);

    expect(concerts).toHaveLength(expected);
  });

  it('takes the new date when only the standard listing has moved', async () => {
    const dates = {
      start: { localDate: '2027-03-19' },
      initialStartDate: { localDate: '2027-02-12' },
    };

    const concerts = await fetchConcerts(createDuplicateListings({ dates }));

    expect(concerts).toMatchObject([{ releases: [{ date: { date: '2027-03-19' } }] }]);
  });

  it.each(['canceled', 'cancelled'])(
    'cancels a concert whose standard listing is %s',
    async (status) => {
      expect(await fetchConcerts(createDuplicateListings({ status }))).toMatchObject([
        { lifecycle: 'canceled' },
      ]);
    },
  );

  it.each([{ status: 'postponed' }, { dates: { start: { dateTBA: true } } }])(
    'leaves %j undated',
    async (fields) => {
      expect(await fetchConcerts([createListing('a', fields)])).toMatchObject([
        { releases: [{ date: null }], event: { localTime: null, startsAt: null } },
      ]);
    },
  );

  it('drops the placeholder on-sale time', async () => {
    const [, resaleListing] = createDuplicateListings();

    expect(await fetchConcerts([resaleListing])).toMatchObject([{ event: { onSaleAt: null } }]);
  });

  it('reports a concert as not found only when all its listings are gone', async () => {
    const { provider } = await startTicketmaster([createListing('b')]);

    expect(
      await fetchItem(provider, ['ticketmaster:event:a', 'ticketmaster:event:b']),
    ).toMatchObject({ lifecycle: 'active' });
    await expect(fetchItem(provider, ['ticketmaster:event:a'])).rejects.toThrow(
      ProviderNotFoundError,
    );
  });
});
