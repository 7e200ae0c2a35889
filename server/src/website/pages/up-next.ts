import { groupBy } from '../../lib/collections.js';
import { CATEGORY_LABELS, formatEpisodeCode } from '../../modules/catalog/releases/labels.js';
import { getUpNextPage } from '../../modules/lists/up-next/queries.js';
import {
  ACTIVITIES,
  activitySchema,
  type Activity,
  type UpNextEntry,
} from '../../modules/lists/up-next/schemas.js';
import { countRemaining } from '../../modules/lists/up-next/selection.js';
import type { PageInput, PageView } from '../page.js';
import { createPath } from '../paths.js';
import { createEpisodeMarkForm, type Action } from '../views/actions.js';
import type { Chip } from '../views/artwork.js';
import { joinFacts } from '../views/dates.js';
import { formatRuntime } from '../views/item.js';
import type { Tab } from '../views/lists.js';
import { createPaging, offsetQuerySchema, PAGE_SIZE } from '../views/paging.js';
import { formatNames } from '../views/people.js';
import { createItemLink, FINISHED_LABELS, type Row } from '../views/rows.js';

const PATHNAME = '/up-next';

const ACTIVITY_LABELS: Record<Activity, string> = {
  watch: 'Watch',
  read: 'Read',
  listen: 'Listen',
  play: 'Play',
};

const querySchema = offsetQuerySchema.extend({ category: activitySchema.default('watch') });

function createMarkAction({ item, episodes: [episode] }: UpNextEntry, returnTo: string): Action {
  if (!episode) {
    return {
      path: `/titles/${item.id}/mark`,
      fields: { isDone: true, returnTo },
      label: `Mark ${item.title} as ${FINISHED_LABELS[item.category].toLowerCase()}`,
      icon: 'check-bold',
    };
  }
  return {
    ...createEpisodeMarkForm({ itemId: item.id, episodeIds: [episode.id] }, true, returnTo),
    label: `Mark ${item.title} ${formatEpisodeCode(episode.season, episode.number)} as watched`,
    icon: 'check-bold',
  };
}

function createChips({ viewers, coViewers }: UpNextEntry): Chip[] {
  const chips: Chip[] = [];
  if (viewers.every(({ wasCaughtUp }) => wasCaughtUp)) chips.push({ label: 'New', tone: 'accent' });
  if (coViewers.length > 0) chips.push({ label: formatNames(coViewers), icon: 'users-fill' });
  return chips;
}

function createRow(entry: UpNextEntry, pagePath: string): Row {
  const { item, serviceName } = entry;
  const [episode] = entry.episodes;
  const runtimeMinutes = episode?.runtimeMinutes ?? entry.runtimeMinutes;
  const returnTo = `${pagePath}#${item.id}`;
  return {
    ...createItemLink(item),
    anchor: item.id,
    detail: episode
      ? joinFacts([formatEpisodeCode(episode.season, episode.number), episode.title])
      : joinFacts([CATEGORY_LABELS[item.category], item.subtitle]),
    note: joinFacts([
      runtimeMinutes && formatRuntime(runtimeMinutes),
      episode && `${countRemaining(entry)} left`,
      serviceName,
    ]),
    chips: createChips(entry),
    action: createMarkAction(entry, returnTo),
    secondaryAction: {
      path: `/titles/${item.id}/hidden`,
      fields: { returnTo },
      label: `Hide ${item.title} from Up Next`,
      icon: 'eye-slash-fill',
    },
  };
}

export async function showUpNext({ context, request, viewer }: PageInput): Promise<PageView> {
  const query = querySchema.parse(request.query);
  const page = await getUpNextPage(context.database, viewer, {
    ...query,
    limit: PAGE_SIZE,
    hiddenItems: 'omit',
  });
  const tabs = ACTIVITIES.map((category): Tab => ({
    label: ACTIVITY_LABELS[category],
    href: createPath(PATHNAME, { category }),
    isCurrent: category === query.category,
    count: page.counts[category],
  }));
  const sections = [...groupBy(page.entries, ({ section }) => section)].map(
    ([section, entries]) => ({
      heading: section === 'shared' ? 'With others' : `Ready to ${query.category}`,
      rows: entries.map((entry) => createRow(entry, createPath(PATHNAME, query))),
    }),
  );
  return {
    template: 'up-next',
    title: 'Up Next',
    data: { tabs, sections, paging: createPaging(PATHNAME, query, page.nextOffset) },
  };
}
