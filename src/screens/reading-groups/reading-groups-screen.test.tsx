import { screen } from '@testing-library/react-native';

import { createBrief } from '../../../test/support/factories/brief';
import { createItem } from '../../../test/support/factories/catalog';
import {
  createGroupCandidate,
  createReadingGroup,
  createReadingInvitation,
  createReadingOverview,
  createViewingGroup,
} from '../../../test/support/factories/groups';
import { createSearchResults } from '../../../test/support/factories/lists';
import { createPerson } from '../../../test/support/factories/social';
import {
  enterText,
  findButton,
  pressButton,
  pressControl,
} from '../../../test/support/interactions';
import { NOT_FOUND } from '../../../test/support/request-interceptor';
import { setUpScreens } from '../../../test/support/screen-harness';
import { renderItemScreen } from '../../../test/support/screen-states';

const [ALEX, ROBIN, SAM] = ['Alex', 'Robin', 'Sam'].map(createPerson);
const BOOK = createItem('The Orchard at Low Tide', { isFollowed: true });
const INVITATION = createReadingInvitation(ROBIN, BOOK);
const DELETE_OPERATION = `DELETE /reading-invitations/${INVITATION.id}`;

const app = setUpScreens();

function createOverviewResponses(fields) {
  return { 'GET /reading-groups': createReadingOverview(fields) };
}

function createGroupResponses(members, candidates = []) {
  return {
    'GET /items/{id}/viewing-group': createViewingGroup(members, { kind: 'read', candidates }),
  };
}

it('invites a household member to a book found by search', async () => {
  app.api.setResponsesAfter(
    'POST /reading-invitations',
    createOverviewResponses({ groups: [createReadingGroup(BOOK, [ALEX])] }),
  );
  await app.renderScreen('Together', {
    responses: {
      ...createGroupResponses([], [createGroupCandidate(ROBIN)]),
      'GET /search': createSearchResults([BOOK]),
    },
  });
  await pressControl('tab', 'Reading');

  await pressButton('Pick a book');
  await enterText('Search for a book', 'orchard at low');
  await pressButton(new RegExp(BOOK.title));
  await pressControl('checkbox', 'Robin');
  await pressButton('Invite');

  await app.api.waitForRequest('POST /reading-invitations', {
    itemId: BOOK.id,
    inviteeIds: ['robin'],
  });
  expect(await screen.findByText('Only you so far')).toBeOnTheScreen();
});

it.each([
  [
    'Join',
    `POST /reading-invitations/${INVITATION.id}/acceptance`,
    [createReadingGroup(BOOK, [ALEX, ROBIN])],
    'With Robin',
  ],
  ['Decline', DELETE_OPERATION, [], 'Read a book together'],
])(
  'answers an invitation from My Brief with %s',
  async (answer, operation, groups, expectedText) => {
    app.api.setResponsesAfter(operation, createOverviewResponses({ groups }));
    await app.renderScreen('Brief', {
      responses: {
        ...createOverviewResponses({ invitations: [INVITATION] }),
        'GET /brief': createBrief({ readingInviters: [INVITATION.inviter] }),
      },
    });
    await screen.findByText('Robin invited you to read together');

    await pressButton('View');
    await pressButton(`${answer} ${BOOK.title}`);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('warns that joining leaves the current group for the same book', async () => {
  await app.renderScreen('ReadingGroups', {
    responses: createOverviewResponses({
      invitations: [INVITATION],
      groups: [createReadingGroup(BOOK, [ALEX, SAM])],
    }),
  });

  expect(await screen.findByText(/you leave your current group/)).toBeOnTheScreen();
});

describe('an invitation that the user sent', () => {
  const uninvitedResponses = createGroupResponses([ALEX], [createGroupCandidate(ROBIN)]);

  beforeEach(async () => {
    const invitee = createGroupCandidate(ROBIN, { invitationId: INVITATION.id });
    await renderItemScreen(app, BOOK, createGroupResponses([ALEX], [invitee]));
    await pressButton('Read Together');
    await findButton('Cancel the invitation to Robin');
  });

  it('is canceled', async () => {
    app.api.setResponsesAfter(DELETE_OPERATION, uninvitedResponses);

    await pressButton('Cancel the invitation to Robin');

    expect(await screen.findByRole('checkbox', { name: 'Robin' })).toBeOnTheScreen();
  });

  it('is canceled without an error after it was declined', async () => {
    app.api.setResponses(uninvitedResponses);
    app.requests.fail(DELETE_OPERATION, NOT_FOUND);

    await pressButton('Cancel the invitation to Robin');

    expect(await screen.findByRole('checkbox', { name: 'Robin' })).toBeOnTheScreen();
    expect(screen.queryByText('This is no longer available.')).not.toBeOnTheScreen();
  });
});
