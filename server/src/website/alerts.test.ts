import { expect, it } from 'vitest';

import { buildWeeklyEpisodes, createFollowedItem } from '../../test/factories.js';
import { getDetails } from '../../test/stub-catalog.js';
import { createWebUser, pressButton, startWebsite } from '../../test/web-client.js';

/** The show's third episode airs on 5 February. */
async function createShowFollower() {
  const user = await createWebUser(await startWebsite());
  const episodes = buildWeeklyEpisodes('2027-01-22', 4);
  return { ...user, show: await createFollowedItem(user, { category: 'tv', episodes }) };
}

it('changes the alerts of a show on its page', async () => {
  const user = await createShowFollower();
  const page = await user.web.get(`/titles/${user.show.id}`);

  await pressButton(user.web, page, '>Off<').expect(303);
  expect(await getDetails(user, user.show)).toMatchObject({ isMuted: true });

  await pressButton(user.web, page, 'Premieres only').expect(303);
  expect(await getDetails(user, user.show)).toMatchObject({
    isMuted: false,
    alertMode: 'premieres',
  });
  expect((await user.web.get('/my-list')).text).toContain('Premieres only');
});

it('offers to mark the earlier episodes after Yes', async () => {
  const user = await createShowFollower();
  const { web } = user;
  user.server.setNow('2027-02-06T12:00:00Z');

  const offerPage = await pressButton(web, await web.get('/'), '>Yes<').redirects(1);
  expect(offerPage.text).toContain('Mark 2 earlier episodes too?');

  await pressButton(web, offerPage, '>Mark<').expect(303);
  expect((await getDetails(user, user.show)).progress.watchedCount).toBe(3);
});
