import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getHousehold, joinHousehold, leaveHousehold } from '@/lib/api/generated';

import { getSession } from './support/alerts';
import { setUpApp } from './support/app-harness';
import {
  assignItem,
  createTestHousehold,
  fetchCoViewerNames,
  fetchDetails,
} from './support/households';
import { enterText, pressButton, pressControl } from './support/interactions';
import { waitForSync } from './support/tracking-screens';

const TITLE = 'Night Desk';

const app = setUpApp();

/** Includes the screen below an open sheet, which is hidden from queries. */
function waitForTextRemoval(text) {
  return waitFor(() =>
    expect(screen.queryAllByText(text, { includeHiddenElements: true }).length).toBe(0),
  );
}

async function openHousehold(account?) {
  await app.launchSignedIn(account?.email);
  app.openLink('morrow://household');
}

async function fetchHousehold({ client }) {
  return (await getHousehold({ client })).data.household;
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

describe('without a household', () => {
  it('creates one from Account', async () => {
    await app.launchSignedIn();
    await pressButton('Account');
    await pressButton('Household');

    await pressButton('Create a household');
    await enterText('Household name', ' Mill Road ');
    await pressButton('Create');

    expect(await screen.findByRole('heading', { name: 'Mill Road' })).toBeOnTheScreen();
  });

  it('states what members see before joining', async () => {
    await openHousehold();

    await pressButton('Join with a code');

    expect(await screen.findByText(/Members see each other’s shows and movies/)).toBeOnTheScreen();
  });

  it('joins with a lowercase code after a wrong one', async () => {
    const { joinCode } = await createTestHousehold(app, TITLE);
    await openHousehold();
    await pressButton('Join with a code');
    await enterText('Join code', 'OOOOOO');
    await pressButton('Join');
    await screen.findByText(/No household has this code/);

    await enterText('Join code', ` ${joinCode.toLowerCase().replace(/.{3}/, '$&-')} `);
    await pressButton('Join');

    expect(await screen.findByRole('heading', { name: 'Oak Lane' })).toBeOnTheScreen();
  });
});

describe('Who Watches?', () => {
  async function assignByTap() {
    await pressButton(TITLE);
    await pressControl('checkbox', 'Robin');
    await pressButton('Save');
  }

  it('assigns an item by tap', async () => {
    const { alex, robin, item } = await createTestHousehold(app, TITLE);
    await openHousehold(alex);

    await assignByTap();

    await screen.findByText(`${TITLE} moved to Everyone`);
    expect(await findButton('Everyone, 1 title')).toBeOnTheScreen();
    expect(await fetchCoViewerNames(robin, item)).toEqual(['Alex']);
  });

  it('keeps showing an assignment while its request is pending', async () => {
    const { alex } = await createTestHousehold(app, TITLE);
    await openHousehold(alex);
    app.requests.delay('PUT /items');
    await assignByTap();
    await findButton('Everyone, 1 title');

    await act(() => getSession(app).queryClient.invalidateQueries());
    await waitForSync(app);

    expect(screen.getByRole('button', { name: 'Everyone, 1 title' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: TITLE })).toBeNull();
  });

  it('does not show a group as empty while its first assignment is pending', async () => {
    const { alex } = await createTestHousehold(app, TITLE);
    await openHousehold(alex);
    const resumeRequests = app.requests.delay('PUT /items');
    await assignByTap();

    await pressButton('Everyone, 1 title');
    await waitForSync(app);

    expect(screen.queryByText('No titles yet')).not.toBeOnTheScreen();
    resumeRequests();
    expect(await findButton(`Move ${TITLE}`)).toBeOnTheScreen();
  });

  it('selects all members with Everyone', async () => {
    const { alex, item, joinCode } = await createTestHousehold(app, TITLE);
    const { client } = await app.createAccount({ displayName: 'Sam' });
    await joinHousehold({ client, body: { joinCode } });
    await openHousehold(alex);

    await pressButton(TITLE);
    await pressControl('checkbox', 'Everyone');
    await pressButton('Save');

    await waitFor(async () =>
      expect(await fetchCoViewerNames(alex, item)).toEqual(['Robin', 'Sam']),
    );
  });

  it('closes a group’s screen when one of its members leaves the household', async () => {
    const { alex, robin, item } = await createTestHousehold(app, TITLE);
    await assignItem(item, [robin]);
    await openHousehold(alex);
    await pressButton('Just Robin, 1 title');
    await findButton(`Move ${TITLE}`);

    await leaveHousehold({ client: robin.client });
    await act(() => getSession(app).queryClient.invalidateQueries());

    expect(await screen.findByRole('heading', { name: 'Oak Lane' })).toBeOnTheScreen();
  });

  it('reverts the group and the added follow on Undo', async () => {
    const { alex, item } = await createTestHousehold(app, TITLE);
    await openHousehold(alex);
    await assignByTap();

    fireEvent.press(await screen.findByText('Undo'));

    await waitFor(async () =>
      expect(await fetchDetails(alex, item)).toMatchObject({ isFollowed: false, coViewers: [] }),
    );
    expect(await findButton(TITLE)).toBeOnTheScreen();
  });

  it('returns the item to Still to Decide when the request fails', async () => {
    const { alex } = await createTestHousehold(app, TITLE);
    await openHousehold(alex);
    app.requests.fail('PUT /items', { status: 500 });

    await assignByTap();

    await screen.findByText(/was not moved/);
    expect(await findButton(TITLE)).toBeOnTheScreen();
    expect(await findButton('Everyone, No titles yet')).toBeOnTheScreen();
  });

  it('unassigns an item from its group’s screen', async () => {
    const { alex, robin, item } = await createTestHousehold(app, TITLE);
    await assignItem(item, [alex, robin]);
    await openHousehold(alex);

    await pressButton('Everyone, 1 title');
    await pressButton(`Move ${TITLE}`);
    await pressButton('Return to Still to Decide');

    await screen.findByText(`${TITLE} moved to Still to Decide`);
    expect(await fetchCoViewerNames(robin, item)).toEqual([]);
  });

  it('does not let a non-member take anyone out of a group', async () => {
    const { alex, robin, item } = await createTestHousehold(app, TITLE);
    await assignItem(item, [robin]);
    await openHousehold(alex);

    await pressButton('Just Robin, 1 title');
    await pressButton(`Move ${TITLE}`);

    expect(await screen.findByRole('checkbox', { name: 'Robin' })).toBeDisabled();
    expect(screen.queryByText('Return to Still to Decide')).toBeNull();
  });
});

describe('managing a household', () => {
  async function openSettings(accountName = 'alex') {
    const household = await createTestHousehold(app, TITLE);
    await openHousehold(household[accountName]);
    await pressButton('Manage household');
    return household;
  }

  it('renames it', async () => {
    const { robin } = await openSettings();

    await pressButton(/^Name/);
    await enterText('Household name', 'Mill Road');
    await pressButton('Save');

    await waitFor(async () => expect((await fetchHousehold(robin)).name).toBe('Mill Road'));
  });

  it('replaces the join code', async () => {
    const { alex, joinCode } = await openSettings();

    await pressButton('Replace the code');
    await pressButton('Replace');

    await waitForTextRemoval(joinCode);
    expect(await screen.findByText((await fetchHousehold(alex)).joinCode)).toBeOnTheScreen();
  });

  it.each(['Remove', 'Block'])('no longer lists a member after %s', async (action) => {
    const { alex } = await openSettings();

    await pressButton('Robin');
    await pressButton(action);
    await pressButton(`${action} Robin`);

    await waitForTextRemoval('Robin');
    expect((await fetchHousehold(alex)).members).toHaveLength(1);
  });

  it('removes a member who has already left, without an error', async () => {
    const { robin } = await openSettings();
    await pressButton('Robin');
    await leaveHousehold({ client: robin.client });

    await pressButton('Remove');
    await pressButton('Remove Robin');

    expect(await screen.findByText('Removed Robin')).toBeOnTheScreen();
    await waitForTextRemoval('Robin');
  });

  it('removes a member who is blocked in the same step', async () => {
    const { robin } = await openSettings();
    await pressButton('Robin');
    await pressButton('Remove');

    await pressControl('switch', 'Also block them');
    await pressButton('Remove and block');

    await screen.findByText('Removed and blocked Robin');
    expect(await fetchHousehold(robin)).toBeNull();
  });

  it('offers a member no owner actions', async () => {
    await openSettings('robin');

    await findButton('Leave household');

    expect(screen.queryByRole('button', { name: /^(Name|Replace the code)/ })).toBeNull();
  });

  it('lets a member leave', async () => {
    await openSettings('robin');

    await pressButton('Leave household');
    await pressButton('Leave');

    expect(await findButton('Create a household')).toBeOnTheScreen();
  });
});

it('opens Household from a family alert about several items', async () => {
  const { alex } = await createTestHousehold(app, TITLE);
  await app.launchSignedIn(alex.email);

  await act(() =>
    app.services.pushGateway.fireAction('open', { kind: 'family', itemId: null, userId: alex.id }),
  );

  expect(await screen.findByRole('heading', { name: 'Oak Lane' })).toBeOnTheScreen();
});
