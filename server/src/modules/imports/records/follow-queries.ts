import type { Database } from '../../../database/database.js';
import type { StoredImport, StoredImportFollow } from '../../../database/models/imports.js';
import { getNextOffset } from '../../../http/schemas.js';
import { groupBy } from '../../../lib/collections.js';
import type { Viewer } from '../../../lib/viewer.js';
import { getFollowLimit } from '../../accounts/users/policy.js';
import { getUser } from '../../accounts/users/queries.js';
import { listSearchResults } from '../../lists/search/queries.js';
import { presentPlannedCustomItem } from '../matching/custom-items.js';
import type { FollowPage, FollowQuery, ImportSummary } from './schemas.js';

type FollowChoice = Pick<
  StoredImportFollow,
  'id' | 'kind' | 'targetId' | 'isRecommended' | 'isSelected'
>;

export interface FollowChoices {
  /** One for each offered target that the user does not follow, in order of preference. */
  choices: FollowChoice[];
  /** How many more follows the plan allows; null if it has no limit. */
  availableCount: number | null;
}

/** An import offers follows only while it is `ready`. */
export async function getFollowChoices(
  database: Database,
  { id: importId, userId, status }: StoredImport,
): Promise<FollowChoices> {
  if (status !== 'ready') return { choices: [], availableCount: null };
  const { Follow, ImportFollow } = database.models;
  const follows = await Follow.findAll({
    attributes: ['targetId', 'isFollowed', 'updatedAt'],
    where: { userId },
    raw: true,
  });
  const followedIds = new Set(follows.flatMap((row) => (row.isFollowed ? row.targetId : [])));
  // A row that only holds options has never had `isFollowed` written.
  const decidedIds = new Set(follows.flatMap((row) => (row.updatedAt > 0 ? row.targetId : [])));
  const offers = await ImportFollow.findAll({
    attributes: ['id', 'kind', 'targetId', 'isRecommended', 'isSelected'],
    where: { importId },
    order: ['sortKey', 'entryId'],
    raw: true,
  });
  const newOffers = offers.filter(({ targetId }) => !followedIds.has(targetId));
  const choices = [...groupBy(newOffers, (offer) => offer.targetId)].map(([targetId, rows]) => ({
    id: rows[0].id,
    kind: rows[0].kind,
    targetId,
    // What the user has unfollowed in Morrow is offered, but not recommended.
    isRecommended: !decidedIds.has(targetId) && rows.some((row) => row.isRecommended),
    isSelected: rows.some((row) => row.isSelected),
  }));
  const limit = getFollowLimit(await getUser(database, userId));
  return { choices, availableCount: limit === null ? null : Math.max(limit - followedIds.size, 0) };
}

export async function summarizeFollows(
  database: Database,
  stored: StoredImport,
): Promise<ImportSummary['follows']> {
  const { choices, availableCount } = await getFollowChoices(database, stored);
  return {
    titleCount: choices.filter(({ kind }) => kind === 'titles').length,
    authorCount: choices.filter(({ kind }) => kind === 'authors').length,
    selectedCount: choices.filter(({ isSelected }) => isSelected).length,
    availableCount,
  };
}

export async function listImportFollows(
  database: Database,
  viewer: Viewer,
  stored: StoredImport,
  query: FollowQuery,
): Promise<FollowPage> {
  const { choices: allChoices } = await getFollowChoices(database, stored);
  const choices = allChoices.filter(({ kind }) => kind === query.kind);
  const pageChoices = choices.slice(query.offset, query.offset + query.limit);
  const offers = await database.models.ImportFollow.findAll({
    where: { id: pageChoices.map(({ id }) => id) },
    include: { association: 'entry', attributes: ['targetId', 'fields', 'isFinished'] },
  });
  const targets = await listSearchResults(
    database,
    viewer,
    offers.map(({ targetType, targetId }) => ({ targetType, id: targetId })),
  );
  const follows = pageChoices.flatMap(({ id, kind, targetId, isSelected }) => {
    const offer = offers.find((row) => row.id === id);
    const target =
      targets.find((row) => row.id === targetId) ??
      (offer && presentPlannedCustomItem(offer.entry));
    if (!offer || !target) return [];
    const entry = kind === 'titles' ? offer.entry : null;
    const listStatus = entry?.fields.listStatus ?? null;
    return {
      target,
      isSelected,
      listStatus,
      isFinished: entry?.isFinished ?? false,
      progress: offer.progress,
    };
  });
  return { follows, nextOffset: getNextOffset(query, choices.length) };
}
