import { expect, it } from 'vitest';

import { createCustomItem } from '../../../test/custom-items.js';
import {
  confirmImport,
  formatLetterboxdCsv,
  getTrackedData,
  importFiles,
  listEntries,
  NO_TRACKED_DATA,
  previewImport,
  runImportJobs,
} from '../../../test/imports.js';
import { getBody, loveItem, markItem, startWithUsers } from '../../../test/social.js';

async function listCustomItems(user) {
  return (await getBody(user, '/me/export')).records.customItems;
}

async function previewCustomEntry(user) {
  const importPath = await previewImport(user, {
    'watchlist.csv': formatLetterboxdCsv([['Quince', 2028]]),
  });
  const [{ id }] = await listEntries(user, importPath);
  await user.api
    .put(`${importPath}/entries/${id}/custom-item`)
    .send({ category: 'movie' })
    .expect(204);
  return importPath;
}

it('creates a custom item from an unmatched entry, at confirmation and only once', async () => {
  const [user] = await startWithUsers('Maya');
  const importPath = await previewCustomEntry(user);
  expect((await getBody(user, `${importPath}/follows`)).follows).toMatchObject([
    { target: { title: 'Quince' }, isSelected: true },
  ]);
  expect(await listCustomItems(user)).toEqual([]);

  await confirmImport(user, importPath);
  await confirmImport(user, await previewCustomEntry(user));

  expect(await listCustomItems(user)).toMatchObject([
    { title: 'Quince', date: '2028-12-31', datePrecision: 'year' },
  ]);
  expect((await getTrackedData(user)).follows).toEqual(['Quince']);
});

it('deletes the custom item when the import is undone', async () => {
  const [user] = await startWithUsers('Maya');
  const importPath = await previewCustomEntry(user);
  await confirmImport(user, importPath);

  await user.api.post(`${importPath}/undo`).expect(204);
  await runImportJobs(user.server);

  expect(await listCustomItems(user)).toEqual([]);
  expect(await getTrackedData(user)).toEqual(NO_TRACKED_DATA);
});

it('gives another account its own copy of each custom item in an export', async () => {
  const [maya, sam] = await startWithUsers('Maya', 'Sam');
  const fields = {
    category: 'tv',
    creatorName: 'Ada Vale',
    date: '2026-06-30',
    datePrecision: 'quarter',
    isSearchEnabled: false,
  };
  const item = await createCustomItem(maya, fields);
  await markItem(maya, item);
  await loveItem(maya, item);
  const files = { 'export.json': (await maya.api.get('/me/export')).text };

  await importFiles(sam, files);
  await importFiles(sam, files);

  expect(await getTrackedData(sam)).toEqual(await getTrackedData(maya));
  expect(await listCustomItems(sam)).toMatchObject([
    { ...fields, id: expect.not.stringMatching(item.id) },
  ]);
});
