import { z } from 'zod';

import { personSchema } from '../../accounts/users/schemas.js';
import { recommendationSchema } from '../../social/recommendations/schemas.js';
import { itemLabelSchema, itemSummarySchema } from '../../tracking/items/schemas.js';

const friendLoveSchema = z
  .object({ item: itemSummarySchema, lovedBy: z.array(personSchema) })
  .meta({ id: 'FriendLoveSuggestion' });

const creatorWorkSchema = z
  .object({ item: itemSummarySchema, lovedItem: itemLabelSchema })
  .meta({ id: 'CreatorWorkSuggestion', description: 'A new work by a creator of lovedItem.' });

export const suggestionsSchema = z
  .object({
    recommendations: z.array(recommendationSchema),
    friendLoves: z.array(friendLoveSchema),
    creatorWorks: z.array(creatorWorkSchema),
    popularItems: z.array(itemSummarySchema),
  })
  .meta({ id: 'Suggestions', description: 'An item is listed in its first section only.' });
export type Suggestions = z.output<typeof suggestionsSchema>;
