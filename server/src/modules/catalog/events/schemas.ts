import { z } from 'zod';

import { instantSchema } from '../../../http/schemas.js';

const ticketSaleSchema = z
  .object({
    name: z
      .string()
      .nullable()
      .meta({ description: 'The presale’s name; null for the public sale.' }),
    startsAt: instantSchema,
  })
  .meta({ id: 'TicketSale' });
export type TicketSale = z.output<typeof ticketSaleSchema>;

export const ticketSalesSchema = z.object({
  onSaleAt: instantSchema.nullable(),
  presales: z.array(ticketSaleSchema).meta({ description: 'Open and coming ones, soonest first.' }),
});
export type TicketSales = z.output<typeof ticketSalesSchema>;

export const eventSummarySchema = z
  .object({
    performerName: z.string().nullable(),
    venueName: z.string().nullable(),
    city: z.string().nullable(),
    nextSale: ticketSaleSchema.nullable(),
  })
  .meta({ id: 'EventSummary' });
export type EventSummary = z.output<typeof eventSummarySchema>;
