import { z } from 'zod';

import { createTextSchema, dateSchema, idSchema, instantSchema } from '../../../http/schemas.js';
import { ALERT_KINDS } from '../../../lib/alert.js';
import { MAX_SCHEDULED_KEY_COUNT } from '../../../lib/shared-limits.js';
import { alertModeSchema } from '../../tracking/follows/schemas.js';

const MAX_KEY_LENGTH = 200;

export const deviceParamsSchema = z.object({ pushToken: createTextSchema(MAX_KEY_LENGTH).min(1) });

export const deviceRegistrationSchema = z.object({
  hasNotificationPermission: z.boolean(),
  scheduledAlertKeys: z
    .array(createTextSchema(MAX_KEY_LENGTH))
    .max(MAX_SCHEDULED_KEY_COUNT)
    .meta({ description: 'The dedupeKey of each alert that the device has scheduled or shown.' }),
  releaseDatesByKey: z.record(createTextSchema(MAX_KEY_LENGTH), dateSchema).default({}).meta({
    description: 'The localDate of each release alert. It defaults to the provider’s date.',
  }),
});
export type DeviceRegistration = z.output<typeof deviceRegistrationSchema>;

export const promptSchema = z.object({
  episodeId: idSchema,
  providerDate: dateSchema,
  isRepeat: z.boolean(),
});

export const deviceAlertSchema = z
  .object({
    dedupeKey: z.string(),
    userId: idSchema,
    kind: z.enum(ALERT_KINDS).meta({ id: 'AlertKind' }),
    itemId: idSchema.nullable(),
    title: z.string(),
    body: z.string(),
    sendAt: instantSchema,
    expiresAt: instantSchema,
    localDate: dateSchema.nullable().meta({
      description: 'With localHour, the wall-clock time to keep in any zone. Null to keep sendAt.',
    }),
    localHour: z.int().nullable(),
    timeZone: z.string().meta({ description: 'The zone in which sendAt was computed.' }),
    followedTargetIds: z
      .array(idSchema)
      .meta({ description: 'The unmuted follows, of the item or its creators, that lead to it.' }),
    alertModes: z
      .array(alertModeSchema)
      .optional()
      .meta({ description: 'The modes in which a show sends it. Absent if every mode does.' }),
    prompt: promptSchema.nullable(),
    repeatKey: z
      .string()
      .nullable()
      .meta({ description: 'The dedupeKey of the prompt that Not Yet causes, if it causes one.' }),
  })
  .meta({ id: 'Alert' });
export type DeviceAlert = z.output<typeof deviceAlertSchema>;

export const alertListSchema = z.object({ alerts: z.array(deviceAlertSchema) });
