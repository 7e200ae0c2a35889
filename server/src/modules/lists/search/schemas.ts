import { z } from 'zod';

import { categorySchema, createTextSchema } from '../../../http/schemas.js';
import { MAX_SEARCH_QUERY_LENGTH } from '../../../lib/shared-limits.js';
import { eventSummarySchema } from '../../catalog/events/schemas.js';
import { creatorSummarySchema, itemSummarySchema } from '../../tracking/items/schemas.js';

export const searchQuerySchema = z.object({
  query: createTextSchema(MAX_SEARCH_QUERY_LENGTH).meta({
    description: 'A title, a name or a pasted link.',
  }),
  scope: z
    .enum(['all', 'local'])
    .default('all')
    .meta({ description: '`local` skips the providers.' }),
  category: categorySchema.optional(),
});
export type SearchQuery = z.output<typeof searchQuerySchema>;

export const searchResultSchema = z
  .discriminatedUnion('targetType', [
    z
      .object({
        targetType: z.literal('item'),
        ...itemSummarySchema.shape,
        ...eventSummarySchema.pick({ venueName: true, city: true }).partial().shape,
      })
      .meta({ id: 'ItemSearchResult' }),
    z
      .object({
        targetType: z.literal('creator'),
        title: z.string(),
        ...creatorSummarySchema.shape,
      })
      .meta({ id: 'CreatorSearchResult' }),
  ])
  .meta({ id: 'SearchResult' });
export type SearchResult = z.output<typeof searchResultSchema>;

export const creditSchema = z
  .object({ name: z.string(), url: z.string(), notice: z.string(), logoUrl: z.string().optional() })
  .meta({ id: 'Credit' });

export const searchResultsSchema = z
  .object({
    results: z.array(searchResultSchema).meta({ description: 'Best match first.' }),
    hasMoreEvents: z.boolean().meta({ description: 'Whether more events match than are listed.' }),
    unavailableCategories: z
      .array(categorySchema)
      .meta({ description: 'Categories with a provider that failed or was too slow.' }),
    unconfiguredCategories: z
      .array(categorySchema)
      .meta({ description: 'Searched categories for which this server has no provider.' }),
    credits: z
      .array(creditSchema)
      .meta({ description: 'The attributions that providers require beside these results.' }),
  })
  .meta({ id: 'SearchResults' });
export type SearchResults = z.output<typeof searchResultsSchema>;
