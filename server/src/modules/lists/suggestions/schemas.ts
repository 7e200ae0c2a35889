import { z } from 'zod';

import { CREDIT_KINDS } from '../../../lib/catalog-enums.js';
import { personSchema } from '../../accounts/users/schemas.js';
import { recommendationSchema } from '../../social/recommendations/schemas.js';
import { itemLabelSchema, itemSummarySchema } from '../../tracking/items/schemas.js';

const friendLoveSchema = z
  .object({ item: itemSummarySchema, lovedBy: z.array(personSchema) })
  .meta({ id: 'FriendLoveSuggestion' });

const creatorWorkSchema = z
  .object({ item: itemSummarySchema, lovedItem: itemLabelSchema })
  .meta({ id: 'CreatorWorkSuggestion', description: 'A new work by a creator of lovedItem.' });

const relatedWorkSchema = z
  .object({
    item: itemSummarySchema,
    sourceTitle: z.string().meta({ description: 'The title of a followed or loved item.' }),
    creatorName: z.string().meta({ description: 'The person, studio or series that both share.' }),
    relation: z
      .enum([...CREDIT_KINDS, 'series'])
      .meta({ description: 'How the followed or loved item names that creator.' }),
  })
  .meta({ id: 'RelatedWorkSuggestion' });
export type RelatedWork = z.output<typeof relatedWorkSchema>;

export const suggestionsSchema = z
  .object({
    recommendations: z.array(recommendationSchema),
    friendLoves: z.array(friendLoveSchema),
    creatorWorks: z.array(creatorWorkSchema),
    relatedWorks: z.array(relatedWorkSchema),
    popularItems: z.array(itemSummarySchema),
  })
  .meta({ id: 'Suggestions', description: 'An item is listed in its first section only.' });
export type Suggestions = z.output<typeof suggestionsSchema>;
