import { act, screen } from '@testing-library/react-native';

import { setWindow } from '../../../test/support/device';
import { createItem } from '../../../test/support/factories/catalog';
import {
  createFriend,
  createItemFriends,
  createPerson,
} from '../../../test/support/factories/social';
import { enterText, pressButton, pressControl } from '../../../test/support/interactions';
import { setUpScreens } from '../../../test/support/screen-harness';
import { renderItemScreen } from '../../../test/support/screen-states';

const BOOK = createItem('How Rivers Think');

const app = setUpScreens();

async function composeRecommendation(note: string) {
  await renderItemScreen(app, BOOK, { 'GET /friends': { friends: [createFriend('Priya')] } });
  await pressButton('Recommend');
  await pressControl('checkbox', 'Priya');
  await enterText('Note (optional)', note);
}

it('names the friends who follow the item', async () => {
  await renderItemScreen(app, BOOK, {
    'GET /items/{id}/friends': createItemFriends({ followedBy: [createPerson('Priya')] }),
  });

  expect(await screen.findByText('Priya follows it.')).toBeOnTheScreen();
});

it('counts an emoji as one character and refuses the 281st', async () => {
  await composeRecommendation('👨‍👩‍👧'.repeat(281));

  await pressButton('Send to Priya');

  expect(await screen.findByText('Use 280 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByText('281/280')).toBeOnTheScreen();
});

it('keeps Recommend open with its note when the phone is rotated', async () => {
  await composeRecommendation('Stay for the credits');

  act(() => setWindow({ width: 844 }));

  expect(await screen.findByDisplayValue('Stay for the credits')).toBeOnTheScreen();
});

it('keeps the note after a failure and after its sheet is closed', async () => {
  await composeRecommendation('Bring tissues');
  app.requests.fail('POST /recommendations');
  await pressButton('Send to Priya');
  await screen.findByText(/^Can’t reach Morrow/);

  await pressButton('Close');
  await pressButton('Recommend');

  expect(await screen.findByDisplayValue('Bring tissues')).toBeOnTheScreen();
});
