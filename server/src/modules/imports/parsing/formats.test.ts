import { describe, expect, it } from 'vitest';

import {
  buildPlay,
  buildShowState,
  buildTvTimeFiles,
  createZip,
  formatCsv,
  formatLetterboxdCsv,
  parseFiles,
} from '../../../../test/imports.js';
import { formatExternalIds } from '../../../../test/provider-server.js';

async function parseFields(contentsByName, fields) {
  return (await parseFiles(contentsByName, fields)).entries.map((entry) => entry.fields);
}

function getNoon(day) {
  return Date.parse(`${day}T12:00:00Z`);
}

describe('TV Time', () => {
  it('counts a repeated episode once, with its first date', async () => {
    const { entries } = await parseFiles(
      buildTvTimeFiles([
        buildPlay(7, 1, 1, { key: 'rewatch-episode-a', created_at: '2026-06-01 10:00:00' }),
        buildPlay(7, '', '', { season_number: 1, episode_number: 1 }),
        { key: 'tracking-stats' },
      ]),
    );

    expect(entries).toMatchObject([
      {
        fields: { title: 'Show 7' },
        episodes: [{ completedAt: Date.parse('2026-03-14T20:15:00Z') }],
      },
    ]);
  });

  it('takes the union of both follow files, and an archived show as stopped', async () => {
    const olderFollows = [2, 3, 4].map((id) => ({
      tv_show_id: id,
      active: '1.0',
      archived: 0,
      notification_offset: 0,
    }));

    const fields = await parseFields({
      ...buildTvTimeFiles([
        buildShowState(1),
        buildShowState(2, { is_followed: false }),
        buildShowState(3, { is_archived: true }),
      ]),
      'followed_tv_show.csv': formatCsv(olderFollows),
    });

    expect(fields.map(({ listStatus }) => listStatus)).toEqual([
      'in_progress',
      'in_progress',
      'stopped',
      'in_progress',
    ]);
  });

  it('joins the rows of a movie on its uuid', async () => {
    const rows = [
      {
        type: 'watch',
        uuid: 'a',
        created_at: '2026-05-01 21:00:00',
        release_date: '2024-10-04 00:00:00',
      },
      {
        type: 'follow',
        uuid: 'a',
        movie_name: 'El faro',
        alpha_range_key: 'follow-alpha-the-beacon',
      },
      { type: 'towatch', uuid: 'b', movie_name: 'Quince', release_date: '0001-01-01 00:00:00' },
    ].map((row) => ({ 'type-uuid-n': `${row.type}-${row.uuid}-0`, entity_type: 'movie', ...row }));

    expect(await parseFields({ 'movies.csv': formatCsv(rows) })).toMatchObject([
      { title: 'El faro', alternateTitle: 'the beacon', year: 2024, isFinished: true },
      { title: 'Quince', year: undefined, isFinished: false, listStatus: 'watchlist' },
    ]);
  });

  it('loves a favorite show and reports a favorite movie that no row names', async () => {
    const objects = '[map[created_at:1.7e+09 id:1.234567e+06 type:series] map[type:movie uuid:c]]';

    const { entries, problems } = await parseFiles({
      'lists.csv': formatCsv([{ s_key: 'favorite-series', objects }]),
    });

    expect(entries).toMatchObject([
      { fields: { isLoved: true, externalIds: [{ id: '1234567' }] } },
    ]);
    expect(problems).toMatchObject([{ reason: 'title_missing', rowNumber: 2 }]);
  });

  it('takes only the watched episodes of a flat export', async () => {
    const rows = [true, false].map((is_watched, index) => ({
      series_tvdb_id: 7,
      title: 'Low Orbit',
      season: 1,
      episode: index + 1,
      is_watched,
    }));

    const { entries } = await parseFiles({ 'tvtime-series-episodes.csv': formatCsv(rows) });

    expect(entries).toMatchObject([{ episodes: [{ number: 1 }] }]);
  });
});

