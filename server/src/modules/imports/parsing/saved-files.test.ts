import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  buildPlay,
  buildTvTimeFiles,
  createZip,
  formatCsv,
  parseFiles,
} from '../../../../test/imports.js';
import { HttpError } from '../../../http/errors.js';

const PROPERTY_OPTIONS = { seed: 20270201, numRuns: 25 };

const ROW_BUILDERS = {
  tvtime: (title, index, date) =>
    buildPlay(index + 1, 1, 2, { series_name: title, created_at: date }),
  imdb: (Title, index) => ({ Const: `tt000000${index}`, Title, 'Your Rating': 9, Year: 2020 }),
  letterboxd: (Name, index, date) => ({
    Name,
    Year: 2000 + index,
    'Letterboxd URI': 'u',
    Rating: 4.5,
    'Watched Date': date,
  }),
  goodreads: (Title, index, date) => ({
    'Book Id': index,
    Title,
    Author: 'Ada Vale',
    'Exclusive Shelf': 'read',
    'Date Read': date,
  }),
  storygraph: (Title, index, date) => ({
    Title,
    Authors: `Ada Vale, Bo ${index}`,
    'ISBN/UID': '',
    'Read Status': 'read',
    'Last Date Read': date,
  }),
};

const titleCharacters = fc.constantFrom(...'aZ9 ,;"\'\t\né進🙂');
const titleLists = fc.array(
  fc
    .string({ unit: titleCharacters, minLength: 1 })
    .map((text) => text.trim())
    .filter(Boolean),
  { minLength: 1, maxLength: 5 },
);
const savingOptions = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  byteOrderMark: fc.constantFrom('', '\uFEFF'),
  preamble: fc.constantFrom('', 'My export, 2026\n\n'),
  date: fc.constantFrom('2026/09/20', '20/09/2026', '9/20/26', '20 Sep 2026'),
  columnShift: fc.nat(5),
  isUpperCase: fc.boolean(),
  isZipped: fc.boolean(),
});

async function saveRows(
  rows,
  { byteOrderMark, preamble, columnShift, isUpperCase, isZipped, ...options },
) {
  const names = Object.keys(rows[0]);
  const columns = [...names.slice(columnShift), ...names.slice(0, columnShift)];
  const csv = formatCsv(
    rows.flatMap((row) => [row, {}]),
    { ...options, columns },
  );
  const text =
    byteOrderMark +
    preamble +
    (isUpperCase ? csv.replace(/^.*/, (header) => header.toUpperCase()) : csv);
  return isZipped ? createZip({ 'My folder/copy.csv': text, '__MACOSX/._copy.csv': '\0' }) : text;
}

