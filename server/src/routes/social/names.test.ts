import { expect, it } from 'vitest';

import { createFriendship, getBody, getNames, startWithUsers } from '../../../test/social.js';

it('accepts a name only if it has a visible character', async () => {
  const [maya] = await startWithUsers('Maya');

  for (const name of ['\u200b\u200d', '\u2060 \ufe0f', '\u3164', '\u2800']) {
    await maya.api.patch('/me').send({ displayName: name }).expect(400);
    await maya.api.post('/household').send({ name }).expect(400);
  }
  for (const displayName of ['李', '👩‍👧', 'Zoë']) {
    await maya.api.patch('/me').send({ displayName }).expect(200);
  }
});

it.each([
  ['en', ['Åsa', 'ben', 'Émile', 'Zoe']],
  ['sv', ['ben', 'Émile', 'Zoe', 'Åsa']],
])('sorts friends by the alphabet of language %s', async (language, expectedNames) => {
  const [maya, ...friends] = await startWithUsers('Maya', 'Zoe', 'Émile', 'ben', 'Åsa');
  for (const friend of friends) await createFriendship(friend, maya);

  await maya.api.patch('/me').send({ language }).expect(200);

  expect(getNames((await getBody(maya, '/friends')).friends)).toEqual(expectedNames);
});
