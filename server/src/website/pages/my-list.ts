import { CATEGORIES } from '../../lib/catalog-enums.js';
import type { Viewer } from '../../lib/viewer.js';
import { formatEpisodeCode } from '../../modules/catalog/releases/labels.js';
import { getMyListPage } from '../../modules/lists/my-list/queries.js';
import { myListQuerySchema, type MyListItemEntry } from '../../modules/lists/my-list/schemas.js';
import type { FollowOptions } from '../../modules/tracking/follows/schemas.js';
import type { PageInput, PageResult } from '../page.js';
import { createPath, type QueryValues } from '../paths.js';
import { createEpisodeMarkForm } from '../views/actions.js';
import { ALERT_MODE_LABELS } from '../views/alert-choice.js';
import type { Chip } from '../views/artwork.js';
import {
  createCategoryTabs,
  createFollowedCreatorRow,
  createListSections,
} from '../views/lists.js';
import { createPaging, PAGE_SIZE } from '../views/paging.js';
import { formatNames } from '../views/people.js';
import { createItemRow, createProgressChip, type Row } from '../views/rows.js';

const PATHNAME = '/my-list';

const listQuerySchema = myListQuerySchema.omit({ limit: true }).partial({ category: true });

function createRowPath(query: QueryValues, itemId: string): string {
  return `${createPath(PATHNAME, query)}#${itemId}`;
}

function createOptionChips({ isMuted, isPrivate, alertMode }: FollowOptions): Chip[] {
  const hasReducedAlerts = !isMuted && alertMode !== 'episodes';
  return [
    ...(hasReducedAlerts
      ? [{ label: ALERT_MODE_LABELS[alertMode], icon: 'bell-ringing-fill' }]
      : []),
    ...(isMuted ? [{ label: 'Muted', icon: 'bell-slash-fill' }] : []),
    ...(isPrivate ? [{ label: 'Private', icon: 'eye-slash-fill' }] : []),
  ];
}

function createFollowedItemRow(entry: MyListItemEntry, query: QueryValues, viewer: Viewer): Row {
  const { item, progress, laggingCoViewerIds } = entry;
  const coViewers = entry.coViewers.map(({ id, displayName }) => ({
    id,
    displayName: laggingCoViewerIds.includes(id) ? `${displayName} (behind)` : displayName,
  }));
  const chips = [
    createProgressChip(item.category, progress),
    coViewers.length > 0 ? { label: formatNames(coViewers), icon: 'users-fill' } : null,
    ...createOptionChips(entry),
  ];
  const row = {
    ...createItemRow(item, viewer),
    detail: item.category === 'tv' ? null : item.subtitle,
    chips: chips.filter((chip) => chip !== null),
  };
  if (!progress.nextEpisode) return row;

  const { id, season, number } = progress.nextEpisode;
  const code = formatEpisodeCode(season, number);
  const returnTo = createRowPath(query, item.id);
  // An episode that airs later today can be marked while the user is still caught up.
  const isCaughtUp = progress.watchedCount >= progress.airedCount;
  return {
    ...row,
    ...(!isCaughtUp && { note: `Up next: ${code}`, daysUntil: null }),
    action: {
      ...createEpisodeMarkForm({ itemId: item.id, episodeIds: [id] }, true, returnTo),
      label: `Mark ${item.title} ${code} as watched`,
      icon: 'check-bold',
    },
  };
}

export async function showMyList({ context, request, viewer }: PageInput): Promise<PageResult> {
  const query = listQuerySchema.parse(request.query);
  const category = query.category ?? 'tv';
  const page = await getMyListPage(context.database, viewer, {
    ...query,
    category,
    limit: PAGE_SIZE,
  });
  const defaultCategory = CATEGORIES.find((name) => page.categoryCounts[name] > 0) ?? category;
  if (!query.category && defaultCategory !== category) {
    return { redirectTo: createPath(PATHNAME, { category: defaultCategory }) };
  }

  return {
    template: 'my-list',
    title: 'My List',
    data: {
      category,
      filter: query.filter,
      tabs: createCategoryTabs(PATHNAME, CATEGORIES, page.categoryCounts, category),
      sections: createListSections(category, page.entries, (entry) =>
        entry.targetType === 'item'
          ? createFollowedItemRow(entry, query, viewer)
          : { ...createFollowedCreatorRow(entry, viewer), chips: createOptionChips(entry) },
      ),
      paging: createPaging(PATHNAME, query, page.nextOffset),
    },
  };
}
