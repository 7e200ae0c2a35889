import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createBrief } from '../../../test/support/factories/brief';
import { createItem } from '../../../test/support/factories/catalog';
import { createSearchResults } from '../../../test/support/factories/lists';
import {
  createDoubleTap,
  enterText,
  findButton,
  pressButton,
  pressControl,
} from '../../../test/support/interactions';
import { setUpScreens } from '../../../test/support/screen-harness';

const app = setUpScreens();

async function openSheet(results = []) {
  await app.renderScreen('Brief', {
    responses: { 'PUT /custom-items/{id}': null, 'GET /search': createSearchResults(results) },
  });
  await enterText('Quick Add', 'Ash and Oath');
  await pressButton('Wait for it anyway');
}

it('adds a title with a quarter from the end of the results', async () => {
  await openSheet([createItem('Frost and Oath')]);
  await pressControl('radio', 'Game');
  await pressButton(/^Date/);
  await enterText('Date', '2027-02-28');
  await pressControl('radio', 'Quarter');
  await pressButton('Next year');
  await pressControl('radio', 'Q3');
  await pressButton('Use this date');

  await pressButton('Add to My List');

  await app.api.waitForRequest('PUT /custom-items/{id}', {
    title: 'Ash and Oath',
    category: 'game',
    date: '2028-09-30',
    datePrecision: 'quarter',
  });
});

it('counts both taps of a double tap on the year stepper', async () => {
  await openSheet();
  await pressButton(/^Date/);
  await enterText('Date', '2027-02-28');
  await pressControl('radio', 'Year');
  const [firstTap, secondTap] = createDoubleTap();

  fireEvent.press(await findButton('Next year'), firstTap);
  fireEvent.press(await findButton('Next year'), secondTap);

  expect(screen.getByText('2029')).toBeOnTheScreen();
});

it('asks for a title', async () => {
  await openSheet();
  await enterText('Title', '  ');

  await pressButton('Add to My List');

  expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
});

it.each([
  ['That’s it', true],
  ['No', false],
])('closes an offer offline after "%s" and sends the answer later', async (label, isAccepted) => {
  const customItem = createItem('Frost', {
    isFollowed: true,
    customItem: { isSearchEnabled: true },
  });
  const item = createItem('Frost and Oath');
  await app.renderScreen('Brief', {
    responses: {
      'PUT /custom-items/{id}/match-answer': null,
      'GET /brief': createBrief({ customItemMatches: [{ customItem, item }] }),
    },
  });
  await screen.findByText('Is this it?');
  app.setOnline(false);

  await pressButton(label);

  await waitFor(() => expect(screen.queryByText('Is this it?')).not.toBeOnTheScreen());
  app.setOnline(true);
  await app.api.waitForRequest(`PUT /custom-items/${customItem.id}/match-answer`, {
    itemId: item.id,
    isAccepted,
  });
});
