import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { signIn } from '../../../bench/cases/fixture.js';
import { listPageEndpoints } from '../../../bench/cases/index.js';
import { TODAY } from '../../../bench/seed/sql.js';
import { addDeviceUser, collectPushesAt, createDeviceUser } from '../../../test/alerts.js';
import { createCustomItem, CUSTOM_TITLE } from '../../../test/custom-items.js';
import { buildMutation, followTarget } from '../../../test/factories.js';
import {
  apiEndpoints,
  listFields,
  sendInput,
  startSeededServer,
} from '../../../test/faults/field-requests.js';
import {
  createConsentingFriendship,
  createHousehold,
  setWatchGroup,
} from '../../../test/households.js';
import { getTrackedData, importFiles, NO_TRACKED_DATA } from '../../../test/imports.js';
import { getBody, loveItem, markItem, recommendItem } from '../../../test/social.js';
import { searchCatalog } from '../../../test/stub-catalog.js';
import { createWebClient } from '../../../test/web-client.js';
import { createToken } from '../../lib/tokens.js';

const UUID_PATTERN = /[0-9a-f]{8}-[0-9a-f-]{27}/g;
const ITEM_PATH_PATTERN = /\/(items|titles|follows|custom-items|history)\//;
/** These create an item under an unknown id, and refuse any id that is taken. */
const CREATION_ENDPOINTS = ['putCustomItem', 'POST /custom-items/:id'];

/** Creates items with every kind of row that would show a catalog item to other people. */
async function createTrackedItems(owner, date = '2027-02-02') {
  const items = {};
  for (const category of ['tv', 'movie', 'book']) {
    const item = await createCustomItem(owner, { category, date });
    for (const isFollowed of [false, true]) {
      await followTarget(owner, item, { isFollowed }).expect(204);
    }
    await loveItem(owner, item);
    await owner.api
      .patch(`/follows/item/${item.id}`)
      .send(buildMutation(owner, { isPrivate: false }))
      .expect(204);
    items[category] = item;
  }
  await markItem(owner, items.book);
  return items;
}

async function signInSeededUser({ server, database }, userId) {
  const account = await signIn(database, userId);
  return { ...account, server, api: server.createApiClient(account.sessionToken) };
}

/** Returns two users who are friends and share a household. */
async function startWithRelatedUsers() {
  const owner = await createDeviceUser({ plan: 'paid' });
  const otherUser = await addDeviceUser(owner.server, { plan: 'paid' });
  await createConsentingFriendship(owner, otherUser);
  await createHousehold(owner, otherUser);
  return { owner, otherUser };
}

/** Lists the request fields that take an item id. */
function listItemIdFields() {
  const apiFields = apiEndpoints
    .flatMap((endpoint) => listFields(endpoint, (location) => endpoint.route[location]?.shape))
    .filter(({ endpoint, name }) =>
      name === 'id' ? ITEM_PATH_PATTERN.test(endpoint.route.path) : /^(item|target)Id$/.test(name),
    );
  const pageFields = listPageEndpoints()
    .filter(({ name }) => ITEM_PATH_PATTERN.test(name) && name.includes(':id'))
    .map((endpoint) => ({ endpoint, location: 'params', name: 'id' }));
  return [...apiFields, ...pageFields].filter(
    ({ endpoint }) => !CREATION_ENDPOINTS.includes(endpoint.name),
  );
}

describe('every API route and page', () => {
  it('answers the id of another user’s custom item like an unknown id', async () => {
    const fixture = await startSeededServer();
    const { movie } = await createTrackedItems(await signInSeededUser(fixture, fixture.friendId));
    const fields = listItemIdFields();

    for (const { endpoint, location, name } of fields) {
      const sendId = async (id) => {
        const input = await endpoint.prepareInput(fixture);
        const { status, body } = await sendInput(fixture, endpoint, {
          ...input,
          [location]: { ...input[location], [name]: id },
        });
        return {
          status,
          text: String(body)
            .replace(UUID_PATTERN, 'id')
            // A request can come from a new account, whose id determines its avatar's color.
            .replace(/avatar-\d+/g, 'avatar')
            .replace(/ (value|nonce)="[^"]*"/g, ''),
        };
      };
      expect
        .soft(await sendId(movie.id), `${endpoint.name} ${name}`)
        .toEqual(await sendId(randomUUID()));
    }
    expect(fields.length).toBeGreaterThan(25);
  });

  it('omits the custom items of friends and household members', async () => {
    const fixture = await startSeededServer();
    for (const { id } of await fixture.database.models.User.findAll()) {
      if (id !== fixture.account.id) {
        await createTrackedItems(await signInSeededUser(fixture, id), TODAY);
      }
    }

    for (const endpoint of [...apiEndpoints, ...listPageEndpoints()].filter(
      ({ isRead }) => isRead,
    )) {
      const { status, body } = await sendInput(
        fixture,
        endpoint,
        await endpoint.prepareInput(fixture),
      );

      expect.soft(status, endpoint.name).toBe(200);
      expect.soft(String(body).includes(CUSTOM_TITLE), endpoint.name).toBe(false);
    }
  });
});