describe('Trakt', () => {
  const movie = { title: 'Quince', year: 2025, ids: { trakt: 1, tmdb: 5, imdb: null, plex: {} } };
  const show = { title: 'Low Orbit', year: 2024, ids: { trakt: 1, tvdb: 7 } };
  const buildHistory = (number) => [
    { watched_at: '2026-01-02T03:04:05.000Z', show, episode: { season: 1, number } },
  ];

  async function parseExport(recordsByName) {
    const members = Object.entries(recordsByName).map(([name, records]) => [
      `${name}.json`,
      JSON.stringify(records),
    ]);
    return parseFiles({ 'export.zip': await createZip(Object.fromEntries(members)) });
  }

  it('reads every page, in numeric order', async () => {
    const { entries } = await parseExport({
      'watched-history-10': buildHistory(2),
      'watched-history-2': buildHistory(1),
    });

    expect(entries).toMatchObject([{ episodes: [{ number: 1 }, { number: 2 }] }]);
  });

  it('takes the epoch as an unknown date', async () => {
    const upload = await parseExport({
      'watched-movies': [{ last_watched_at: '1970-01-01T00:00:00.000Z', movie }],
    });

    expect(upload).toMatchObject({
      entries: [{ fields: { isFinished: true, completedAt: undefined } }],
      problems: [],
    });
  });

  it.each([
    ['ratings-movies', { rating: 9 }, { isLoved: true }],
    ['ratings-movies', { rating: 8 }, { isLoved: false }],
    ['lists-favorites', { listed_at: '2026-01-01' }, { isLoved: true, listStatus: undefined }],
    ['lists-watchlist', { listed_at: '2026-01-01' }, { listStatus: 'watchlist' }],
    [
      'lists-list-4-least-favorite',
      { listed_at: '2026-01-01' },
      { isLoved: false, listStatus: 'inactive' },
    ],
  ])('reads %s with %o', async (name, record, fields) => {
    expect((await parseExport({ [name]: [{ ...record, movie }] })).entries).toMatchObject([
      { fields },
    ]);
  });

  it('reports an incomplete export and a record without a title', async () => {
    const { problems } = await parseExport({
      _errors: [{ endpoint: 'sync/history' }],
      'watched-history': [...buildHistory(1), { id: 2 }],
    });

    expect(problems).toMatchObject([
      { reason: 'export_incomplete', detail: 'sync/history' },
      { reason: 'row_unreadable', rowNumber: 2 },
    ]);
  });
});

describe('IMDb', () => {
  it('takes a rated row as watched on an unknown date, and translated types as hints', async () => {
    const rows = [
      { Position: 1, Const: 'tt0000007', Title: 'Low Orbit', 'Title Type': 'Fernsehserie' },
      {
        Position: 2,
        Const: 'tt0000008',
        Title: 'Quince',
        'Title Type': 'Film',
        'Your Rating': 9,
        'Date Rated': '2026-01-01',
      },
    ];

    expect(await parseFields({ 'a.csv': formatCsv(rows) })).toMatchObject([
      {
        category: 'tv',
        listStatus: 'watchlist',
        isFinished: false,
        externalIds: [{ id: 'tt0000007' }],
      },
      { category: 'movie', isFinished: true, isLoved: true, completedAt: undefined },
    ]);
  });
});

describe('Letterboxd', () => {
  it('joins the files of an export by name and year, and skips deleted entries', async () => {
    const archive = await createZip({
      'watched.csv': formatLetterboxdCsv([
        ['Quince', 1989],
        ['Quince', 2003],
      ]),
      'diary.csv': formatLetterboxdCsv([
        ['Quince', 1989, { Rating: 4, 'Watched Date': '2026-08-07' }],
      ]),
      'likes/films.csv': formatLetterboxdCsv([['Quince', 2003]]),
      'deleted/diary.csv': formatLetterboxdCsv([['Gone', 2000, { Rating: 1 }]]),
    });

    expect(await parseFields({ 'export.zip': archive })).toMatchObject([
      { year: 1989, isFinished: true, isLoved: false, completedAt: getNoon('2026-08-07') },
      { year: 2003, isFinished: true, isLoved: true, completedAt: undefined },
    ]);
  });

  it('does not report the liked reviews as an unknown file', async () => {
    const archive = await createZip({
      'watched.csv': formatLetterboxdCsv([['Quince', 2003]]),
      'likes/reviews.csv': 'Date,Content',
    });

    expect((await parseFiles({ 'export.zip': archive })).problems).toEqual([]);
  });

  it('reads a list below a description with blank lines', async () => {
    const text =
      'Letterboxd list export v7\nDate,Name,Tags,URL,Description\n2026-01-01,Mine,,u,"a\n\nb"\n\nPosition,Name,Year,URL,Description\n1,1917,2019,u,';

    expect(await parseFields({ 'mine.csv': text })).toMatchObject([
      { title: '1917', year: 2019, listStatus: 'watchlist' },
    ]);
  });

  it('asks what a renamed file holds', async () => {
    const files = { 'export.csv': formatLetterboxdCsv([['Quince', 2003]]) };

    await expect(parseFiles(files)).rejects.toMatchObject({ code: 'import_kind_required' });
    expect(await parseFields(files, { letterboxdKind: 'watched' })).toMatchObject([
      { isFinished: true },
    ]);
  });
});

