import { z } from 'zod';

import { createTextSchema, idSchema } from '../../../http/schemas.js';

const MAX_NAME_LENGTH = 120;
const MAX_RADIUS_KM = 500;

export const eventLocationInputSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1),
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  radiusKm: z
    .int()
    .min(1)
    .max(MAX_RADIUS_KM)
    .optional()
    .meta({ description: 'Any value but the default of 50 requires the paid plan.' }),
});
export type EventLocationInput = z.output<typeof eventLocationInputSchema>;

export const eventLocationSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    latitude: z.number(),
    longitude: z.number(),
    radiusKm: z.int().meta({ description: 'The radius in effect, or the stored one if inactive.' }),
    isActive: z.boolean().meta({ description: 'On the free plan only the first is active.' }),
  })
  .meta({ id: 'EventLocation' });
export type EventLocationDetails = z.output<typeof eventLocationSchema>;

export const eventLocationsSchema = z
  .object({ locations: z.array(eventLocationSchema), locationLimit: z.int() })
  .meta({ id: 'EventLocations' });
