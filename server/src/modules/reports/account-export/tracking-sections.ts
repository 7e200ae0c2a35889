import type { Creator, Item } from '../../../database/models/catalog.js';
import type { TargetType } from '../../../lib/catalog-enums.js';
import { splitIntoChunks } from '../../../lib/collections.js';
import { formatInstant } from '../../../lib/time.js';
import { defineSection, type ExportSection } from './define-section.js';

const SHOWS_PER_BATCH = 10;

interface TargetRow {
  targetType: TargetType;
  targetId: string;
  item: Item | null;
  creator: Creator | null;
}

export function getTargetFields({ targetType, targetId, item, creator }: TargetRow): object {
  return { targetType, targetId, name: item?.title ?? creator?.name ?? null };
}

export function getItemFields({ itemId, item }: { itemId: string; item: Item }): object {
  return { itemId, title: item.title };
}

/** A user can have hundreds of thousands of marks, so they are read a few shows at a time. */
const episodeMarks: ExportSection = {
  modelName: 'EpisodeMark',
  async *generateBatches({ EpisodeMark }, userId) {
    const shows = await EpisodeMark.findAll({
      attributes: ['itemId'],
      where: { userId },
      group: 'itemId',
    });
    for (const batch of splitIntoChunks(shows, SHOWS_PER_BATCH)) {
      const marks = await EpisodeMark.findAll({
        attributes: ['itemId', 'isDone', 'updatedAt'],
        where: { userId, itemId: batch.map(({ itemId }) => itemId) },
        include: [
          { association: 'item', attributes: ['title'] },
          { association: 'episode', attributes: ['season', 'number', 'title'] },
          { association: 'markedBy', attributes: ['displayName'] },
        ],
        raw: true,
        nest: true,
      });
      yield marks.map((mark) => ({
        ...getItemFields(mark),
        isDone: Number(mark.isDone) === 1,
        markedBy: mark.markedBy.displayName,
        updatedAt: formatInstant(mark.updatedAt),
        episode: mark.episode,
      }));
    }
  },
};

export const TRACKING_SECTIONS = {
  follows: defineSection('Follow', {
    include: ['item', 'creator'],
    createRecord: (follow) => ({
      ...getTargetFields(follow),
      isFollowed: follow.isFollowed,
      isMuted: follow.isMuted,
      isPrivate: follow.isPrivate,
      followedAt: formatInstant(follow.followedAt),
      updatedAt: formatInstant(follow.updatedAt),
    }),
  }),
  episodeMarks,
  itemMarks: defineSection('ItemMark', {
    include: ['item', 'markedBy'],
    createRecord: (mark) => ({
      ...getItemFields(mark),
      isDone: mark.isDone,
      markedBy: mark.markedBy.displayName,
      updatedAt: formatInstant(mark.updatedAt),
    }),
  }),
  loves: defineSection('ItemLove', {
    include: ['item'],
    createRecord: (love) => ({
      ...getItemFields(love),
      isLoved: love.isLoved,
      updatedAt: formatInstant(love.updatedAt),
    }),
  }),
  countdowns: defineSection('Countdown', {
    include: ['item'],
    createRecord: (countdown) => ({ ...getItemFields(countdown), release: countdown.releaseKey }),
  }),
  eventLocations: defineSection('EventLocation', {
    createRecord: ({ name, latitude, longitude, radiusKm }) => ({
      name,
      latitude,
      longitude,
      radiusKm,
    }),
  }),
};
