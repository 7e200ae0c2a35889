import { act, fireEvent, screen } from '@testing-library/react-native';

import { getSession } from '../../../test/support/alerts';
import { createAlert } from '../../../test/support/factories/alerts';
import { createShow } from '../../../test/support/factories/catalog';
import { createHousehold, createMemberSet } from '../../../test/support/factories/groups';
import { createPerson } from '../../../test/support/factories/social';
import {
  enterText,
  findButton,
  pressButton,
  pressControl,
} from '../../../test/support/interactions';
import { setUpScreens } from '../../../test/support/screen-harness';
import { createHouseholdResponses } from '../../../test/support/social-responses';
import { waitForSync } from '../../../test/support/tracking-screens';

const TITLE = 'Night Desk';
const SHOW = createShow(TITLE, []);
const [ALEX, ROBIN, SAM] = ['Alex', 'Robin', 'Sam'].map(createPerson);
const HOUSEHOLD = createHousehold([ALEX, ROBIN]);
const ASSIGN_OPERATION = 'PUT /items/night-desk/viewing-group';

const UNASSIGNED_RESPONSES = createHouseholdResponses(HOUSEHOLD, [SHOW]);
const EVERYONE_RESPONSES = createHouseholdResponses({
  ...HOUSEHOLD,
  memberSets: [createMemberSet('everyone', [ALEX, ROBIN], [SHOW])],
});
const ROBIN_RESPONSES = createHouseholdResponses({
  ...HOUSEHOLD,
  memberSets: [...HOUSEHOLD.memberSets, createMemberSet('subset', [ROBIN], [SHOW])],
});

const app = setUpScreens();

function renderHousehold(responses = {}) {
  return app.renderScreen('Household', { responses });
}

describe('without a household', () => {
  it('creates one from the Together tab', async () => {
    const household = createHousehold([ALEX], { name: 'Mill Road' });
    app.api.setResponsesAfter('POST /household', createHouseholdResponses(household), household);
    await app.renderScreen('Together');

    await pressButton('Create a household');
    await enterText('Household name', ' Mill Road ');
    await pressButton('Create');

    await app.api.waitForRequest('POST /household', { name: 'Mill Road' });
    expect(await screen.findByRole('tab', { name: 'Mill Road' })).toBeOnTheScreen();
  });

  it('states what members see before joining', async () => {
    await renderHousehold();

    await pressButton('Join with a code');

    expect(await screen.findByText(/Members see each other’s shows and movies/)).toBeOnTheScreen();
  });
});

