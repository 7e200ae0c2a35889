import { z } from 'zod';

import { createTextSchema } from '../../../http/schemas.js';
import { MAX_CITY_QUERY_LENGTH } from '../../../lib/shared-limits.js';

export const cityQuerySchema = z.object({
  query: createTextSchema(MAX_CITY_QUERY_LENGTH).meta({
    description: 'A name, optionally with a state or country.',
  }),
});

export const coordinatesQuerySchema = z.object({
  latitude: z.coerce.number().min(-90).max(90),
  longitude: z.coerce.number().min(-180).max(180),
});
export type Coordinates = z.output<typeof coordinatesQuerySchema>;

export const citySchema = z
  .object({
    id: z.int(),
    name: z.string(),
    area: z
      .string()
      .meta({ description: 'Tells namesakes apart: "New Hampshire, United States".' }),
    latitude: z.number(),
    longitude: z.number(),
  })
  .meta({ id: 'City' });
export type City = z.output<typeof citySchema>;
