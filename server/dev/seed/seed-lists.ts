import { Op } from 'sequelize';

import type { TargetType } from '../../src/lib/catalog-enums.js';
import { DAY_MS, HOUR_MS } from '../../src/lib/time.js';
import { addToRefreshSchedule } from '../../src/modules/catalog/storage/refresh-service.js';
import { SAMPLE_ACCOUNT_NAMES } from './sample-accounts.js';
import { SAMPLE_LISTS, type SampleList } from './sample-lists.js';
import type { SampleSeed } from './sample-seeder.js';

const FOLLOW_AGE_MS = 30 * DAY_MS;

async function seedFollows(seed: SampleSeed, userId: string, list: SampleList): Promise<void> {
  const { database, clock } = seed.context;
  const { items = [], creators = [], alertModes = {} } = list;
  const targets = [
    ...items.map((slug): [TargetType, string] => ['item', seed.getItemId(slug)]),
    ...creators.map((slug): [TargetType, string] => ['creator', seed.getCreatorId(slug)]),
  ];
  await database.models.Follow.bulkCreate(
    targets.map(([targetType, targetId], index) => {
      const followedAt = clock.getNow() - FOLLOW_AGE_MS - index * HOUR_MS;
      return { userId, targetType, targetId, isFollowed: true, followedAt, updatedAt: followedAt };
    }),
  );
  for (const [slug, alertMode] of Object.entries(alertModes)) {
    await database.models.Follow.update(
      { alertMode },
      { where: { userId, targetId: seed.getItemId(slug) } },
    );
  }
  for (const [targetType, id] of targets) await addToRefreshSchedule(database, { targetType, id });
}

async function seedProgress(
  { context, getItemId }: SampleSeed,
  userId: string,
  list: SampleList,
): Promise<void> {
  const { database, clock } = context;
  const { watchedCounts = {}, finishedItems = [], lovedItems = [] } = list;
  const updatedAt = clock.getNow() - DAY_MS;
  const mark = { userId, isDone: true, markedByUserId: userId, updatedAt, completedAt: updatedAt };
  const { Episode, EpisodeMark, ItemMark, ItemLove } = database.models;
  for (const [slug, watchedCount] of Object.entries(watchedCounts)) {
    const itemId = getItemId(slug);
    const episodes = await Episode.findAll({
      where: { itemId, number: { [Op.not]: null } },
      order: ['season', 'number'],
      limit: watchedCount,
    });
    await EpisodeMark.bulkCreate(episodes.map(({ id }) => ({ ...mark, itemId, episodeId: id })));
  }
  await ItemMark.bulkCreate(finishedItems.map((slug) => ({ ...mark, itemId: getItemId(slug) })));
  await ItemLove.bulkCreate(
    lovedItems.map((slug) => ({ userId, itemId: getItemId(slug), isLoved: true, updatedAt })),
  );
}

export async function seedLists(seed: SampleSeed): Promise<void> {
  for (const name of SAMPLE_ACCOUNT_NAMES) {
    const userId = seed.getUser(name).id;
    const list = SAMPLE_LISTS[name];
    await seedFollows(seed, userId, list);
    await seedProgress(seed, userId, list);
    await seed.context.database.models.EventLocation.bulkCreate(
      (list.locations ?? []).map((location, position) => ({ ...location, userId, position })),
    );
  }
}
