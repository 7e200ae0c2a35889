import { z } from 'zod';

import { dateSchema, idSchema } from '../../../http/schemas.js';
import { briefReleaseSchema } from '../brief/schemas.js';

export const monthSchema = z
  .string()
  .regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/, 'Expected a month as YYYY-MM');

const calendarReleaseSchema = briefReleaseSchema
  .omit({ episodes: true, isFinished: true })
  .extend({ date: dateSchema })
  .meta({ id: 'CalendarRelease' });

export const calendarMonthSchema = z
  .object({ month: monthSchema, releases: z.array(calendarReleaseSchema) })
  .meta({ id: 'CalendarMonth', description: 'An item has at most one release a day.' });
export type CalendarMonth = z.output<typeof calendarMonthSchema>;

export const calendarSubscriptionSchema = z
  .object({ id: idSchema, url: z.string().meta({ description: 'It cannot be requested again.' }) })
  .meta({ id: 'CalendarSubscription' });
export type CalendarSubscription = z.output<typeof calendarSubscriptionSchema>;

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
