import { z } from 'zod';

import { nextOffsetSchema } from '../../../http/schemas.js';
import { ticketSalesSchema } from '../../catalog/events/schemas.js';
import { followOptionsSchema } from '../../tracking/follows/schemas.js';
import {
  creatorSummarySchema,
  itemSummarySchema,
  linkSchema,
} from '../../tracking/items/schemas.js';

const creatorEventSchema = z
  .object({
    ...itemSummarySchema.shape,
    venueName: z.string().nullable(),
    city: z.string().nullable(),
    distanceKm: z
      .int()
      .nullable()
      .meta({ description: 'From the nearest active event location; null outside all of them.' }),
    ...ticketSalesSchema.shape,
    ticketUrl: z.string().nullable(),
  })
  .meta({ id: 'CreatorEvent' });
export type CreatorEvent = z.output<typeof creatorEventSchema>;

const creatorWorkSchema = z
  .object({
    ...itemSummarySchema.shape,
    role: z.string().optional().meta({ description: 'What a person or studio did in it.' }),
  })
  .meta({ id: 'CreatorWork' });
export type CreatorWork = z.output<typeof creatorWorkSchema>;

export const creatorDetailsSchema = z
  .object({
    ...creatorSummarySchema.shape,
    ...followOptionsSchema.shape,
    hasDetails: z.boolean().meta({ description: 'False until a provider has listed the works.' }),
    provider: z.string(),
    sourceUrl: z.string().nullable(),
    links: z.array(linkSchema),
    upcomingWorks: z.array(creatorWorkSchema).meta({ description: 'Soonest first.' }),
    releasedWorks: z.array(creatorWorkSchema).meta({ description: 'One page, newest first.' }),
    releasedWorkCount: z.int(),
    nextOffset: nextOffsetSchema,
    locationNames: z.array(z.string()).meta({ description: 'The user’s active event locations.' }),
    nearbyEvents: z.array(creatorEventSchema).meta({ description: 'Soonest first.' }),
    otherEvents: z
      .array(creatorEventSchema)
      .meta({ description: 'The rest of the tour, soonest first; at most 200.' }),
    otherEventCount: z.int().meta({ description: 'Upcoming events outside every location.' }),
  })
  .meta({ id: 'CreatorDetails' });
export type CreatorDetails = z.output<typeof creatorDetailsSchema>;