describe('Goodreads', () => {
  const book = { 'Book Id': 1, Title: 'Tides', Author: 'Ada  Vale', 'Exclusive Shelf': 'read' };

  it.each(['="0306406152"', '306406152', '978-0-306-40615-7'])(
    'reads the ISBN %s',
    async (ISBN) => {
      const [fields] = await parseFields({
        'a.csv': formatCsv([{ ...book, ISBN, ISBN13: '=""' }]),
      });

      expect(formatExternalIds(fields)).toEqual(['isbn:edition:9780306406157']);
    },
  );

  it('lets the shelf decide whether a book is finished', async () => {
    const row = { ...book, 'Exclusive Shelf': 'currently-reading', 'Date Read': '2021/10/11' };

    expect(await parseFields({ 'a.csv': formatCsv([row]) })).toMatchObject([
      { authors: ['Ada Vale'], isFinished: false, listStatus: 'in_progress' },
    ]);
  });

  it.each([
    ['03/04/2026', 'date_ambiguous'],
    ['########', 'date_unreadable'],
    ['2031/01/01', 'date_unreadable'],
  ])('keeps the mark and reports the date %s', async (date, reason) => {
    const upload = await parseFiles({ 'a.csv': formatCsv([{ ...book, 'Date Read': date }]) });

    expect(upload.entries).toMatchObject([
      { fields: { isFinished: true, completedAt: undefined } },
    ]);
    expect(upload.problems).toMatchObject([{ reason, title: 'Tides', detail: date, rowNumber: 2 }]);
  });

  it.each([
    [['20/09/2025'], Date.parse('2026-04-03T12:00:00Z')],
    [['9/20/25 18:30'], Date.parse('2026-03-04T12:00:00Z')],
    [['20/09/2025', '09/20/2025'], undefined],
    [['2025/09/20', 'Finished on 20/09/2025'], undefined],
  ])('orders the day and month of 03/04/2026 by the other cells %j', async (cells, completedAt) => {
    const rows = cells.map((cell) => ({ ...book, 'Date Read': '03/04/2026', 'Date Added': cell }));

    expect(await parseFields({ 'a.csv': formatCsv(rows) })).toMatchObject([{ completedAt }]);
  });
});

describe('StoryGraph', () => {
  const header = 'Title,Authors,ISBN/UID,Read Status,Dates Read,Star Rating';

  it('takes the end of the last read, and 4.5 stars as a love', async () => {
    const text = `${header}\nTides,"Ada Vale, Bo Lin",B00ASIN000,read,2025/01/01-2025/02/03,4.5`;

    expect(await parseFields({ 'a.csv': text })).toMatchObject([
      {
        authors: ['Ada Vale', 'Bo Lin'],
        externalIds: [],
        isLoved: true,
        completedAt: getNoon('2025-02-03'),
      },
    ]);
  });

  it('reports a row whose fields are shifted, and reads the others', async () => {
    const upload = await parseFiles({
      'a.csv': `${header}\nSalt, Sea,Ada Vale,B00ASIN000,read,,\nTides,Ada Vale,,to-read`,
    });

    expect(upload.entries).toMatchObject([{ fields: { title: 'Tides' } }]);
    expect(upload.problems).toMatchObject([
      { reason: 'row_unreadable', rowNumber: 2, detail: expect.stringContaining('Salt') },
    ]);
  });
});

it('reads pasted titles and links without list markers or repeats', async () => {
  const text =
    '1. Quince (2025)\n\n- [ ] https://www.imdb.com/title/tt0000007/\r\n• 1917\nquince (2025)';

  expect(await parseFields({}, { text })).toMatchObject([
    { title: 'Quince (2025)' },
    { externalIds: [{ source: 'imdb', id: 'tt0000007' }] },
    { title: '1917' },
  ]);
});
