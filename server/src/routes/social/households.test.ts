import { describe, expect, it } from 'vitest';

import { createUser } from '../../../test/factories.js';
import {
  createHousehold,
  getHousehold,
  joinHousehold,
  startWithHousehold,
} from '../../../test/households.js';
import { blockUser, getNames, startWithUsers } from '../../../test/social.js';
import { createJoinCode, normalizeJoinCode } from '../../modules/social/households/join-code.js';

describe('join codes', () => {
  it('has 6 characters and no look-alikes', () => {
    const joinCodes = Array.from({ length: 200 }, createJoinCode);

    expect(joinCodes.filter((joinCode) => !/^[^01BILOSZ]{6}$/.test(joinCode))).toEqual([]);
  });

  it.each(['k7m 2qx', ' K7M-2QX\n', 'Ｋ７Ｍ２ＱＸ'])('normalizes %j', (text) => {
    expect(normalizeJoinCode(text)).toBe('K7M2QX');
  });
});

describe('joining a household', () => {
  it('accepts the code in lowercase with a space', async () => {
    const { jonas, joinCode } = await startWithHousehold();

    const response = await joinHousehold(jonas, joinCode.toLowerCase().replace(/.{3}/, '$& '));

    expect(getNames(response.body.members)).toEqual(['Maya', 'Sam', 'Noor', 'Jonas']);
  });

  it('rejects even the right code for an hour after 10 attempts', async () => {
    const { server, jonas, joinCode } = await startWithHousehold();
    for (let index = 0; index < 10; index += 1) await joinHousehold(jonas, 'OOOOOO').expect(404);

    await joinHousehold(jonas, joinCode).expect(429);
    server.setNow('2027-02-01T13:00:00Z');
    await joinHousehold(jonas, joinCode).expect(201);
  });

  it('rejects a second household', async () => {
    const { jonas, joinCode } = await startWithHousehold();
    await createHousehold(jonas);

    expect((await joinHousehold(jonas, joinCode)).body.code).toBe('already_in_household');
    await jonas.api.post('/household').send({ name: 'Second' }).expect(409);
  });

  it('rejects the 11th member', async () => {
    const { server, jonas, joinCode } = await startWithHousehold();
    for (let memberCount = 3; memberCount < 10; memberCount += 1) {
      await joinHousehold(await createUser(server), joinCode).expect(201);
    }

    expect((await joinHousehold(jonas, joinCode)).body.code).toBe('household_full');
  });

  it('answers a user whom the owner blocked as for a wrong code', async () => {
    const { maya, jonas, joinCode } = await startWithHousehold();
    await blockUser(maya, jonas);

    expect((await joinHousehold(jonas, joinCode)).body.code).toBe('join_code_invalid');
  });
});

describe('managing a household', () => {
  it('renames it for every member', async () => {
    const { maya, sam } = await startWithHousehold();

    await maya.api.patch('/household').send({ name: ' Oak Lane ' }).expect(200);

    expect((await getHousehold(sam)).name).toBe('Oak Lane');
  });

  it('invalidates a replaced code', async () => {
    const { maya, jonas, joinCode } = await startWithHousehold();

    const response = await maya.api.post('/household/join-code');

    await joinHousehold(jonas, joinCode).expect(404);
    await joinHousehold(jonas, response.body.joinCode).expect(201);
  });

  it('removes a member who blocked the owner when the code is replaced, without disclosing it', async () => {
    const { maya, sam, noor } = await startWithHousehold();
    await blockUser(sam, maya);
    const expected = { ...(await getHousehold(maya)), joinCode: expect.any(String) };

    const response = await maya.api.post('/household/join-code');

    expect(response.body).toEqual(expected);
    expect(getNames((await getHousehold(noor)).members)).toEqual(['Maya', 'Noor']);
    await joinHousehold(sam, response.body.joinCode).expect(404);
  });

  it('keeps members who blocked each other when the code is replaced', async () => {
    const { maya, sam, noor } = await startWithHousehold();
    await blockUser(sam, noor);

    await maya.api.post('/household/join-code').expect(200);

    expect(getNames((await getHousehold(maya)).members)).toEqual(['Maya', 'Sam', 'Noor']);
  });

  it('removes a member, who cannot join again with the old code', async () => {
    const { maya, sam, joinCode } = await startWithHousehold();

    await maya.api.delete(`/household/members/${sam.id}`).expect(200);

    expect(await getHousehold(sam)).toBeNull();
    await joinHousehold(sam, joinCode).expect(404);
  });

  it('does not remove a member of another household', async () => {
    const { sam, jonas } = await startWithHousehold();
    await createHousehold(jonas);

    await jonas.api.delete(`/household/members/${sam.id}`).expect(404);
  });

  it('is forbidden to other members', async () => {
    const { sam, noor } = await startWithHousehold();

    await sam.api.patch('/household').send({ name: 'Oak Lane' }).expect(403);
    await sam.api.post('/household/join-code').expect(403);
    await sam.api.delete(`/household/members/${noor.id}`).expect(403);
  });

  it('passes ownership to the earliest member when the owner leaves', async () => {
    const { maya, noor } = await startWithHousehold();

    await maya.api.delete('/household/membership').expect(204);

    expect((await getHousehold(noor)).members).toMatchObject([
      { displayName: 'Sam', isOwner: true },
      { displayName: 'Noor', isOwner: false },
    ]);
  });

  it('deletes it when the last member leaves', async () => {
    const [maya] = await startWithUsers('Maya');
    const { joinCode } = await createHousehold(maya);

    await maya.api.delete('/household/membership').expect(204);

    await joinHousehold(maya, joinCode).expect(404);
  });

  it('hides a blocker and the blocked member from each other only', async () => {
    const { maya, sam, noor } = await startWithHousehold();

    await blockUser(sam, noor);

    expect(getNames((await getHousehold(sam)).members)).toEqual(['Maya', 'Sam']);
    expect(getNames((await getHousehold(noor)).members)).toEqual(['Maya', 'Noor']);
    expect(getNames((await getHousehold(maya)).members)).toEqual(['Maya', 'Sam', 'Noor']);
  });
});
