import { z } from 'zod';

import {
  categorySchema,
  createTextSchema,
  nextOffsetSchema,
  pageQuerySchema,
} from '../../../http/schemas.js';
import { MAX_FILTER_LENGTH } from '../../../lib/shared-limits.js';
import { personSchema } from '../../accounts/users/schemas.js';
import { followOptionsSchema } from '../../tracking/follows/schemas.js';
import { creatorSummarySchema, itemSummarySchema } from '../../tracking/items/schemas.js';
import { progressSchema } from '../../tracking/progress/schemas.js';

/** In display order. Shows use the first three, movies `coming_soon` and `out_now`, others the rest. */
export const LIST_GROUPS = [
  'coming_soon',
  'awaiting_season',
  'aired',
  'out_now',
  'upcoming',
  'undated',
  'creators',
  'released',
] as const;
export type ListGroup = (typeof LIST_GROUPS)[number];
export const listGroupSchema = z.enum(LIST_GROUPS).meta({ id: 'ListGroup' });

const listSortSchema = z
  .enum(['date', 'title', 'followed_at'])
  .meta({ id: 'ListSort', description: 'The order within each group.' });
export type ListSort = z.output<typeof listSortSchema>;

export const myListQuerySchema = pageQuerySchema.extend({
  category: categorySchema,
  filter: createTextSchema(MAX_FILTER_LENGTH).default(''),
  sort: listSortSchema.default('date'),
});
export type MyListQuery = z.output<typeof myListQuerySchema>;

const followedAtSchema = z.iso
  .datetime()
  .nullable()
  .meta({ description: 'Null only in an entry that a client adds before the server has it.' });

const itemEntrySchema = z
  .object({
    targetType: z.literal('item'),
    group: listGroupSchema,
    followedAt: followedAtSchema,
    item: itemSummarySchema,
    progress: progressSchema,
    coViewers: z.array(personSchema),
    laggingCoViewerIds: z
      .array(personSchema.shape.id)
      .meta({ description: 'The coViewers who have seen fewer episodes than the user.' }),
    ...followOptionsSchema.shape,
  })
  .meta({ id: 'MyListItemEntry' });
export type MyListItemEntry = z.output<typeof itemEntrySchema>;

const creatorEntrySchema = z
  .object({
    targetType: z.literal('creator'),
    group: listGroupSchema,
    followedAt: followedAtSchema,
    creator: creatorSummarySchema,
    nextItem: itemSummarySchema
      .nullable()
      .meta({ description: 'The next dated work or nearby event.' }),
    ...followOptionsSchema.shape,
  })
  .meta({ id: 'MyListCreatorEntry' });
export type MyListCreatorEntry = z.output<typeof creatorEntrySchema>;

export const categoryCountsSchema = z
  .object({
    tv: z.int(),
    movie: z.int(),
    book: z.int(),
    music: z.int(),
    game: z.int(),
    event: z.int(),
  })
  .meta({ id: 'CategoryCounts' });
export type CategoryCounts = z.output<typeof categoryCountsSchema>;

export const myListSchema = z
  .object({
    categoryCounts: categoryCountsSchema,
    entries: z.array(z.union([itemEntrySchema, creatorEntrySchema]).meta({ id: 'MyListEntry' })),
    nextOffset: nextOffsetSchema,
  })
  .meta({ id: 'MyListPage' });
export type MyListPage = z.output<typeof myListSchema>;
