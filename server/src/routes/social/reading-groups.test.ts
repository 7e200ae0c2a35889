import { describe, expect, it } from 'vitest';

import { createItem } from '../../../test/factories.js';
import { getCoViewerNames, startWithHousehold } from '../../../test/households.js';
import {
  blockUser,
  createFriendship,
  getBody,
  markItem,
  removeFriend,
} from '../../../test/social.js';
import { mergeTargets } from '../../modules/catalog/storage/merge-service.js';

function inviteReaders(user, item, invitees) {
  return user.api
    .post('/reading-invitations')
    .send({ itemId: item.id, inviteeIds: invitees.map(({ id }) => id) });
}

async function listInvitations(user) {
  return (await getBody(user, '/reading-groups')).invitations;
}

function acceptInvitation(user, { id }) {
  return user.api.post(`/reading-invitations/${id}/acceptance`);
}

/** Maya reads a book with Sam, and her friend Jonas has `invitation` to join them. */
async function createFixture() {
  const fixture = await startWithHousehold();
  const { server, maya, sam, jonas } = fixture;
  const book = await createItem(server);
  await createFriendship(maya, jonas);
  await inviteReaders(maya, book, [sam, jonas]).expect(204);
  await acceptInvitation(sam, (await listInvitations(sam))[0]).expect(204);
  const [invitation] = await listInvitations(jonas);
  return { ...fixture, book, invitation };
}

describe('a reading invitation', () => {
  it('joins the group and follows the book only once accepted', async () => {
    const { jonas, book, invitation } = await createFixture();
    expect(invitation).toMatchObject({ inviter: { displayName: 'Maya' }, memberCount: 2 });
    expect((await getBody(jonas, `/items/${book.id}`)).isFollowed).toBe(false);

    await acceptInvitation(jonas, invitation).expect(204);

    expect(await getBody(jonas, `/items/${book.id}`)).toMatchObject({
      isFollowed: true,
      coViewers: [{ displayName: 'Maya' }, { displayName: 'Sam' }],
    });
    expect(await listInvitations(jonas)).toEqual([]);
  });

  it('is not duplicated by inviting again', async () => {
    const { maya, sam, jonas, book, invitation } = await createFixture();

    await inviteReaders(maya, book, [sam, jonas]).expect(204);

    const { candidates } = await getBody(maya, `/items/${book.id}/viewing-group`);
    expect(candidates.flatMap((candidate) => candidate.invitationId ?? [])).toEqual([
      invitation.id,
    ]);
  });

  it('cannot be sent to a stranger', async () => {
    const { sam, jonas, book } = await createFixture();

    await inviteReaders(sam, book, [jonas]).expect(404);
  });

  it('cannot be accepted by another user', async () => {
    const { noor, invitation } = await createFixture();

    await acceptInvitation(noor, invitation).expect(404);
  });

  it.each([
    [
      'it is declined',
      ({ jonas, invitation }) => jonas.api.delete(`/reading-invitations/${invitation.id}`),
    ],
    [
      'it is canceled',
      ({ maya, invitation }) => maya.api.delete(`/reading-invitations/${invitation.id}`),
    ],
    [
      'the inviter leaves',
      ({ maya, book }) => maya.api.delete(`/items/${book.id}/viewing-group/membership`),
    ],
    ['the friendship ends', ({ maya, jonas }) => removeFriend(maya, jonas)],
    ['a member blocks the invitee', ({ sam, jonas }) => blockUser(sam, jonas)],
  ])('ends when %s', async (_name, endInvitation) => {
    const fixture = await createFixture();

    await endInvitation(fixture);

    expect(await listInvitations(fixture.jonas)).toEqual([]);
    await acceptInvitation(fixture.jonas, fixture.invitation).expect(404);
  });
});

describe('a reading group', () => {
  it('shows who has finished and does not share the mark', async () => {
    const { maya, sam, book } = await createFixture();

    await markItem(sam, book);

    const [{ members }] = (await getBody(maya, '/reading-groups')).groups;
    expect(members).toMatchObject([
      { displayName: 'Maya', hasFinishedReading: false },
      { displayName: 'Sam', hasFinishedReading: true },
    ]);
  });

  it('moves with its invitations when the book is merged into another', async () => {
    const { server, maya, jonas, book } = await createFixture();
    const { database } = server.context;
    const survivor = await createItem(server);

    await database.runWriteTransaction(() => mergeTargets(database, book.id, survivor.id));

    expect(await getCoViewerNames(maya, survivor)).toEqual(['Sam']);
    expect(await listInvitations(jonas)).toMatchObject([{ item: { id: survivor.id } }]);
  });

  it('separates two members after a block', async () => {
    const { maya, sam, jonas, book, invitation } = await createFixture();
    await acceptInvitation(jonas, invitation).expect(204);

    await blockUser(jonas, sam);

    expect(await getCoViewerNames(maya, book)).toEqual(['Sam']);
  });
});
