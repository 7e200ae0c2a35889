import { z } from 'zod';

import { briefEntrySchema } from '../brief/schemas.js';

export const countdownSchema = z
  .object({
    release: briefEntrySchema.nullable().meta({
      description: 'Null unless a release is pinned, has an exact date and is still ahead.',
    }),
  })
  .meta({ id: 'Countdown' });
export type Countdown = z.output<typeof countdownSchema>;