describe.each(Object.entries(ROW_BUILDERS))('a %s file', (source, buildRow) => {
  it('gives the same entries however it is saved', async () => {
    const property = fc.asyncProperty(titleLists, savingOptions, async (titles, options) => {
      const buildRows = (date) => titles.map((title, index) => buildRow(title, index, date));
      const expected = await parseFiles({ 'clean.csv': formatCsv(buildRows('2026-09-20')) });

      const upload = await parseFiles({
        renamed: await saveRows(buildRows(options.date), options),
      });

      expect(upload).toEqual({ ...expected, sources: [source], problems: [] });
      expect(upload.entries.map(({ fields }) => fields.title)).toEqual(titles);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reads or reports a row with any value in a cell, and keeps the other rows', async () => {
    const columns = fc.constantFrom(...Object.keys(buildRow('', 0)));
    const property = fc.asyncProperty(
      columns,
      fc.string({ unit: 'grapheme' }),
      async (column, value) => {
        const rows = [buildRow('Kept', 0), { ...buildRow('Edited', 1), [column]: value }];

        const { entries, problems } = await parseFiles({ 'a.csv': formatCsv(rows) });

        expect(entries[0].fields.title).toBe('Kept');
        expect(entries.length + problems.length).toBeGreaterThanOrEqual(2);
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe.each([
  ['Trakt', (records) => [{ movie: { title: 'Kept', ids: {} } }, ...records]],
  [
    'Morrow',
    (records) => ({
      exportedAt: '',
      records: {
        loves: [{ itemId: crypto.randomUUID(), title: 'Kept', isLoved: true }, ...records],
      },
    }),
  ],
])('a %s document', (_name, buildDocument) => {
  it('reports each record that is not one of its own', async () => {
    const property = fc.asyncProperty(fc.array(fc.jsonValue({ maxDepth: 2 })), async (records) => {
      const { entries, problems } = await parseFiles({
        renamed: JSON.stringify(buildDocument(records), null, 2),
      });

      expect(entries).toMatchObject([{ fields: { title: 'Kept' } }]);
      expect(problems).toHaveLength(records.length);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('is refused when it is cut off', async () => {
    const text = JSON.stringify(buildDocument([])).slice(0, -1);

    await expect(parseFiles({ 'a.json': text })).rejects.toMatchObject({
      code: 'import_file_damaged',
    });
  });
});

describe('an archive', () => {
  const files = buildTvTimeFiles([buildPlay(7, 1, 1)]);

  it.each([{ zipCrypto: true }, { encryptionStrength: 3 }])(
    'with %o needs its password',
    async (options) => {
      const upload = { 'a.zip': await createZip(files, { password: 'secret', ...options }) };

      await expect(parseFiles(upload)).rejects.toMatchObject({ code: 'import_password_required' });
      await expect(parseFiles(upload, { password: 'wrong' })).rejects.toMatchObject({
        code: 'import_password_invalid',
      });
      expect(await parseFiles(upload, { password: 'secret' })).toEqual(await parseFiles(files));
    },
  );

  it('has only its known members read', async () => {
    const archive = await createZip({
      ...files,
      'access_token.csv': formatCsv([buildPlay(8, 1, 1)]),
    });

    expect(await parseFiles({ 'a.zip': archive })).toEqual(await parseFiles(files));
  });

  it.each([
    ['declares more than the limit', 300 * 2 ** 20],
    ['unpacks to more than it declares', 100],
  ])('is refused if it %s', async (_name, declaredSize) => {
    const rows = Array.from({ length: 1000 }, () => buildPlay(7, 1, 1));
    const archive = await createZip(buildTvTimeFiles(rows), {
      dataDescriptor: false,
      zip64: false,
    });
    archive.writeUInt32LE(declaredSize, 22);
    archive.writeUInt32LE(declaredSize, archive.lastIndexOf('PK\x01\x02') + 24);

    await expect(parseFiles({ 'a.zip': archive })).rejects.toMatchObject({
      code: 'import_too_large',
    });
  });

  it('with any one byte changed is refused or read correctly', async () => {
    const archive = await createZip(files, { lastModDate: new Date('2026-01-01') });
    const { entries: expectedEntries } = await parseFiles(files);
    const property = fc.asyncProperty(fc.nat(archive.length - 1), async (index) => {
      const damagedArchive = archive.with(index, archive[index] ^ 0x55);

      const result = await parseFiles({ 'a.zip': damagedArchive }).catch((error) => error);

      if (!(result instanceof HttpError)) expect(result.entries).toEqual(expectedEntries);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

it.each([
  [
    'is not UTF-8',
    Buffer.from('Const,Title\ntt0000001,Amélie', 'latin1'),
    'import_encoding_invalid',
  ],
  ['has no known header', 'a,b\n1,2', 'import_format_unknown'],
  ['is empty', '', 'import_format_unknown'],
  ['ends inside a quoted cell', 'Const,Title\ntt0000001,"Quin', 'import_file_damaged'],
  ['has too many rows', `Const,Title\n${'tt1,A\n'.repeat(500_001)}`, 'import_too_large'],
  ['has an endless row', `Const,Title\n${'x'.repeat(2 ** 21)}`, 'import_too_large'],
  [
    'has too many titles',
    `Const,Title\n${Array.from({ length: 20_001 }, (_, index) => `tt${index},A\n`).join('')}`,
    'import_too_large',
  ],
])('refuses a file that %s', async (_name, content, code) => {
  await expect(parseFiles({ 'a.csv': content })).rejects.toMatchObject({ code });
});

it('accepts a file that has only its header', async () => {
  expect(await parseFiles({ 'a.csv': 'Const,Title' })).toEqual({
    sources: ['imdb'],
    entries: [],
    problems: [],
  });
});
