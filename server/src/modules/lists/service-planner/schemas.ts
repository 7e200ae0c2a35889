import { z } from 'zod';

import { dateSchema } from '../../../http/schemas.js';
import { streamingServiceSchema } from '../../catalog/streaming/schemas.js';
import { itemLabelSchema } from '../../tracking/items/schemas.js';
import { briefEntrySchema } from '../brief/schemas.js';

const servicePlannerEntrySchema = z
  .object({
    service: streamingServiceSchema,
    unwatchedMinutes: z.int(),
    unwatchedItemCount: z.int(),
    previewItems: z
      .array(itemLabelSchema)
      .meta({ description: 'The items with the most unwatched minutes.' }),
    nextRelease: briefEntrySchema
      .nullable()
      .meta({ description: 'The first dated release from today on.' }),
    seasonEndDate: dateSchema
      .nullable()
      .meta({ description: 'When the season of `nextRelease` is complete, if that is known.' }),
  })
  .meta({ id: 'ServicePlannerEntry' });
export type ServicePlannerEntry = z.output<typeof servicePlannerEntrySchema>;

export const servicePlannerSchema = z
  .object({
    householdName: z.string().nullable(),
    entries: z.array(servicePlannerEntrySchema).meta({
      description: 'One for each service of the user’s, the most unwatched minutes first.',
    }),
  })
  .meta({ id: 'ServicePlanner' });
export type ServicePlanner = z.output<typeof servicePlannerSchema>;
