import { expect, it } from 'vitest';

import { buildPlay, buildShow, buildTvTimeFiles, previewImport } from '../../test/imports.js';
import { getBody } from '../../test/social.js';
import { startStubCatalog } from '../../test/stub-catalog.js';

it.each([
  ['Zo%C3%AB%20notes.csv', 'Zoë notes.csv'],
  ['100% seen.csv', '100% seen.csv'],
])('reads the file name %s as %s', async (sentName, expectedName) => {
  const { user } = await startStubCatalog([buildShow(7)]);
  const files = { ...buildTvTimeFiles([buildPlay(7, 1, 1)]), [sentName]: 'a,b\n1,2' };

  const importPath = await previewImport(user, files);

  expect((await getBody(user, `${importPath}/problems`)).problems).toMatchObject([
    { reason: 'file_unrecognized', fileName: expectedName },
  ]);
});
