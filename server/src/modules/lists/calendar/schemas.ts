import { z } from 'zod';

import { dateSchema } from '../../../http/schemas.js';

export const calendarEventSchema = z
  .object({
    uid: z.string().meta({ description: 'Stays the same when the release moves.' }),
    date: dateSchema,
    title: z.string(),
    description: z.string(),
    url: z.string(),
  })
  .meta({ id: 'CalendarEvent', description: 'An all-day event.' });
export type CalendarEvent = z.output<typeof calendarEventSchema>;

export const calendarExportSchema = z.object({
  content: z.string().meta({ description: 'An iCalendar (RFC 5545) document.' }),
});
