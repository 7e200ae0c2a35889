import type { Database } from '../../../database/database.js';
import type { EntryFields } from '../../../lib/import-types.js';
import type { CatalogTarget } from '../../catalog/storage/queries.js';

export { writeImportedEpisodeMarks } from './marks-sql.js';

export interface ImportWrite {
  userId: string;
  target: CatalogTarget;
  /** When the user confirmed the import. What they have changed since stays. */
  updatedAt: number;
}

/** Resolves conflicts as `writeImportedEpisodeMarks` does. Returns whether the mark changed. */
export async function writeImportedItemMark(
  { models }: Database,
  { userId, target, updatedAt }: ImportWrite,
  completedAt: number | null,
): Promise<boolean> {
  const key = { userId, itemId: target.id };
  const stored = await models.ItemMark.findOne({ where: key });
  const isDateAdded =
    stored?.completedAt === null && stored.dateUpdatedAt === 0 && completedAt !== null;
  if (stored && (stored.updatedAt > updatedAt || (stored.isDone && !isDateAdded))) return false;
  await models.ItemMark.upsert({
    ...key,
    isDone: true,
    markedByUserId: userId,
    completedAt,
    updatedAt,
  });
  return true;
}

/**
 * Returns whether the love changed. It dates from `completedAt`, so that friends are not shown an
 * old love as a recent one.
 */
export async function writeImportedLove(
  { models }: Database,
  { userId, target, updatedAt }: ImportWrite,
  completedAt: number | null,
): Promise<boolean> {
  const key = { userId, itemId: target.id };
  const stored = await models.ItemLove.findOne({ where: key });
  if (stored && (stored.updatedAt > updatedAt || stored.isLoved)) return false;
  await models.ItemLove.upsert({
    ...key,
    isLoved: true,
    updatedAt: Math.max(completedAt ?? 0, stored?.updatedAt ?? 0),
  });
  return true;
}

/** Sets the options of a Morrow export, unless the user follows the title already. Private stays private. */
export async function writeImportedOptions(
  { models }: Database,
  { userId, target, updatedAt }: ImportWrite,
  options: NonNullable<EntryFields['followOptions']>,
): Promise<void> {
  const key = { userId, targetType: target.targetType, targetId: target.id };
  const follow =
    (await models.Follow.findOne({ where: key })) ??
    models.Follow.build({ ...key, followedAt: 0, updatedAt: 0 });
  if (follow.isFollowed && follow.followedAt !== updatedAt) return;
  follow.set({ ...options, isPrivate: follow.isPrivate || options.isPrivate });
  if (follow.changed()) {
    await follow.set({ muteUpdatedAt: updatedAt, privacyUpdatedAt: updatedAt }).save();
  }
}
