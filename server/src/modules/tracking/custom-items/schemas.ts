import { z } from 'zod';

import {
  categorySchema,
  createNameSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  mutationSchema,
} from '../../../http/schemas.js';
import { parsePartialDate } from '../../../lib/partial-date.js';
import { MAX_CUSTOM_TEXT_LENGTH } from '../../../lib/shared-limits.js';
import { datePrecisionSchema } from '../../catalog/releases/schemas.js';

export const customItemFieldsSchema = z.object({
  category: categorySchema,
  title: createNameSchema(MAX_CUSTOM_TEXT_LENGTH),
  creatorName: createTextSchema(MAX_CUSTOM_TEXT_LENGTH).nullish(),
  date: dateSchema
    .refine((date) => parsePartialDate(date) !== null, 'must be in the years 1000 to 2200')
    .nullish()
    .meta({ description: 'Any day of the period. Null if unknown.' }),
  datePrecision: datePrecisionSchema
    .nullish()
    .meta({ description: 'Read only together with `date`. The default is `day`.' }),
  isSearchEnabled: z.boolean().optional().meta({ description: 'True for a new item by default.' }),
});
export type CustomItemFields = z.output<typeof customItemFieldsSchema>;

export const customItemMutationSchema = mutationSchema.extend(customItemFieldsSchema.shape);
export type CustomItemMutation = z.output<typeof customItemMutationSchema>;

export const customItemUpdateSchema = mutationSchema.extend(customItemFieldsSchema.partial().shape);
export type CustomItemUpdate = z.output<typeof customItemUpdateSchema>;

export const matchAnswerSchema = mutationSchema.extend({
  itemId: idSchema.meta({ description: 'The catalog item that was offered.' }),
  isAccepted: z.boolean(),
});
export type MatchAnswer = z.output<typeof matchAnswerSchema>;
