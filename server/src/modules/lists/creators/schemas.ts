import { z } from 'zod';

import { instantSchema, nextOffsetSchema } from '../../../http/schemas.js';
import { followOptionsSchema } from '../../tracking/follows/schemas.js';
import {
  creatorSummarySchema,
  itemSummarySchema,
  linkSchema,
} from '../../tracking/items/schemas.js';

const nearbyEventSchema = z
  .object({
    ...itemSummarySchema.shape,
    venueName: z.string().nullable(),
    city: z.string().nullable(),
    distanceKm: z.int().meta({ description: 'From the nearest active event location.' }),
    onSaleAt: instantSchema.nullable(),
    ticketUrl: z.string().nullable(),
  })
  .meta({ id: 'NearbyEvent' });
export type NearbyEvent = z.output<typeof nearbyEventSchema>;

export const creatorDetailsSchema = z
  .object({
    ...creatorSummarySchema.shape,
    ...followOptionsSchema.shape,
    hasDetails: z.boolean().meta({ description: 'False until a provider has listed the works.' }),
    provider: z.string(),
    sourceUrl: z.string().nullable(),
    links: z.array(linkSchema),
    upcomingWorks: z.array(itemSummarySchema).meta({ description: 'Soonest first.' }),
    releasedWorks: z.array(itemSummarySchema).meta({ description: 'One page, newest first.' }),
    releasedWorkCount: z.int(),
    nextOffset: nextOffsetSchema,
    locationNames: z.array(z.string()).meta({ description: 'The user’s active event locations.' }),
    nearbyEvents: z.array(nearbyEventSchema).meta({ description: 'Soonest first.' }),
    otherEventCount: z.int().meta({ description: 'Upcoming events outside every location.' }),
  })
  .meta({ id: 'CreatorDetails' });
export type CreatorDetails = z.output<typeof creatorDetailsSchema>;
