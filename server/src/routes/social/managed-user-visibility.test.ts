import { expect, it } from 'vitest';

import { createCustomItem } from '../../../test/custom-items.js';
import { buildMutation, markEpisodes } from '../../../test/factories.js';
import { setWatchGroup, startWithFamily } from '../../../test/households.js';
import { blockUser, getBody } from '../../../test/social.js';

it('omits a managed user from the history of a member who has left', async () => {
  const { sam, leo, show } = await startWithFamily();
  await setWatchGroup(sam, show, [sam, leo]).expect(204);
  await markEpisodes(sam, show.episodes).expect(204);
  expect((await getBody(sam, '/history/summary')).topCoViewer.person.id).toBe(leo.id);

  await sam.api.delete('/household/membership').expect(204);

  expect((await getBody(sam, '/history/summary')).topCoViewer).toBeNull();
});

it('exports a managed user’s marks without the name of a member whom a block hides', async () => {
  const { maya, sam, leo, show } = await startWithFamily();
  await setWatchGroup(sam, show, [sam, leo]).expect(204);
  await blockUser(sam, maya);
  await markEpisodes(sam, show.episodes).expect(204);

  const { managedUserEpisodeMarks } = (await getBody(maya, '/me/export')).records;

  expect(managedUserEpisodeMarks).toHaveLength(3);
  expect(JSON.stringify(managedUserEpisodeMarks)).not.toContain('Sam');
});

it('refuses to mark a custom item for a managed user, whose marks every member exports', async () => {
  const { maya, leo } = await startWithFamily();
  const movie = await createCustomItem(maya, { category: 'movie' });

  await maya.api
    .put(`/items/${movie.id}/mark`)
    .send(buildMutation(maya, { isDone: true, userIds: [leo.id] }))
    .expect(403, /mark_not_allowed/);
});
