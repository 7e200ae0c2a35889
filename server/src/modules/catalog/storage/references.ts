import type { Model, ModelStatic } from 'sequelize';

import type { Database } from '../../../database/database.js';
import type { Models } from '../../../database/models/index.js';

/** A column that holds the id of an item, creator or episode. */
export interface CatalogReference {
  model: keyof Models;
  attribute: 'itemId' | 'creatorId' | 'targetId' | 'episodeId';
  /** The other attributes of the unique key that contains `attribute`, if there is such a key. */
  uniqueWith?: string[];
  /** Of two rows with one unique key, a merge keeps the survivor's, unless its `flag` is false. */
  flag?: string;
  /** Whether the rows are pruned with their target. Any other row keeps its target stored. */
  isPrunable?: true;
}

/**
 * Every reference into the catalog, in the order in which a merge moves them. A table with an
 * `episodeId` lists only that; its `itemId` moves with the episode.
 */
export const CATALOG_REFERENCES: CatalogReference[] = [
  { model: 'ExternalId', attribute: 'targetId', isPrunable: true },
  { model: 'MergedTarget', attribute: 'targetId', isPrunable: true },
  { model: 'CatalogLink', attribute: 'targetId', isPrunable: true },
  { model: 'SearchDocument', attribute: 'targetId', uniqueWith: [], isPrunable: true },
  { model: 'RefreshTarget', attribute: 'targetId', uniqueWith: [], isPrunable: true },
  { model: 'RefreshSchedule', attribute: 'targetId', uniqueWith: ['provider'], isPrunable: true },
  { model: 'ProviderFetch', attribute: 'targetId', uniqueWith: ['provider'], isPrunable: true },
  { model: 'Release', attribute: 'itemId', isPrunable: true },
  { model: 'CatalogChange', attribute: 'itemId', isPrunable: true },
  { model: 'AgeRating', attribute: 'itemId', uniqueWith: ['region'], isPrunable: true },
  { model: 'ItemCredit', attribute: 'itemId', isPrunable: true },
  { model: 'ItemSeries', attribute: 'itemId', uniqueWith: [], isPrunable: true },
  { model: 'ItemCredit', attribute: 'creatorId', isPrunable: true },
  { model: 'ItemSeries', attribute: 'creatorId', isPrunable: true },
  { model: 'CatalogChange', attribute: 'creatorId', isPrunable: true },
  { model: 'Offer', attribute: 'itemId', uniqueWith: ['region', 'serviceId'], isPrunable: true },
  { model: 'Presale', attribute: 'itemId', uniqueWith: ['startsAt'], isPrunable: true },
  { model: 'Trailer', attribute: 'itemId', uniqueWith: ['url'], isPrunable: true },
  {
    model: 'CreatorItem',
    attribute: 'itemId',
    uniqueWith: ['creatorId'],
    flag: 'isListed',
    isPrunable: true,
  },
  {
    model: 'CreatorItem',
    attribute: 'creatorId',
    uniqueWith: ['itemId'],
    flag: 'isListed',
    isPrunable: true,
  },
  { model: 'Episode', attribute: 'itemId' },
  { model: 'PopularItem', attribute: 'itemId', uniqueWith: [] },
  {
    model: 'Follow',
    attribute: 'targetId',
    uniqueWith: ['userId', 'targetType'],
    flag: 'isFollowed',
  },
  { model: 'EpisodeMark', attribute: 'episodeId', uniqueWith: ['userId'], flag: 'isDone' },
  { model: 'ItemMark', attribute: 'itemId', uniqueWith: ['userId'], flag: 'isDone' },
  { model: 'ItemLove', attribute: 'itemId', uniqueWith: ['userId'], flag: 'isLoved' },
  { model: 'HiddenItem', attribute: 'itemId', uniqueWith: ['userId'] },
  { model: 'CustomItemMatch', attribute: 'itemId', uniqueWith: ['customId'], flag: 'isDeclined' },
  { model: 'Countdown', attribute: 'itemId' },
  { model: 'FeedEvent', attribute: 'targetId', uniqueWith: ['actorId', 'kind'] },
  { model: 'Recommendation', attribute: 'itemId', uniqueWith: ['recipientId', 'senderId'] },
  { model: 'ViewingGroupMember', attribute: 'itemId', uniqueWith: ['userId'] },
  { model: 'ReadingInvitation', attribute: 'itemId', uniqueWith: ['inviterId', 'inviteeId'] },
  { model: 'FamilyAddition', attribute: 'itemId', uniqueWith: ['recipientId', 'actorId'] },
  { model: 'AlertJob', attribute: 'itemId' },
  { model: 'ImportEntry', attribute: 'targetId' },
  { model: 'ImportFollow', attribute: 'targetId' },
];

export const EPISODE_REFERENCES = CATALOG_REFERENCES.filter((row) => row.attribute === 'episodeId');
export const TARGET_REFERENCES = CATALOG_REFERENCES.filter((row) => row.attribute !== 'episodeId');

export function getModel({ models }: Database, reference: CatalogReference): ModelStatic<Model> {
  return models[reference.model];
}
