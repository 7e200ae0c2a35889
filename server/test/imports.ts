import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';

import { importJobs } from '../src/jobs/import-jobs.js';
import { createJobRunner } from '../src/jobs/job-runner.js';
import { parseUpload } from '../src/modules/imports/parsing/parse-upload.js';
import { getBody } from './social.js';
import { buildEpisodes, buildItem } from './stub-catalog.js';

const DATE_CONTEXT = {
  timeZone: 'UTC',
  now: Date.parse('2027-02-01T12:00:00Z'),
  today: '2027-02-01',
};

/** Writes `rows` under the header of all their keys, and quotes only the cells that need it. */
export function formatCsv(rows, { delimiter = ',', newline = '\n', columns } = {}) {
  const header = columns ?? [...new Set(rows.flatMap(Object.keys))];
  const formatCell = (cell) =>
    new RegExp(`["\r\n${delimiter}]`).test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
  return [header, ...rows.map((row) => header.map((name) => String(row[name] ?? '')))]
    .map((cells) => cells.map(formatCell).join(delimiter))
    .join(newline);
}

export async function createZip(textsByPath, options = {}) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, ...options });
  for (const [path, text] of Object.entries(textsByPath)) {
    await writer.add(path, new TextReader(text));
  }
  return Buffer.from(await writer.close());
}

export function parseFiles(contentsByName, fields = {}) {
  const files = Object.entries(contentsByName).map(([name, content]) => new File([content], name));
  return parseUpload({ files, ...fields }, DATE_CONTEXT);
}

/** A TV Time row for one play of an episode of the show that `buildShow` gives `showId`. */
export function buildPlay(showId, season, number, fields = {}) {
  return {
    key: `watch-episode-${showId}-${season}-${number}`,
    s_id: showId,
    series_name: `Show ${showId}`,
    s_no: season,
    ep_no: number,
    created_at: '2026-03-14 20:15:00',
    ...fields,
  };
}

export function buildShowState(showId, fields = {}) {
  return {
    key: `user-series-${showId}`,
    s_id: showId,
    series_name: `Show ${showId}`,
    is_followed: true,
    ...fields,
  };
}

export function buildTvTimeFiles(rows) {
  return { 'tracking-prod-records-v2.csv': formatCsv(rows) };
}

/** Each of `films` is `[name, year, other columns]`. */
export function formatLetterboxdCsv(films) {
  return formatCsv(
    films.map(([Name, Year, fields]) => ({
      Date: '2026-12-01',
      Name,
      Year,
      'Letterboxd URI': 'https://boxd.it/a',
      ...fields,
    })),
  );
}

/** A provider's show with a TVDB id and three aired episodes. */
export function buildShow(showId, fields = {}) {
  return buildItem('tv', `Show ${showId}`, {
    externalIds: [{ source: 'tvdb', type: 'series', id: String(showId) }],
    episodes: buildEpisodes('2026-01-01', 3),
    ...fields,
  });
}

export function uploadFiles(user, contentsByName, fields = {}) {
  const request = user.api.post('/imports').field(fields);
  for (const [name, content] of Object.entries(contentsByName)) {
    request.attach('files', Buffer.from(content), name);
  }
  return request;
}

export function runImportJobs({ context }) {
  return createJobRunner(context, importJobs).runAllJobs();
}

/** Uploads and matches the files, and returns the path of the import. */
export async function previewImport(user, contentsByName, fields) {
  const { body } = await uploadFiles(user, contentsByName, fields).expect(202);
  await runImportJobs(user.server);
  return `/imports/${body.id}`;
}

export async function confirmImport(user, importPath) {
  await user.api.post(`${importPath}/confirmation`).expect(204);
  await runImportJobs(user.server);
}

/** Previews and confirms the files, and returns the path of the import. */
export async function importFiles(user, contentsByName, fields) {
  const importPath = await previewImport(user, contentsByName, fields);
  await confirmImport(user, importPath);
  return importPath;
}

export async function listEntries(user, importPath) {
  return (await getBody(user, `${importPath}/entries`)).entries;
}

/** Describes the user's follows, marks with their dates, and loves, in a form without ids. */
export async function getTrackedData(user) {
  const { records } = await getBody(user, '/me/export');
  const listLabels = (rows, flag, getLabel) =>
    rows
      .filter((row) => row[flag])
      .map(getLabel)
      .sort();
  return {
    follows: listLabels(records.follows, 'isFollowed', ({ name }) => name),
    episodes: listLabels(
      records.episodeMarks,
      'isDone',
      ({ title, episode, completedAt }) =>
        `${title} ${episode.season}x${episode.number ?? episode.title} ${completedAt}`,
    ),
    finished: listLabels(
      records.itemMarks,
      'isDone',
      ({ title, completedAt }) => `${title} ${completedAt}`,
    ),
    loves: listLabels(records.loves, 'isLoved', ({ title }) => title),
  };
}

export const NO_TRACKED_DATA = { follows: [], episodes: [], finished: [], loves: [] };
