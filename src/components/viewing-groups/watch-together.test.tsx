import { screen, waitFor } from '@testing-library/react-native';

import { createAiredSeason, createShow } from '../../../test/support/factories/catalog';
import { createGroupCandidate, createViewingGroup } from '../../../test/support/factories/groups';
import { createFriend, createPerson } from '../../../test/support/factories/social';
import { findButton, pressButton, pressControl } from '../../../test/support/interactions';
import { createItemResponses } from '../../../test/support/item-responses';
import { NOT_FOUND } from '../../../test/support/request-interceptor';
import { setUpScreens } from '../../../test/support/screen-harness';
import { renderItemScreen } from '../../../test/support/screen-states';
import { waitForSync } from '../../../test/support/tracking-screens';

const [ALEX, ROBIN] = ['Alex', 'Robin'].map(createPerson);
const SHOW = createShow('Night Desk', createAiredSeason(1, 2), { isFollowed: true });
const SHARED_SHOW = { ...SHOW, coViewers: [ROBIN] };
const FRIEND_CANDIDATE = createGroupCandidate(ROBIN, {
  isHouseholdMember: false,
  isEligible: false,
});
const MARK_OPERATION = 'PUT /items/night-desk/episode-marks';

const app = setUpScreens();

function createCandidateResponses(candidates) {
  return { 'GET /items/{id}/viewing-group': createViewingGroup([], { candidates }) };
}

async function renderCandidates(candidates) {
  await renderItemScreen(app, SHOW, createCandidateResponses(candidates));
  await pressButton('Watch Together');
}

it('adds a household member and names them on the Title page', async () => {
  app.api.setResponsesAfter('PUT /items/{id}/viewing-group', createItemResponses([SHARED_SHOW]));
  await renderCandidates([createGroupCandidate(ROBIN)]);

  await pressControl('checkbox', 'Robin');
  await pressButton('Save');

  await app.api.waitForRequest('PUT /items/night-desk/viewing-group', {
    memberIds: ['alex', 'robin'],
  });
  expect(await screen.findByText('With Robin')).toBeOnTheScreen();
});

it('waits for the friend after the user consents', async () => {
  app.api.setResponsesAfter(
    'PATCH /friends/robin',
    createCandidateResponses([{ ...FRIEND_CANDIDATE, hasOutgoingConsent: true }]),
    createFriend('Robin'),
  );
  await renderCandidates([FRIEND_CANDIDATE]);
  await screen.findByText('Works when you both turn it on');

  await pressButton('Turn on Watch Together with Robin');

  await app.api.waitForRequest('PATCH /friends/robin', { isTogetherEnabled: true });
  expect(await screen.findByText('Waiting for Robin to turn it on')).toBeOnTheScreen();
});

it('lists a friend who has consented before the others', async () => {
  await renderCandidates([
    FRIEND_CANDIDATE,
    { ...FRIEND_CANDIDATE, ...createPerson('Zoë'), hasIncomingConsent: true },
  ]);

  const [firstButton] = await screen.findAllByRole('button', { name: /^Turn on Watch/ });
  expect(firstButton).toHaveAccessibleName(/Zoë$/);
});

it('names a friend who already watches the title with others', async () => {
  app.requests.fail('PUT /items', { status: 403, code: 'together_consent_required' });
  await renderCandidates([
    { ...FRIEND_CANDIDATE, isEligible: true, hasIncomingConsent: true, hasOutgoingConsent: true },
  ]);

  await pressControl('checkbox', 'Robin');
  await pressButton('Save');

  expect(await screen.findByText('Robin can’t be added to this title.')).toBeOnTheScreen();
});

it('offers a co-viewer’s earlier marks, and sets them for the user only', async () => {
  await renderItemScreen(
    app,
    { ...SHARED_SHOW, coViewerWatchedCounts: { robin: 1 } },
    {
      'GET /items/{id}/viewing-group/earlier-marks': { coViewers: [ROBIN], episodeIds: ['s1e1'] },
    },
  );
  await screen.findByText('Robin saw 1 episode of Night Desk without you');

  await pressButton('Mark for me');

  await app.api.waitForRequest(MARK_OPERATION, {
    episodeIds: ['s1e1'],
    isDone: true,
    isPersonal: true,
  });
  expect(screen.queryByText('Mark for me')).not.toBeOnTheScreen();
});

it('clears the private flag of a title that is no longer followed', async () => {
  await renderItemScreen(app, { ...SHOW, isFollowed: false, isPrivate: true });

  await pressButton('More options');
  await pressControl('switch', 'Keep private');

  await app.api.waitForRequest('PATCH /follows/item/night-desk', { isPrivate: false });
});

describe('in a group', () => {
  beforeEach(() =>
    renderItemScreen(app, SHARED_SHOW, {
      'GET /items/{id}/viewing-group': createViewingGroup([ALEX, ROBIN], {
        candidates: [createGroupCandidate(ROBIN)],
      }),
    }),
  );

  it('names no co-viewer once the follow is made private offline', async () => {
    await screen.findByText('With Robin');
    app.setOnline(false);

    await pressButton('More options');
    await pressControl('switch', 'Keep private');
    await pressButton('Keep private and leave');

    await waitFor(() =>
      expect(
        screen.queryByText('With Robin', { includeHiddenElements: true }),
      ).not.toBeOnTheScreen(),
    );
  });

  it('leaves the group', async () => {
    app.api.setResponsesAfter(
      'DELETE /items/{id}/viewing-group/membership',
      createItemResponses([SHOW]),
    );

    await pressButton('Watch Together');
    await pressButton('Leave group');
    await pressButton('Leave');

    await app.api.waitForRequest('DELETE /items/night-desk/viewing-group/membership');
  });

  it('closes its sheet on leaving a group that was already left on another device', async () => {
    await pressButton('Watch Together');
    await screen.findByRole('checkbox', { name: /Robin/ });
    await pressButton('Leave group');
    app.requests.fail('DELETE /items', NOT_FOUND);

    await pressButton('Leave');

    await waitFor(() =>
      expect(screen.queryByRole('checkbox', { name: /Robin/ })).not.toBeOnTheScreen(),
    );
  });

  it('asks before an unfollow leaves the group', async () => {
    await pressButton(/Unfollow/);
    await findButton('Unfollow and leave');
    await waitForSync(app);
    expect(app.api.listRequests('PUT /follows/item/night-desk')).toEqual([]);

    await pressButton('Unfollow and leave');

    await app.api.waitForRequest('PUT /follows/item/night-desk', { isFollowed: false });
  });

  it.each([
    ['Just me', true],
    ['Everyone', false],
  ])('syncs a bulk mark for %s that was chosen offline', async (label, isPersonal) => {
    await pressButton('I’m caught up');
    app.setOnline(false);

    await pressButton(new RegExp(`^${label}`));
    app.setOnline(true);

    await app.api.waitForRequest(MARK_OPERATION, {
      episodeIds: ['s1e1', 's1e2'],
      isDone: true,
      isPersonal,
    });
  });
});
