import { z } from 'zod';

import { dateSchema } from '../../../http/schemas.js';
import { briefEntrySchema } from '../brief/schemas.js';

export const widgetScheduleSchema = z
  .object({
    releases: z.array(briefEntrySchema).meta({
      description: 'In date order: the next three titles as of each day from today to endDate.',
    }),
    endDate: dateSchema,
  })
  .meta({ id: 'WidgetSchedule' });
export type WidgetSchedule = z.output<typeof widgetScheduleSchema>;

export const countdownSchema = z
  .object({
    release: briefEntrySchema.nullable().meta({
      description: 'Null unless a release is pinned, has an exact date and is still ahead.',
    }),
  })
  .meta({ id: 'Countdown' });
export type Countdown = z.output<typeof countdownSchema>;
