import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import type { CustomItem } from '../../../database/models/custom-items.js';
import { HttpError } from '../../../http/errors.js';
import { getPeriodEnd } from '../../../lib/partial-date.js';
import { CUSTOM_RELEASE_TYPES } from '../../../lib/shared-limits.js';
import { normalizeTitle } from '../../../lib/text.js';
import { HOUR_MS } from '../../../lib/time.js';
import { getModel, TARGET_REFERENCES } from '../../catalog/storage/references.js';
import { getCustomItem, type CustomItemKey } from './queries.js';
import type { CustomItemFields } from './schemas.js';

const PROVIDER_NAME = 'custom';
/** Leaves the user time to correct the title or switch the search off. */
const FIRST_SEARCH_DELAY_MS = HOUR_MS;
const SEARCHED_FIELD_NAMES = ['title', 'category', 'creatorName'] as const;

type WriteContext = Pick<AppContext, 'database' | 'clock'>;

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Returns the column values for the fields that are present in `fields`. */
function normalizeFields(fields: Partial<CustomItemFields>): Partial<CustomItem> {
  const { category, title, creatorName, date, isSearchEnabled } = fields;
  const datePrecision = fields.datePrecision ?? 'day';
  return {
    ...(category && { category }),
    ...(title && { title: collapseWhitespace(title) }),
    ...(creatorName !== undefined && {
      creatorName: creatorName ? collapseWhitespace(creatorName) : null,
    }),
    ...(date === null && { date: null, datePrecision: null }),
    ...(date && { date: getPeriodEnd(date, datePrecision), datePrecision }),
    ...(isSearchEnabled !== undefined && { isSearchEnabled }),
  };
}

/**
 * Writes the `Item` and `Release` through which lists and alerts read `customItem`, the private
 * `Follow` row that hides it from friends, the household and share links, and its search.
 */
export async function updateDerivedRows(
  { database: { models }, clock }: WriteContext,
  customItem: CustomItem,
): Promise<void> {
  const { id, userId, category, title, date, datePrecision, createdAt } = customItem;
  await models.Item.upsert({
    id,
    ownerId: userId,
    provider: PROVIDER_NAME,
    category,
    title,
    normalizedTitle: normalizeTitle(title),
    subtitle: customItem.creatorName,
    year: date === null ? null : Number(date.slice(0, 4)),
    detailsFetchedAt: createdAt,
    createdAt,
  });
  await models.Release.destroy({ where: { itemId: id } });
  await models.Release.create({
    itemId: id,
    provider: PROVIDER_NAME,
    type: CUSTOM_RELEASE_TYPES[category],
    date,
    datePrecision,
    isEarliest: true,
  });
  // A countdown names its release by type, which changes with `category`.
  await models.Countdown.update(
    { releaseKey: CUSTOM_RELEASE_TYPES[category] },
    { where: { userId, itemId: id } },
  );
  await models.Follow.bulkCreate(
    [{ userId, targetType: 'item', targetId: id, isPrivate: true, followedAt: 0, updatedAt: 0 }],
    { updateOnDuplicate: ['isPrivate'] },
  );
  const search = { customId: id, searchAt: clock.getNow() + FIRST_SEARCH_DELAY_MS };
  await models.CustomItemSearch.bulkCreate([search], { ignoreDuplicates: true });
}

/** Stores a new custom item without following it. Call it in a transaction. */
export async function insertCustomItem(
  context: WriteContext,
  { id, userId }: CustomItemKey,
  fields: CustomItemFields,
  createdAt: number,
): Promise<void> {
  const { Creator, CustomItem, Episode, Item } = context.database.models;
  if ((await Item.findByPk(id)) ?? (await Creator.findByPk(id)) ?? (await Episode.findByPk(id))) {
    throw new HttpError('not_found', `The user has no custom item with id ${id}`);
  }
  const values = {
    category: fields.category,
    title: fields.title,
    creatorName: null,
    date: null,
    datePrecision: null,
    isSearchEnabled: true,
    ...normalizeFields(fields),
  };
  const updatedAtByField = Object.fromEntries(Object.keys(values).map((name) => [name, createdAt]));
  const customItem = { ...values, id, userId, updatedAtByField, createdAt };
  await CustomItem.create(customItem);
  await updateDerivedRows(context, customItem);
}

/** Stores each of `fields` unless a later write of it is stored. Call it in a transaction. */
export async function writeCustomItemFields(
  context: WriteContext,
  key: CustomItemKey,
  fields: Partial<CustomItemFields>,
  updatedAt: number,
): Promise<void> {
  const { models } = context.database;
  const storedItem = await getCustomItem(context.database, key);
  const customItem = structuredClone(storedItem);
  for (const [name, value] of Object.entries(normalizeFields(fields))) {
    if ((storedItem.updatedAtByField[name] ?? 0) > updatedAt) continue;
    Object.assign(customItem, { [name]: value });
    customItem.updatedAtByField[name] = updatedAt;
  }
  await models.CustomItem.update(customItem, { where: { id: key.id } });

  if (SEARCHED_FIELD_NAMES.some((name) => customItem[name] !== storedItem[name])) {
    await models.CustomItemMatch.destroy({ where: { customId: key.id, isDeclined: false } });
    await models.CustomItemSearch.destroy({ where: { customId: key.id } });
  }
  await updateDerivedRows(context, customItem);
}

/** Deletes a custom item with every row that refers to it. Any other `id` changes nothing. */
export async function destroyCustomItem(
  database: Database,
  { id, userId }: CustomItemKey,
): Promise<void> {
  if ((await database.models.CustomItem.destroy({ where: { id, userId } })) === 0) return;
  for (const reference of TARGET_REFERENCES) {
    await getModel(database, reference).destroy({ where: { [reference.attribute]: id } });
  }
  await database.models.Item.destroy({ where: { id } });
}
