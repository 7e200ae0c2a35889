import { Op } from 'sequelize';

import type { AppContext } from '../../context.js';
import type { Database } from '../../database/database.js';
import { HttpError } from '../../http/errors.js';
import { getLocalDateTime } from '../../lib/time.js';
import type { Viewer } from '../../lib/viewer.js';
import { resolveMergedId } from '../../modules/catalog/storage/queries.js';
import { addToRefreshSchedule } from '../../modules/catalog/storage/refresh-service.js';
import { findNextReleaseKey } from '../../modules/lists/widgets/queries.js';
import { getCustomItem } from '../../modules/tracking/custom-items/queries.js';
import type { MatchAnswer } from '../../modules/tracking/custom-items/schemas.js';
import { destroyCustomItem } from '../../modules/tracking/custom-items/service.js';
import { ensureFollowRow } from '../../modules/tracking/follows/service.js';
import { writeEpisodeMarks, writeLove } from '../../modules/tracking/progress/service.js';
import { applyMutation } from '../run-user-write.js';

/** A move from the custom item `customId` to the catalog item `itemId`, whose own state is kept. */
interface Transfer {
  viewer: Viewer;
  customId: string;
  itemId: string;
  updatedAt: number;
}

/** The follow count does not rise, so the plan's limit does not apply. */
async function copyFollow(
  database: Database,
  { viewer: { userId }, customId, itemId, updatedAt }: Transfer,
): Promise<void> {
  const where = { userId, targetId: customId, isFollowed: true };
  const customFollow = await database.models.Follow.findOne({ where });
  if (!customFollow) return;

  const target = { targetType: 'item', id: itemId } as const;
  const follow = await ensureFollowRow(database, userId, target);
  if (follow.isFollowed) return;
  await follow.update({
    isFollowed: true,
    isMuted: customFollow.isMuted,
    followedAt: customFollow.followedAt,
    muteUpdatedAt: updatedAt,
    updatedAt,
  });
  await addToRefreshSchedule(database, target);
}

/** A custom show is marked as a whole, which stands for the episodes that had aired by then. */
async function markAiredEpisodes(
  database: Database,
  { viewer: { userId, timeZone }, itemId, updatedAt }: Transfer,
  completedAt: number | null,
): Promise<void> {
  const { Episode, EpisodeMark } = database.models;
  const marks = await EpisodeMark.findAll({ where: { userId, itemId, isDone: true }, raw: true });
  const episodes = await Episode.findAll({
    attributes: ['id'],
    where: {
      id: { [Op.notIn]: marks.map(({ episodeId }) => episodeId) },
      itemId,
      deletedAt: null,
      number: { [Op.not]: null },
      airDate: { [Op.lte]: getLocalDateTime(completedAt ?? updatedAt, timeZone).date },
    },
    raw: true,
  });
  const episodeIds = episodes.map(({ id }) => id);
  await writeEpisodeMarks(database, { userId, itemId, isDone: true, updatedAt }, episodeIds);
  await EpisodeMark.update({ completedAt }, { where: { userId, itemId, episodeId: episodeIds } });
}

async function copyMark(database: Database, transfer: Transfer, isShow: boolean): Promise<void> {
  const { ItemMark } = database.models;
  const { viewer, customId, itemId, updatedAt } = transfer;
  const where = { userId: viewer.userId, isDone: true };
  const mark = await ItemMark.findOne({ where: { ...where, itemId: customId } });
  if (!mark) return;

  if (isShow) {
    await markAiredEpisodes(database, transfer, mark.completedAt);
  } else if ((await ItemMark.count({ where: { ...where, itemId } })) === 0) {
    await ItemMark.upsert({ ...mark.get(), itemId, updatedAt });
  }
}

async function copyLove(
  database: Database,
  { viewer: { userId }, customId, itemId, updatedAt }: Transfer,
): Promise<void> {
  const where = { userId, itemId: customId, isLoved: true };
  if ((await database.models.ItemLove.count({ where })) === 0) return;
  await writeLove(database, { userId, itemId, isLoved: true, updatedAt });
}

/** Keeps the item hidden from Up Next, and a release that has alerted from alerting again. */
async function moveHiddenItemAndAlerts(
  { models }: Database,
  { viewer: { userId }, customId, itemId }: Transfer,
): Promise<void> {
  const where = { userId, itemId: customId };
  const hiddenItem = await models.HiddenItem.findOne({ where });
  if (hiddenItem) await models.HiddenItem.upsert({ ...hiddenItem.get(), itemId });
  await models.AlertJob.update({ itemId }, { where: { ...where, state: 'sent' } });
}

/** A countdown ends with the custom item if the catalog item has no exact future date. */
async function moveCountdown(
  database: Database,
  { viewer, customId, itemId }: Transfer,
): Promise<void> {
  const releaseKey = await findNextReleaseKey(database, viewer, itemId);
  if (!releaseKey) return;
  const where = { userId: viewer.userId, itemId: customId };
  await database.models.Countdown.update({ itemId, releaseKey }, { where });
}

/** Accepting replaces the custom item with the catalog item. It causes no feed event or family alert. */
export function answerCustomItemMatch(
  context: AppContext,
  viewer: Viewer,
  customId: string,
  answer: MatchAnswer,
): Promise<void> {
  const { database } = context;
  return applyMutation(context, viewer.userId, answer, async (updatedAt) => {
    const customItem = await getCustomItem(database, { id: customId, userId: viewer.userId });
    const itemId = await resolveMergedId(database, answer.itemId);
    const match = await database.models.CustomItemMatch.findOne({
      where: { customId, itemId },
      include: 'item',
    });
    if (!answer.isAccepted) {
      await match?.update({ isDeclined: true });
      return;
    }
    if (!match) {
      throw new HttpError('stale_value', `Item ${itemId} is not offered for item ${customId}`);
    }
    const transfer = { viewer, customId, itemId, updatedAt };
    await copyFollow(database, transfer);
    await copyMark(database, transfer, match.item.category === 'tv');
    await copyLove(database, transfer);
    await moveHiddenItemAndAlerts(database, transfer);
    await moveCountdown(database, transfer);
    await destroyCustomItem(database, customItem);
  });
}