describe('Who Watches?', () => {
  beforeEach(() => app.api.setResponsesAfter(ASSIGN_OPERATION, EVERYONE_RESPONSES));

  async function assignByTap() {
    await pressButton(TITLE);
    await pressControl('checkbox', 'Robin');
    await pressButton('Save');
  }

  it('assigns an item by tap', async () => {
    await renderHousehold(UNASSIGNED_RESPONSES);

    await assignByTap();

    await screen.findByText(`${TITLE} moved to Everyone`);
    expect(await findButton(/^Everyone, 1 title/)).toBeOnTheScreen();
    await app.api.waitForRequest(ASSIGN_OPERATION, { memberIds: ['alex', 'robin'] });
  });

  it('keeps showing an assignment while its request is pending', async () => {
    await renderHousehold(UNASSIGNED_RESPONSES);
    app.requests.delay('PUT /items');
    await assignByTap();
    await findButton(/^Everyone, 1 title/);

    await act(() => getSession(app).queryClient.invalidateQueries());
    await waitForSync(app);

    expect(screen.getByRole('button', { name: /^Everyone, 1 title/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: TITLE })).not.toBeOnTheScreen();
  });

  it('does not show a group as empty while its first assignment is pending', async () => {
    await renderHousehold(UNASSIGNED_RESPONSES);
    const resumeRequests = app.requests.delay('PUT /items');
    await assignByTap();

    await pressButton(/^Everyone, 1 title/);
    await waitForSync(app);

    expect(screen.queryByText('No titles yet')).not.toBeOnTheScreen();
    resumeRequests();
    expect(await findButton(`Move ${TITLE}`)).toBeOnTheScreen();
  });

  it('returns the item to Still to Decide when the request fails', async () => {
    await renderHousehold(UNASSIGNED_RESPONSES);
    app.requests.fail('PUT /items', { status: 500 });

    await assignByTap();

    await screen.findByText(/was not moved/);
    expect(await findButton(TITLE)).toBeOnTheScreen();
    expect(await findButton('Everyone, No titles yet')).toBeOnTheScreen();
  });

  it('undoes an assignment by its mutationId', async () => {
    app.api.setResponsesAfter('POST /mutations/{id}/undo', UNASSIGNED_RESPONSES);
    await renderHousehold(UNASSIGNED_RESPONSES);
    await assignByTap();

    await pressButton('Undo');

    const [{ body }] = app.api.listRequests(ASSIGN_OPERATION);
    await app.api.waitForRequest(`POST /mutations/${body.mutationId}/undo`);
    expect(await findButton('Everyone, No titles yet')).toBeOnTheScreen();
  });

  it('refreshes after a stale assignment is refused', async () => {
    await renderHousehold(UNASSIGNED_RESPONSES);
    await findButton(TITLE);
    app.api.setResponses(ROBIN_RESPONSES);
    app.requests.fail('PUT /items', { status: 409, code: 'stale_value' });

    await assignByTap();

    await screen.findByText(/was not moved. It was just changed elsewhere/);
    expect(await findButton(/^Just Robin, 1 title/)).toBeOnTheScreen();
  });

  it('lets the user watch another member’s title on their own', async () => {
    await renderHousehold(ROBIN_RESPONSES);

    await pressButton(/^Just Robin, 1 title/);
    await pressButton(`Move ${TITLE}`);
    await pressButton('Watch it on my own too');

    await app.api.waitForRequest(ASSIGN_OPERATION, { memberIds: ['alex'], previousMemberIds: [] });
  });

  it('selects all members with Everyone', async () => {
    await renderHousehold(createHouseholdResponses(createHousehold([ALEX, ROBIN, SAM]), [SHOW]));

    await pressButton(TITLE);
    await pressControl('checkbox', 'Everyone');
    await pressButton('Save');

    await app.api.waitForRequest(ASSIGN_OPERATION, { memberIds: ['alex', 'robin', 'sam'] });
  });

  it('closes a group’s screen when one of its members leaves the household', async () => {
    await renderHousehold(ROBIN_RESPONSES);
    await pressButton(/^Just Robin, 1 title/);
    await findButton(`Move ${TITLE}`);

    app.api.setResponses(createHouseholdResponses(createHousehold([ALEX])));
    await act(() => getSession(app).queryClient.invalidateQueries());

    expect(await screen.findByRole('tab', { name: 'Oak Lane', selected: true })).toBeOnTheScreen();
  });

  it('unassigns an item from its group’s screen', async () => {
    app.api.setResponsesAfter(ASSIGN_OPERATION, UNASSIGNED_RESPONSES);
    await renderHousehold(EVERYONE_RESPONSES);

    await pressButton(/^Everyone, 1 title/);
    await pressButton(`Move ${TITLE}`);
    await pressButton('Return to Still to Decide');

    await screen.findByText(`${TITLE} moved to Still to Decide`);
    await app.api.waitForRequest(ASSIGN_OPERATION, {
      memberIds: [],
      previousMemberIds: ['alex', 'robin'],
    });
  });

  it('does not let a non-member take anyone out of a group', async () => {
    await renderHousehold(ROBIN_RESPONSES);

    await pressButton(/^Just Robin, 1 title/);
    await pressButton(`Move ${TITLE}`);

    expect(await screen.findByRole('checkbox', { name: 'Robin' })).toBeDisabled();
    expect(screen.queryByText('Return to Still to Decide')).not.toBeOnTheScreen();
  });
});

it('offers to leave when the only other member is blocked', async () => {
  app.api.setResponsesAfter('DELETE /household/membership', {
    'GET /household': { household: null },
  });
  await renderHousehold(
    createHouseholdResponses(createHousehold([ALEX], { blockedMembers: [ROBIN] })),
  );
  await screen.findByText('You blocked Robin');
  expect(screen.queryByText('Only you so far')).not.toBeOnTheScreen();

  await pressButton('Leave');
  await screen.findByText('Leave this household?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Leave' }).at(-1));

  expect(await findButton('Create a household')).toBeOnTheScreen();
});

it('names a shared title that the follow limit kept off the list', async () => {
  await renderHousehold(createHouseholdResponses({ ...HOUSEHOLD, unfollowedItems: [SHOW] }));

  expect(await screen.findByText(`Not on your list: ${TITLE}`)).toBeOnTheScreen();
});

it('opens from a family alert about several items', async () => {
  await app.renderScreen('Brief', { responses: UNASSIGNED_RESPONSES });

  await act(() => app.services.pushGateway.fireAction('open', createAlert('family', null, 0)));

  expect(await screen.findByRole('tab', { name: 'Oak Lane', selected: true })).toBeOnTheScreen();
});
