import type { Database } from '../../../database/database.js';
import { HttpError } from '../../../http/errors.js';
import { getNextOffset, type PageQuery } from '../../../http/schemas.js';
import { compareText } from '../../../lib/text.js';
import { omitReleasePreferences, type Viewer } from '../../../lib/viewer.js';
import { listScheduledItems } from '../../catalog/releases/queries.js';
import { isWithdrawn } from '../../catalog/releases/release.js';
import { isAnnounced, type ScheduledItem } from '../../catalog/releases/schedule.js';
import { getFollowOptions } from '../../tracking/follows/queries.js';
import { listCreatorWorks } from '../../tracking/follows/tracked-items.js';
import { listStoredLinks, presentLinks } from '../../tracking/items/link-queries.js';
import { listCreatorSummaries, listItemSummaries } from '../../tracking/items/queries.js';
import { addSearchLinks } from '../../tracking/items/search-links.js';
import { getCreatorEvents } from './event-queries.js';
import type { CreatorDetails, CreatorWork } from './schemas.js';

const MAX_UPCOMING_WORK_COUNT = 50;

function isUpcoming(work: ScheduledItem): boolean {
  return work.latestRelease === null && isAnnounced(work);
}

/** A work with a pending date sorts after every dated one, and any other undated work by its year. */
function getSortKey({
  latestRelease,
  nextRelease,
  isDatePending,
  year,
  id,
}: ScheduledItem): string {
  const undatedKey = isDatePending ? '9999' : String(year ?? '');
  return `${(latestRelease ?? nextRelease)?.date ?? undatedKey} ${id}`;
}

async function listWorks(
  database: Database,
  viewer: Viewer,
  creatorId: string,
  itemIds: string[],
): Promise<CreatorWork[]> {
  if (itemIds.length === 0) return [];
  const [items, credits] = await Promise.all([
    listItemSummaries(database, viewer, itemIds),
    database.models.CreatorItem.findAll({
      attributes: ['itemId', 'role'],
      where: { creatorId, itemId: itemIds },
      raw: true,
    }),
  ]);
  const rolesByItemId = new Map(credits.map(({ itemId, role }) => [itemId, role]));
  return items.map((item) => ({ ...item, role: rolesByItemId.get(item.id) ?? undefined }));
}

async function getCreatorWorks(
  database: Database,
  viewer: Viewer,
  creatorId: string,
  page: PageQuery,
): Promise<
  Pick<CreatorDetails, 'upcomingWorks' | 'releasedWorks' | 'releasedWorkCount' | 'nextOffset'>
> {
  const credits = await listCreatorWorks(database, viewer.userId, [creatorId]);
  const workIds = credits.map(({ itemId }) => itemId);
  const works = (await listScheduledItems(database, omitReleasePreferences(viewer), workIds))
    .filter((work) => work.category !== 'event' && !isWithdrawn(work))
    .sort((left, right) => compareText(getSortKey(left), getSortKey(right)));
  const upcomingIds = works.filter(isUpcoming).map(({ id }) => id);
  const releasedIds = works.flatMap((work) => (isUpcoming(work) ? [] : work.id)).reverse();

  const [upcomingWorks, releasedWorks] = await Promise.all([
    listWorks(database, viewer, creatorId, upcomingIds.slice(0, MAX_UPCOMING_WORK_COUNT)),
    listWorks(
      database,
      viewer,
      creatorId,
      releasedIds.slice(page.offset, page.offset + page.limit),
    ),
  ]);
  return {
    upcomingWorks,
    releasedWorks,
    releasedWorkCount: releasedIds.length,
    nextOffset: getNextOffset(page, releasedIds.length),
  };
}

/** `page` selects the released works. */
export async function getCreatorDetails(
  database: Database,
  viewer: Viewer,
  creatorId: string,
  page: PageQuery,
): Promise<CreatorDetails> {
  const [creator, [summary], followOptions, storedLinks, works, events] = await Promise.all([
    database.models.Creator.findByPk(creatorId, { raw: true }),
    listCreatorSummaries(database, viewer, [creatorId]),
    getFollowOptions(database, viewer.userId, { targetType: 'creator', id: creatorId }),
    listStoredLinks(database, viewer, creatorId),
    getCreatorWorks(database, viewer, creatorId, page),
    getCreatorEvents(database, viewer, creatorId),
  ]);
  if (!creator || !summary) throw new HttpError('not_found', `No creator has id ${creatorId}`);

  const links = presentLinks(storedLinks, viewer, creator.name);
  return {
    ...summary,
    ...followOptions,
    ...works,
    ...events,
    links: addSearchLinks(links, creator.kind, [creator.name], viewer.region),
    hasDetails: creator.detailsFetchedAt !== null,
    provider: creator.provider,
    sourceUrl: creator.sourceUrl,
  };
}
