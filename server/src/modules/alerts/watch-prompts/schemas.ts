import { z } from 'zod';

import { instantSchema, mutationSchema } from '../../../http/schemas.js';
import { personSchema } from '../../accounts/users/schemas.js';
import { itemLabelSchema } from '../../tracking/items/schemas.js';
import { deviceAlertSchema, promptSchema } from '../devices/schemas.js';

const watchPromptSchema = z
  .object({
    alert: deviceAlertSchema,
    item: itemLabelSchema,
    coViewers: z.array(personSchema),
    closesAt: instantSchema,
  })
  .meta({ id: 'WatchPrompt' });
export type WatchPrompt = z.output<typeof watchPromptSchema>;

export const watchPromptListSchema = z.object({ watchPrompts: z.array(watchPromptSchema) });

export const watchPromptAnswerSchema = mutationSchema.extend({
  ...promptSchema.shape,
  isWatched: z.boolean().meta({ description: 'True for Yes, false for Not Yet.' }),
});
export type WatchPromptAnswer = z.output<typeof watchPromptAnswerSchema>;
