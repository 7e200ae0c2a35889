// server/test/shared-rules.test.ts runs the same cases.
import { QueryClient } from '@tanstack/react-query';

import { createListSections } from '@/components/my-list/list-groups';
import { addQueuedAlerts } from '@/lib/alerts/queued-alerts';
import { getSectionName } from '@/lib/brief/sections';
import { CATEGORY_LABELS, CATEGORY_PLURAL_LABELS } from '@/lib/format/categories';
import { createDateContext } from '@/lib/format/dates';
import { FINISHED_LABELS, formatProgress } from '@/lib/format/progress';
import { formatReleaseDate, formatReleaseName } from '@/lib/format/releases';
import { getItemQueryKey } from '@/lib/offline/queries';
import { getShowProgress } from '@/lib/progress/episodes';
import { getListGroup } from '@/lib/progress/schedule';
import { getTitleSortKey } from '@/lib/list-sort';
import { getAvatarColor } from '@/lib/theme/avatar-colors';
import { AVATAR_COLORS } from '@/lib/theme/colors';
import { filterByTitle } from '@/lib/title-filter';

import cases from '../server/test/shared-rule-cases.json';
import { createUser } from './support/factories/accounts';
import { createRelease } from './support/factories/brief';
import { createEpisode, createItem, createShow } from './support/factories/catalog';
import { getLocalDate, START_INSTANT } from './support/start-time';

const { today } = cases;

it.each(cases.releaseNames)('names a release $expected', ({ expected, ...fields }) => {
  const release = { season: null, episodeNumber: null, episodeCount: 1, ...fields };

  expect(formatReleaseName(release)).toBe(expected);
});

it.each(cases.releaseDates)(
  'formats $date as $expected',
  ({ region = 'GB', expected, ...release }) => {
    const context = createDateContext(today, region, null);

    expect(formatReleaseDate(release, context, 'weekdayShort')).toBe(expected);
  },
);

it.each(cases.categoryLabels)('labels the category $category', ({ category, ...expected }) => {
  expect(CATEGORY_LABELS[category]).toBe(expected.singular);
  expect(CATEGORY_PLURAL_LABELS[category]).toBe(expected.plural);
  expect(FINISHED_LABELS[category]).toBe(expected.finished);
});

it.each(cases.showProgress)('progress $name', ({ lifecycle, episodes, expected }) => {
  const progress = getShowProgress(
    { lifecycle, episodes, omittedSeasons: [] },
    { today, now: Date.parse(cases.now) },
  );

  expect(formatProgress('tv', progress)).toBe(expected.label);
  expect(progress.nextEpisode?.number ?? null).toBe(expected.nextEpisodeNumber);
});

it.each(cases.briefSections)(
  'puts $date ($datePrecision) in $expected',
  ({ expected, ...release }) => {
    expect(getSectionName(release, today)).toBe(expected);
  },
);

it.each(cases.listHeadings)(
  'lists $category, $status under $expected',
  ({ category, status, nextDate, expected }) => {
    const group = getListGroup({ category, status, nextRelease: { date: nextDate } });

    const sections = createListSections([{ group }], category);

    expect(sections.find(({ items }) => items.length > 0).title).toBe(expected);
  },
);

it.each(cases.titleFilters)('filters $title by $filter', ({ title, filter, isMatch }) => {
  expect(filterByTitle([{ title }], filter, (row) => row)).toHaveLength(isMatch ? 1 : 0);
});

it.each(cases.titleSortKeys)('sorts $title as $expected', ({ title, expected }) => {
  expect(getTitleSortKey(title)).toBe(expected);
});

/** Returns what the phone schedules for a followed `item` whose `alertMode` has not synced. */
function listAlertBodies(item, alertMode = 'episodes') {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(getItemQueryKey(item.id), { ...item, isFollowed: true });
  const mutations = [{ kind: 'follow_options', targetId: item.id, options: { alertMode } }];
  const alerts = addQueuedAlerts([], { queryClient, mutations, user: createUser() }, START_INSTANT);
  return alerts.map(({ body }) => body);
}

it.each(cases.releaseAlerts)(
  'alerts with $expected',
  ({ category, subtitle, type, alertMode, expected }) => {
    const nextRelease = createRelease(getLocalDate(1), { type });
    const item = createItem('Untitled', { category, subtitle, nextRelease });

    expect(listAlertBodies(item, alertMode)).toEqual([expected]);
  },
);

it.each(cases.episodeAlerts.modes)(
  'alerts for a show in mode $alertMode',
  ({ alertMode, expected }) => {
    const episodes = cases.episodeAlerts.episodes.map(({ season, number, dayCount }) =>
      createEpisode(season, number, dayCount),
    );

    expect(listAlertBodies(createShow('Untitled', episodes), alertMode)).toEqual(expected);
  },
);

it.each(cases.avatarColors)(
  'colors $personId among $memberIds',
  ({ personId, memberIds, expectedIndex }) => {
    expect(getAvatarColor(personId, memberIds)).toBe(AVATAR_COLORS[expectedIndex]);
  },
);
