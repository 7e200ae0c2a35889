import type { Category, DatePrecision } from '../../lib/catalog-enums.js';
import {
  addDefault,
  allowNull,
  belongsTo,
  BOOLEAN,
  defineEnum,
  defineJson,
  hasMany,
  INTEGER,
  TEXT,
  TEXT_KEY,
  type RowOf,
} from '../table.js';

export const CUSTOM_ITEM_TABLES = {
  /** What the user entered. `updateDerivedRows` copies it to the `Item` with the same id. */
  CustomItem: {
    name: 'custom_items',
    columns: {
      id: TEXT_KEY,
      userId: TEXT,
      category: defineEnum<Category>(),
      title: TEXT,
      creatorName: allowNull(TEXT),
      /** The last day of the period that `datePrecision` describes. */
      date: allowNull(TEXT),
      datePrecision: allowNull(defineEnum<DatePrecision>()),
      isSearchEnabled: BOOLEAN,
      updatedAtByField: defineJson<Record<string, number>>(),
      createdAt: INTEGER,
    },
    associations: {
      user: belongsTo('User', 'userId'),
      matches: hasMany('CustomItemMatch', 'customId'),
    },
  },
  /** When the catalogs are next searched, provided that `isSearchEnabled` is set. */
  CustomItemSearch: {
    name: 'custom_item_searches',
    columns: { customId: TEXT_KEY, searchAt: INTEGER },
    associations: { customItem: belongsTo('CustomItem', 'customId') },
  },
  /** A catalog item that was offered for a custom item. It stays open until it is declined. */
  CustomItemMatch: {
    name: 'custom_item_matches',
    columns: {
      customId: TEXT_KEY,
      itemId: TEXT_KEY,
      isDeclined: addDefault(BOOLEAN, false),
      createdAt: INTEGER,
    },
    associations: {
      customItem: belongsTo('CustomItem', 'customId'),
      item: belongsTo('Item', 'itemId'),
    },
  },
};

export type CustomItem = RowOf<typeof CUSTOM_ITEM_TABLES.CustomItem>;
