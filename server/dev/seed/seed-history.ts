import { DAY_MS, getZonedInstant } from '../../src/lib/time.js';
import type { SampleSeed } from './sample-seeder.js';

const VIEWING_HOUR = 21;
const ITEM_MARK_INTERVAL_MS = 11 * DAY_MS;

/** Spreads the sample marks over the past, and makes Sam the author of those for one of Maya's shows. */
export async function seedHistory({ context, getUser, getItemId }: SampleSeed): Promise<void> {
  const { Episode, EpisodeMark, ItemMark } = context.database.models;
  const maya = getUser('maya');
  const latestInstant = context.clock.getNow() - DAY_MS;

  const marks = await EpisodeMark.findAll({ attributes: ['episodeId'], raw: true });
  const episodes = await Episode.findAll({ where: { id: marks.map((mark) => mark.episodeId) } });
  for (const { id: episodeId, airDate } of episodes) {
    const viewedAt = airDate ? getZonedInstant(airDate, VIEWING_HOUR, maya.timeZone) : Infinity;
    await EpisodeMark.update(
      { completedAt: Math.min(viewedAt, latestInstant) },
      { where: { episodeId } },
    );
  }
  for (const [index, mark] of (await ItemMark.findAll()).entries()) {
    await mark.update({ completedAt: latestInstant - index * ITEM_MARK_INTERVAL_MS });
  }
  await EpisodeMark.update(
    { markedByUserId: getUser('sam').id },
    { where: { userId: maya.id, itemId: getItemId('the-salt-line') } },
  );
}
