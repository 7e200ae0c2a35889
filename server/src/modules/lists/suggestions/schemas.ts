import { z } from 'zod';

import { itemLabelSchema, itemSummarySchema } from '../../tracking/items/schemas.js';
import { recommendationSchema } from '../../social/recommendations/schemas.js';
import { personSchema } from '../../accounts/users/schemas.js';

const friendLoveSchema = z
  .object({ item: itemSummarySchema, lovedBy: z.array(personSchema) })
  .meta({ id: 'FriendLoveSuggestion' });
export type FriendLoveSuggestion = z.output<typeof friendLoveSchema>;

const creatorWorkSchema = z
  .object({ item: itemSummarySchema, lovedItem: itemLabelSchema })
  .meta({ id: 'CreatorWorkSuggestion', description: 'A new work by a creator of lovedItem.' });
export type CreatorWorkSuggestion = z.output<typeof creatorWorkSchema>;

export const suggestionsSchema = z
  .object({
    recommendations: z.array(recommendationSchema),
    friendLoves: z.array(friendLoveSchema),
    creatorWorks: z.array(creatorWorkSchema),
    popularItems: z.array(itemSummarySchema),
  })
  .meta({ id: 'Suggestions', description: 'An item is listed in its first section only.' });
export type Suggestions = z.output<typeof suggestionsSchema>;
