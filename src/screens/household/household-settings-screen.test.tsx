import { screen, waitFor } from '@testing-library/react-native';

import { createHousehold } from '../../../test/support/factories/groups';
import { createPerson } from '../../../test/support/factories/social';
import { enterText, findButton, pressButton } from '../../../test/support/interactions';
import { NOT_FOUND } from '../../../test/support/request-interceptor';
import { setUpScreens } from '../../../test/support/screen-harness';
import { createHouseholdResponses } from '../../../test/support/social-responses';

const [ALEX, ROBIN] = ['Alex', 'Robin'].map(createPerson);
const HOUSEHOLD = createHousehold([ALEX, ROBIN]);
const REDUCED_HOUSEHOLD = createHousehold([ALEX]);

const app = setUpScreens();

function renderSettings() {
  return app.renderScreen('HouseholdSettings', { responses: createHouseholdResponses(HOUSEHOLD) });
}

/** Answers `operation`, and every later request for the household, with `household`. */
function setHouseholdAfter(operation: string, household) {
  app.api.setResponsesAfter(operation, { 'GET /household': { household } }, household);
}

/** Includes the screen below an open sheet, which is hidden from queries. */
function waitForTextRemoval(text) {
  return waitFor(() =>
    expect(screen.queryAllByText(text, { includeHiddenElements: true }).length).toBe(0),
  );
}

describe('the owner', () => {
  beforeEach(renderSettings);

  it('renames the household', async () => {
    setHouseholdAfter('PATCH /household', { ...HOUSEHOLD, name: 'Mill Road' });

    await pressButton(/^Name/);
    await enterText('Household name', 'Mill Road');
    await pressButton('Save');

    await app.api.waitForRequest('PATCH /household', { name: 'Mill Road' });
  });

  it('replaces the join code', async () => {
    setHouseholdAfter('POST /household/join-code', { ...HOUSEHOLD, joinCode: 'XYZ789' });

    await pressButton('Replace the code');
    await pressButton('Replace');

    await waitForTextRemoval(HOUSEHOLD.joinCode);
    expect(await screen.findByText('XYZ789')).toBeOnTheScreen();
  });

  it.each([
    ['Remove', 'DELETE /household/members/robin'],
    ['Block', 'PUT /blocks/robin'],
  ])('no longer sees a member after %s', async (action, operation) => {
    setHouseholdAfter(operation, REDUCED_HOUSEHOLD);

    await pressButton('Robin');
    await pressButton(action);
    await pressButton(`${action} Robin`);

    await app.api.waitForRequest(operation);
    await waitForTextRemoval('Robin');
  });

  it('removes a member who has already left, without an error', async () => {
    await pressButton('Robin');
    app.api.setResponses(createHouseholdResponses(REDUCED_HOUSEHOLD));
    app.requests.fail('DELETE /household/members', NOT_FOUND);

    await pressButton('Remove');
    await pressButton('Remove Robin');

    expect(await screen.findByText('Removed Robin')).toBeOnTheScreen();
    await waitForTextRemoval('Robin');
  });
});

describe('another member', () => {
  beforeEach(async () => {
    await app.renderScreen('Household', {
      responses: createHouseholdResponses(createHousehold([ROBIN, ALEX])),
    });
    await pressButton('Manage household');
  });

  it('has no owner actions', async () => {
    await findButton('Leave household');

    expect(
      screen.queryByRole('button', { name: /^(Name|Replace the code)/ }),
    ).not.toBeOnTheScreen();
  });

  it('leaves the household', async () => {
    setHouseholdAfter('DELETE /household/membership', null);

    await pressButton('Leave household');
    await pressButton('Leave');

    expect(await findButton('Create a household')).toBeOnTheScreen();
  });
});
