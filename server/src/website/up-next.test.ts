import { describe, expect, it } from 'vitest';

import { createUser } from '../../test/factories.js';
import {
  createHousehold,
  createManagedUser,
  getHousehold,
  getWatchedCounts,
  setWatchGroup,
} from '../../test/households.js';
import { createFollowedShow, listUpNextTitles } from '../../test/up-next.js';
import { createWebUser, pressButton, startWebsite } from '../../test/web-client.js';

async function startWithOwner() {
  const server = await startWebsite();
  const owner = await createUser(server, { displayName: 'Sam' });
  return { owner, user: await createWebUser(server) };
}

describe('/up-next', () => {
  it('marks a shared show for its group and moves on to the next episode', async () => {
    const { owner, user } = await startWithOwner();
    await createHousehold(owner, user);
    const show = await createFollowedShow(user, 'Night Desk');
    await setWatchGroup(owner, show, [owner, user]).expect(204);

    await pressButton(user.web, await user.web.get('/up-next'), 'Mark Night Desk S1 E1 as watched');

    expect((await user.web.get('/up-next')).text).toMatch(/With others.*S1 E2.*2 left/s);
    expect(await getWatchedCounts(show, [owner, user])).toEqual([1, 1]);
  });

  it('hides an item', async () => {
    const { user } = await startWithOwner();
    await createFollowedShow(user, 'Night Desk');

    await pressButton(user.web, await user.web.get('/up-next'), 'Hide Night Desk from Up Next');

    expect(await listUpNextTitles(user)).toEqual([]);
  });
});

describe('/household', () => {
  it.each([
    ['in lower case', (code) => ` ${code.toLowerCase()} `],
    [
      'in the app’s message',
      (code) => `Join Elm Street on Morrow. Open Together and enter the code ${code}.`,
    ],
  ])('joins with a code %s', async (_name, formatCode) => {
    const { owner, user } = await startWithOwner();
    const { joinCode } = await createHousehold(owner);

    await user.web.submitForm('/household', { joinCode: formatCode(joinCode) });

    expect((await user.web.get('/household')).text).toMatch(/Elm Street.*Sam.*Owner/s);
  });

  it('keeps a wrong code in the form and names the cause', async () => {
    const { user } = await startWithOwner();

    const { text } = await user.web.submitForm('/household', { joinCode: 'AAAAAA' });

    expect(text).toMatch(/value="AAAAAA".*No household has that code/s);
  });
});

describe('/household/leave', () => {
  it('leaves after a confirmation, even if the form is sent twice', async () => {
    const { owner, user } = await startWithOwner();
    await createHousehold(owner, user);
    const confirmation = await user.web.get('/household/leave');

    await pressButton(user.web, confirmation, 'Leave household').expect(303);
    await pressButton(user.web, confirmation, 'Leave household').expect(303);

    expect(await getHousehold(user)).toBeNull();
    expect((await getHousehold(owner)).members).toHaveLength(1);
  });

  it('names the managed users whom the last account would delete', async () => {
    const { user } = await startWithOwner();
    await createHousehold(user);
    await createManagedUser(user, 'Leo');

    expect((await user.web.get('/household/leave')).text).toContain('So is the progress of Leo.');
  });
});
