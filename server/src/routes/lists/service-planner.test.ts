import { expect, it } from 'vitest';

import { createUser, followTarget } from '../../../test/factories.js';
import {
  createConsentingFriendship,
  createHousehold,
  setWatchGroup,
} from '../../../test/households.js';
import {
  buildMovie,
  buildOffer,
  buildPlatformRelease,
  KESTREL,
  LUMEN,
  pickServices,
  storeItem,
} from '../../../test/release-preferences.js';
import { blockUser, getBody, markItem, setFollowPrivate } from '../../../test/social.js';
import {
  buildEpisodes,
  buildItem,
  markFirstEpisodes,
  startStubCatalog,
} from '../../../test/stub-catalog.js';

async function startHousehold() {
  const { server, user: maya } = await startStubCatalog([]);
  const sam = await createUser(server, { displayName: 'Sam' });
  await createHousehold(maya, sam);
  await pickServices(maya, [LUMEN]);
  return { maya, sam };
}

async function followItem(user, item) {
  const target = await storeItem(user.server, item);
  await followTarget(user, target).expect(204);
  return target;
}

/** Three episodes have aired, and the fourth airs on 5 February. */
function buildAiringShow() {
  return buildItem('tv', 'Dry Country', {
    episodes: buildEpisodes('2027-01-15', 4),
    runtimeMinutes: 50,
    offers: [buildOffer(LUMEN)],
  });
}

async function getFirstEntry(user) {
  return (await getBody(user, '/service-planner')).entries[0];
}

it('counts once what any member has left to watch on a service', async () => {
  const { maya, sam } = await startHousehold();
  const buildOfferedMovie = (title, service) =>
    buildMovie(title, '2020-05-01', { runtimeMinutes: 90, offers: [buildOffer(service)] });
  await markFirstEpisodes(maya, await followItem(maya, buildAiringShow()), 2);
  await markFirstEpisodes(sam, await followItem(sam, buildAiringShow()), 1);
  await followItem(sam, buildOfferedMovie('Glass City', LUMEN));
  await followItem(sam, buildOfferedMovie('Room 614', KESTREL));
  await markItem(maya, await followItem(maya, buildOfferedMovie('Perihelion', LUMEN)));

  expect(await getBody(maya, '/service-planner')).toMatchObject({
    householdName: 'Elm Street',
    entries: [
      {
        service: LUMEN,
        unwatchedMinutes: 2 * 50 + 90,
        previewItems: [{ title: 'Dry Country' }, { title: 'Glass City' }],
        nextRelease: { title: 'Dry Country', date: '2027-02-05' },
      },
    ],
  });
});

it('gives the start and end of a coming season that has no offer yet', async () => {
  const { maya } = await startHousehold();
  await followItem(
    maya,
    buildItem('tv', 'Crown of Ash', {
      subtitle: 'Lumen+',
      episodes: buildEpisodes('2027-04-03', 8),
    }),
  );

  expect(await getFirstEntry(maya)).toMatchObject({
    unwatchedMinutes: 0,
    nextRelease: { date: '2027-04-03' },
    seasonEndDate: '2027-05-22',
  });
});

it('dates a movie by its release on the service', async () => {
  const { maya } = await startHousehold();
  await followItem(
    maya,
    buildMovie('Perihelion', '2027-02-12', {
      releases: [buildPlatformRelease('streaming', '2027-04-16', LUMEN)],
    }),
  );

  expect(await getFirstEntry(maya)).toMatchObject({
    unwatchedMinutes: 0,
    nextRelease: { date: '2027-04-16' },
  });
});

it.each([
  ['is private', ({ sam, show }) => setFollowPrivate(sam, show)],
  ['belongs to a blocked member', ({ maya, sam }) => blockUser(maya, sam)],
  ['belongs to a member who blocked the user', ({ maya, sam }) => blockUser(sam, maya)],
  [
    'is watched with an outside friend',
    async ({ sam, show }) => {
      const friend = await createUser(sam.server);
      await createConsentingFriendship(sam, friend);
      await setWatchGroup(sam, show, [sam, friend]);
    },
  ],
])('hides a member’s show that %s', async (_name, hideShow) => {
  const { maya, sam } = await startHousehold();
  const show = await followItem(sam, buildAiringShow());

  await hideShow({ maya, sam, show });

  expect(await getFirstEntry(maya)).toMatchObject({
    unwatchedMinutes: 0,
    previewItems: [],
    nextRelease: null,
  });
});

it('filters Up Next by the services of any household member', async () => {
  const { maya, sam } = await startHousehold();
  await pickServices(sam, [KESTREL]);
  await followItem(maya, buildMovie('Glass City', '2020-05-01', { offers: [buildOffer(KESTREL)] }));
  await followItem(maya, buildMovie('Room 614', '2020-05-01'));

  const { entries } = await getBody(maya, '/up-next?services=household');

  expect(entries).toMatchObject([{ item: { title: 'Glass City' }, serviceName: 'Kestrel' }]);
});

it('lists a movie in Up Next once a date or offer counts for the user', async () => {
  const { maya } = await startHousehold();
  await pickServices(maya, [], { isTheatricalIncluded: false });
  await followItem(maya, buildMovie('Glass City', '2020-05-01', { offers: [buildOffer(LUMEN)] }));
  await followItem(maya, buildMovie('Room 614', '2027-01-29'));

  expect((await getBody(maya, '/up-next')).entries).toMatchObject([
    { item: { title: 'Glass City' } },
  ]);
});
