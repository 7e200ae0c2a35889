import { expect, it } from 'vitest';

import {
  buildPlay,
  buildShow,
  buildTvTimeFiles,
  createZip,
  getTrackedData,
  NO_TRACKED_DATA,
  runImportJobs,
} from '../../test/imports.js';
import { buildId, buildItem, createStubProvider } from '../../test/stub-catalog.js';
import { createWebUser, pressButton, startWebsite } from '../../test/web-client.js';

async function startWithCatalog(entries) {
  return createWebUser(await startWebsite({ catalogProviders: [createStubProvider(entries)] }));
}

async function uploadArchive({ web }, fields) {
  const archive = await createZip(buildTvTimeFiles([buildPlay(7, 1, 1)]), { password: 'secret' });
  const csrfToken = await web.getCsrfToken();
  return web
    .post('/import')
    .field({ csrfToken, text: '', ...fields })
    .attach('files', archive, 'export.zip');
}

it('uploads, previews, confirms and undoes an import', async () => {
  const user = await startWithCatalog([buildShow(7)]);
  const { web, server } = user;
  const importPath = (await uploadArchive(user, { password: 'secret' })).get('location');
  await web
    .get(importPath)
    .expect('Refresh', '3')
    .expect(200, /0 of 1/);
  await runImportJobs(server);

  await pressButton(web, await web.get(importPath).expect(/Seen 1 of 3/), 'Import 1 title');
  await runImportJobs(server);
  expect((await getTrackedData(user)).follows).toEqual(['Show 7']);

  await pressButton(web, await web.get(importPath), 'Undo import');
  await runImportJobs(server);
  expect(await getTrackedData(user)).toEqual(NO_TRACKED_DATA);
});

it('asks for the password and keeps the pasted text as text', async () => {
  const user = await startWithCatalog([]);

  const { status, text } = await uploadArchive(user, { text: '</textarea>' });

  expect(status).toBe(422);
  expect(text).toContain('needs its password');
  expect(text).toContain('&lt;/textarea&gt;');
});

it('refuses an upload without its CSRF token', async () => {
  const user = await startWithCatalog([]);

  expect((await uploadArchive(user, { csrfToken: 'other' })).status).toBe(403);
});

it('lets the user choose between two matches', async () => {
  const movies = [1989, 2003].map((year) =>
    buildItem('movie', 'Quince', { year, externalIds: [buildId(String(year))] }),
  );
  const { web, server } = await startWithCatalog(movies);
  const importPath = (await web.submitForm('/import', { text: 'Quince' })).get('location');
  await runImportJobs(server);
  const entryPath = (await web.get(importPath)).text.match(/href="([^"]*entries[^"]*)"/)[1];

  await pressButton(web, await web.get(entryPath), 'Choose Quince · 2003').expect(303);

  await web.get(`${importPath}?tab=all`).expect(/Matched to Quince · 2003/);
});
