import { z } from 'zod';

import { streamingServiceSchema } from '../../catalog/streaming/schemas.js';

const dateSwitchesSchema = z.object({
  isTheatricalIncluded: z.boolean().meta({ description: 'Whether cinema dates count.' }),
  isDigitalIncluded: z.boolean().meta({ description: 'Whether dates to rent or buy count.' }),
});

export const releasePreferencesSchema = z
  .object({
    services: z.array(streamingServiceSchema),
    platformIds: z.array(z.int()).meta({ description: 'Ids of `GAME_PLATFORMS`.' }),
    ...dateSwitchesSchema.shape,
  })
  .meta({ id: 'ReleasePreferences', description: 'An empty list restricts nothing.' });
export type ReleasePreferenceDetails = z.output<typeof releasePreferencesSchema>;

const selectionChangesSchema = z
  .record(z.string().regex(/^[1-9]\d{0,8}$/), z.boolean())
  .meta({ description: 'By id: true picks it and false removes it.' });

export const releasePreferenceUpdateSchema = z
  .object({
    serviceChanges: selectionChangesSchema,
    platformChanges: selectionChangesSchema,
    ...dateSwitchesSchema.shape,
  })
  .partial()
  .meta({ id: 'ReleasePreferenceUpdate' });
export type ReleasePreferenceUpdate = z.output<typeof releasePreferenceUpdateSchema>;
