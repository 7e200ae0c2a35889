import { createCreator } from '../../../test/support/factories/catalog';
import { createCreatorListEntry, createMyListPage } from '../../../test/support/factories/lists';
import { findButton, pressButton } from '../../../test/support/interactions';
import { setUpScreens } from '../../../test/support/screen-harness';
import { waitForOfflineData } from '../../../test/support/tracking-screens';

const ARTIST = createCreator('Juniper Vale', { isFollowed: true });

const app = setUpScreens();

it('unfollows offline a creator whose page was never opened', async () => {
  const getList = ({ query }) =>
    createMyListPage(query.category === 'music' ? [createCreatorListEntry(ARTIST)] : [], {
      categoryCounts: { book: 0, tv: 0, movie: 0, music: 1, game: 0, event: 0 },
    });
  await app.renderScreen('Brief', { responses: { 'GET /my-list': getList } });
  await waitForOfflineData(app);
  app.setOnline(false);
  app.openLink(`morrow://creators/${ARTIST.id}`);
  await findButton('More options');

  await pressButton(/^Following|^Unfollow/);

  expect(await findButton('Follow')).toBeOnTheScreen();
});
