import { screen, waitFor } from '@testing-library/react-native';

import { MAX_IMPORT_UPLOAD_BYTES } from '@/lib/api/generated/constants.gen';

import { getSession } from '../../../test/support/alerts';
import { createItem } from '../../../test/support/factories/catalog';
import { createImportSummary } from '../../../test/support/factories/history';
import {
  enterText,
  findHeading,
  pressButton,
  pressControl,
} from '../../../test/support/interactions';
import { setUpScreens } from '../../../test/support/screen-harness';

const app = setUpScreens();
const summary = createImportSummary();
const target = { ...createItem('Afterimage'), targetType: 'item' };
const APPLIED_FIELDS = {
  status: 'applied',
  result: { followCount: 1, episodeCount: 6180, finishedCount: 0, lovedCount: 0 },
  undoableUntil: '2027-01-15T09:00:00Z',
};

function createListResponse(fields = {}) {
  return { 'GET /imports': { imports: [{ ...summary, ...fields }] } };
}

async function uploadFile(sizeBytes = 100) {
  app.services.filePicker.files = [{ name: 'export.zip', sizeBytes, formValue: new Blob([]) }];
  await app.renderScreen('Import', { responses: { 'GET /imports': { imports: [] } } });
  app.api.setResponsesAfter('POST /imports', createListResponse({ status: 'matching' }), {
    id: summary.id,
  });
  await pressButton('Choose files');
}

function renderDetails(fields = {}, responses = {}) {
  const follow = {
    target,
    isSelected: false,
    listStatus: 'watchlist',
    isFinished: false,
    progress: null,
  };
  return app.renderScreen('ImportDetails', {
    params: { importId: summary.id },
    responses: {
      ...createListResponse(fields),
      'GET /imports/{id}/follows': { follows: [follow], nextOffset: null },
      ...responses,
    },
  });
}

it('asks for an archive’s password and uploads the same file with it', async () => {
  const endRefusal = app.requests.fail('POST /imports', {
    status: 400,
    code: 'import_password_required',
  });
  await uploadFile();
  await enterText('Password', 'tide');
  endRefusal();

  await pressButton('Open the file');

  expect(await findHeading('Finding your titles')).toBeOnTheScreen();
  const [{ body }] = app.api.listRequests('POST /imports');
  expect(body.getAll('password')).toEqual(['tide']);
  expect(body.getAll('files')).toHaveLength(1);
});

it('refuses an oversized file without uploading it', async () => {
  await uploadFile(MAX_IMPORT_UPLOAD_BYTES + 1);

  expect(await screen.findByText(/50 MB/)).toBeOnTheScreen();
  expect(app.api.listRequests('POST /imports')).toEqual([]);
});

it('unticks a follow that the limit refuses', async () => {
  app.requests.fail('PATCH /imports', { status: 403, code: 'follow_limit_reached' });
  await renderDetails();

  await pressControl('checkbox', 'Afterimage');

  expect(await screen.findByText(/Your free follows are used up/)).toBeOnTheScreen();
  expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen();
});

it('says how many selected follows exceed the limit', async () => {
  await renderDetails({
    follows: { titleCount: 6, authorCount: 0, selectedCount: 6, availableCount: 5 },
  });

  expect(await screen.findByText(/5 follows, so 1 of these won’t be followed/)).toBeOnTheScreen();
});

it('keeps an unmatched line as a custom item of the chosen category', async () => {
  const entry = {
    id: 7,
    title: 'Quince',
    authors: [],
    status: 'unmatched',
    reason: 'not_found',
    candidates: [target],
  };
  const operation = 'PUT /imports/{id}/entries/7/custom-item';
  await renderDetails(
    { statusCounts: { ...summary.statusCounts, unmatched: 1 } },
    { 'GET /imports/{id}/entries': { entries: [entry], nextOffset: null } },
  );
  app.api.setResponsesAfter(operation, {});
  await pressButton(/^1 title needs your help/);
  await pressButton(/^Quince/);

  await pressButton('Keep as my own title');
  await pressControl('radio', 'Book');

  await waitFor(() =>
    expect(app.api.listRequests(operation)).toMatchObject([{ body: { category: 'book' } }]),
  );
});

it('matches a doubtful title to the chosen candidate', async () => {
  const entry = {
    id: 7,
    title: 'after image',
    authors: [],
    status: 'ambiguous',
    reason: 'uncertain_match',
    candidates: [target],
  };
  const operation = 'PUT /imports/{id}/entries/7/match';
  await renderDetails(
    { statusCounts: { ...summary.statusCounts, ambiguous: 1 } },
    { 'GET /imports/{id}/entries': { entries: [entry], nextOffset: null } },
  );
  app.api.setResponsesAfter(operation, {
    'GET /imports/{id}/entries': { entries: [], nextOffset: null },
  });

  await pressButton(/^1 title needs your help/);
  await pressButton(/^after image/);
  await pressControl('radio', 'Afterimage');

  expect(await findHeading('All settled')).toBeOnTheScreen();
  await app.api.waitForRequest(operation, { targetType: 'item', targetId: target.id });
});

it('refreshes the account once a confirmed import is applied', async () => {
  await renderDetails();
  await screen.findByRole('checkbox');
  app.api.setResponsesAfter('POST /imports/{id}/confirmation', {
    ...createListResponse(APPLIED_FIELDS),
    'GET /me': { ...app.user, followCount: 1 },
  });

  await pressButton('Import 2 titles');

  expect(await findHeading('Your list is in')).toBeOnTheScreen();
  await waitFor(() => expect(getSession(app).userStore.getState().serverUser.followCount).toBe(1));
});

it('does not offer History after an import of follows alone', async () => {
  await renderDetails({ ...APPLIED_FIELDS, result: { ...APPLIED_FIELDS.result, episodeCount: 0 } });

  expect(await findHeading('Your list is in')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open History' })).not.toBeOnTheScreen();
});

it('points to History after an import without follows', async () => {
  await renderDetails({ ...APPLIED_FIELDS, result: { ...APPLIED_FIELDS.result, followCount: 0 } });

  expect(await screen.findByText('You will find it in History.')).toBeOnTheScreen();
});

it('undoes an applied import', async () => {
  await renderDetails(APPLIED_FIELDS);
  app.api.setResponsesAfter('POST /imports/{id}/undo', createListResponse({ status: 'undone' }));

  await pressButton(/^Undo this import/);
  await pressButton('Undo import');

  expect(await findHeading('Import undone')).toBeOnTheScreen();
});