describe('a custom item', () => {
  it('changes no list or count of another person, and sends them no alert', async () => {
    const { owner, otherUser } = await startWithRelatedUsers();
    const paths = [
      '/friends',
      `/friends/${owner.id}/list`,
      '/feed',
      '/feed/unseen-count',
      '/suggestions',
      '/weekly-brief',
      '/household',
      '/household/unassigned-items',
      '/up-next',
    ];
    const getBodies = () => Promise.all(paths.map((path) => getBody(otherUser, path)));
    const expectedBodies = await getBodies();
    // Sends the weekly brief alert, which is due already.
    await owner.server.runJobsAt('2027-02-01T12:00:00Z');

    await createTrackedItems(owner);

    expect(await getBodies()).toEqual(expectedBodies);
    expect(await collectPushesAt(otherUser, '2027-02-01T14:00:00Z')).toEqual([]);
    expect(await collectPushesAt(otherUser, '2027-02-02T08:00:00Z')).toEqual([]);
    expect(owner.server.sentMail.filter(({ to }) => to === otherUser.email)).toEqual([]);
  });

  it('is not found by another user’s search or pasted link', async () => {
    const { owner, otherUser } = await startWithRelatedUsers();
    const { id } = await createCustomItem(owner);

    for (const query of [CUSTOM_TITLE, `https://morrow.example/titles/${id}`]) {
      expect(await searchCatalog(owner, query)).toHaveLength(1);
      expect(await searchCatalog(otherUser, query)).toEqual([]);
    }
  });

  it('is hidden from a signed-out visitor, also behind its owner’s share link', async () => {
    const { owner } = await startWithRelatedUsers();
    const token = createToken();
    await owner.api
      .post('/share-link')
      .send({ token, categories: ['tv', 'movie'] })
      .expect(201);
    const web = createWebClient(owner.server);
    const { text: expectedText } = await web.get(`/shared/${token}`).expect(200);

    const { movie } = await createTrackedItems(owner);

    expect((await web.get(`/shared/${token}`)).text).toBe(expectedText);
    await web.get(`/titles/${movie.id}`).expect(404);
  });

  it('cannot be recommended or grouped by its owner', async () => {
    const { owner, otherUser } = await startWithRelatedUsers();
    const { movie, book } = await createTrackedItems(owner);

    const responses = [
      await recommendItem(owner, [otherUser], movie),
      await setWatchGroup(owner, movie, [owner, otherUser]),
      await owner.api
        .post('/reading-invitations')
        .send({ itemId: book.id, inviteeIds: [otherUser.id] }),
    ];

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  });

  it('cannot be marked for another household member', async () => {
    const { owner, otherUser } = await startWithRelatedUsers();
    const movie = await createCustomItem(owner, { category: 'movie', date: '2027-01-10' });

    const { body } = await owner.api
      .put(`/items/${movie.id}/mark`)
      .send(buildMutation(owner, { isDone: true, userIds: [owner.id, otherUser.id] }));

    expect(body.code).toBe('mark_not_allowed');
    expect((await getBody(otherUser, '/history')).entries).toEqual([]);
  });

  it('is matched neither by id nor by title in another user’s import', async () => {
    const { owner, otherUser } = await startWithRelatedUsers();
    await createTrackedItems(owner);
    const { body } = await owner.api.get('/me/export');
    // With that section, the file would give the other user copies of their own.
    const text = JSON.stringify({ ...body, records: { ...body.records, customItems: [] } });

    await importFiles(otherUser, { 'morrow.json': text }, { text: CUSTOM_TITLE });

    expect(await getTrackedData(otherUser)).toEqual(NO_TRACKED_DATA);
  });
});
