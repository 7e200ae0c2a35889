// The app's test/shared-rules.test.ts runs the same cases.
import { expect, it } from 'vitest';

import { normalizeTitle, removeArticle } from '../src/lib/text.js';
import { addDays } from '../src/lib/time.js';
import {
  CATEGORY_LABELS,
  CATEGORY_PLURAL_LABELS,
  formatReleaseDate,
  formatReleaseName,
} from '../src/modules/catalog/releases/labels.js';
import { createUndatedRelease } from '../src/modules/catalog/releases/release.js';
import { getListGroup } from '../src/modules/lists/my-list/order.js';
import { getAvatarColorIndex } from '../src/website/views/avatar.js';
import { createListSections } from '../src/website/views/lists.js';
import { createProgressChip, FINISHED_LABELS } from '../src/website/views/rows.js';
import { listAlerts } from './alerts.js';
import {
  buildMutation,
  createFollowedItem,
  createShow,
  createUser,
  insertRows,
  markEpisodes,
} from './factories.js';
import cases from './shared-rule-cases.json' with { type: 'json' };
import { startTestServer } from './test-server.js';

const { now, today } = cases;

it.each(cases.releaseNames)('names a release $expected', ({ expected, ...fields }) => {
  expect(formatReleaseName({ ...createUndatedRelease(fields.type), ...fields })).toBe(expected);
});

it.each(cases.releaseDates)(
  'formats $date as $expected',
  ({ region = 'GB', expected, ...release }) => {
    expect(formatReleaseDate(release, { today, region })).toBe(expected);
  },
);

it.each(cases.categoryLabels)('labels the category $category', ({ category, ...expected }) => {
  expect(CATEGORY_LABELS[category]).toBe(expected.singular);
  expect(CATEGORY_PLURAL_LABELS[category]).toBe(expected.plural);
  expect(FINISHED_LABELS[category]).toBe(expected.finished);
});

it.each(cases.showProgress)('progress $name', async ({ lifecycle, episodes, expected }) => {
  const user = await createUser(await startTestServer({ now }));
  const rows = episodes.map(({ number, date, startsAt }) => ({
    number,
    airDate: date,
    airsAt: startsAt,
  }));
  const show = await createShow(user.server, rows, { lifecycle });
  for (const episode of show.episodes.filter((_, index) => episodes[index].isDone)) {
    await markEpisodes(user, [episode]);
  }

  const { progress } = (await user.api.get(`/items/${show.id}`)).body;

  expect(createProgressChip('tv', progress)?.label ?? null).toBe(expected.label);
  expect(progress.nextEpisode?.number ?? null).toBe(expected.nextEpisodeNumber);
});

it.each(cases.briefSections)(
  'puts $date ($datePrecision) in $expected',
  async ({ expected, ...fields }) => {
    const user = await createUser(await startTestServer({ now }));
    const { id: itemId } = await createFollowedItem(user);
    await insertRows(user.server, 'Release', [
      { ...fields, itemId, provider: 'test', type: 'publication', isEarliest: true },
    ]);

    const { totalCounts } = (await user.api.get('/brief')).body;

    expect(Object.keys(totalCounts).find((name) => totalCounts[name] > 0) ?? null).toBe(expected);
  },
);

it.each(cases.listHeadings)(
  'lists $category, $status under $expected',
  ({ category, status, nextDate, expected }) => {
    const group = getListGroup({ category, status, nextRelease: { date: nextDate } });

    const [section] = createListSections(category, [{ group }], (entry) => entry);

    expect(section.heading).toBe(expected);
  },
);

it.each(cases.titleFilters)('filters $title by $filter', async ({ title, filter, isMatch }) => {
  const user = await createUser(await startTestServer({ now }));
  await createFollowedItem(user, { title });

  const { entries } = (await user.api.get('/my-list').query({ category: 'book', filter })).body;

  expect(entries).toHaveLength(isMatch ? 1 : 0);
});

it.each(cases.titleSortKeys)('sorts $title as $expected', ({ title, expected }) => {
  expect(removeArticle(normalizeTitle(title))).toBe(expected);
});

async function listAlertBodies(itemOptions, alertMode = 'episodes') {
  const user = await createUser(await startTestServer({ now }));
  const { id } = await createFollowedItem(user, itemOptions);
  await user.api.patch(`/follows/item/${id}`).send(buildMutation(user, { alertMode })).expect(204);
  return (await listAlerts(user)).filter(({ kind }) => kind === 'release').map(({ body }) => body);
}

it.each(cases.releaseAlerts)(
  'alerts with $expected',
  async ({ category, subtitle, type, alertMode, expected }) => {
    const releases = [{ type, date: addDays(today, 1) }];

    expect(await listAlertBodies({ category, subtitle, releases }, alertMode)).toEqual([expected]);
  },
);

it.each(cases.episodeAlerts.modes)(
  'alerts for a show in mode $alertMode',
  async ({ alertMode, expected }) => {
    const episodes = cases.episodeAlerts.episodes.map(({ dayCount, ...episode }) => ({
      ...episode,
      airDate: addDays(today, dayCount),
    }));

    expect(await listAlertBodies({ category: 'tv', episodes }, alertMode)).toEqual(expected);
  },
);

it.each(cases.avatarColors)(
  'colors $personId among $memberIds',
  ({ personId, memberIds, expectedIndex }) => {
    expect(getAvatarColorIndex(personId, memberIds)).toBe(expectedIndex);
  },
);
