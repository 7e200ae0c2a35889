import { Temporal } from 'temporal-polyfill';
import { z } from 'zod';

import { categorySchema, createNameSchema, idSchema } from '../../../http/schemas.js';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../lib/shared-limits.js';
import {
  DIGEST_FREQUENCIES,
  FAMILY_CHANNELS,
  PLANS,
  SETUP_STEPS,
  SWITCHABLE_ALERT_KINDS,
  THEMES,
} from '../../../lib/user-enums.js';

/** Returns `timeZone` in its canonical letter case, or null if it is unknown. */
function normalizeTimeZone(timeZone: string): string | null {
  try {
    return new Temporal.ZonedDateTime(0n, timeZone).timeZoneId;
  } catch {
    return null;
  }
}

const timeZoneSchema = z
  .string()
  .max(64)
  .transform(normalizeTimeZone)
  .pipe(z.string('must be an IANA time zone'));

export const localeSchema = z.object({
  timeZone: timeZoneSchema,
  region: z
    .string()
    .regex(/^[A-Za-z]{2}$/, 'must be an ISO 3166-1 alpha-2 code')
    .toUpperCase(),
  language: z
    .string()
    .regex(/^[A-Za-z]{2,3}([-_][\w-]{1,30})?$/, 'must be a language tag')
    .transform((tag) => tag.replace(/[-_].*/, '').toLowerCase()),
});
export type Locale = z.output<typeof localeSchema>;

const hourSchema = z.int().min(0).max(23);
const alertKindSchema = z.enum(SWITCHABLE_ALERT_KINDS).meta({ id: 'SwitchableAlertKind' });

const preferencesSchema = z.object({
  theme: z.enum(THEMES).meta({ id: 'ThemeName' }),
  alertHour: hourSchema,
  alertKinds: z.array(alertKindSchema).max(SWITCHABLE_ALERT_KINDS.length),
  alertHoursByKind: z
    .partialRecord(z.enum(SWITCHABLE_ALERT_KINDS), hourSchema)
    .meta({ description: 'Overrides alertHour for single kinds on the paid plan.' }),
  digest: z.enum(DIGEST_FREQUENCIES).meta({ id: 'DigestFrequency' }),
  familyChannel: z.enum(FAMILY_CHANNELS).meta({ id: 'FamilyChannel' }),
  isFeedEnabled: z.boolean(),
  isReleaseEmailEnabled: z.boolean(),
  isSetupPending: z.boolean().meta({ description: 'Whether the app offers the setup steps.' }),
});

export const userUpdateSchema = z
  .object({
    displayName: createNameSchema(MAX_DISPLAY_NAME_LENGTH),
    ...localeSchema.shape,
    ...preferencesSchema.shape,
    alertKindChanges: z
      .partialRecord(z.enum(SWITCHABLE_ALERT_KINDS), z.boolean())
      .meta({ description: 'Switches single kinds of alertKinds.' }),
    alertHourChanges: z
      .partialRecord(z.enum(SWITCHABLE_ALERT_KINDS), hourSchema.nullable())
      .meta({ description: 'Sets single hours of alertHoursByKind. Null removes one.' }),
  })
  .partial()
  .meta({ id: 'UserUpdate' });
export type UserUpdate = z.output<typeof userUpdateSchema>;

export const currentUserSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string().nullable().meta({ description: 'Null until the user has chosen one.' }),
    plan: z.enum(PLANS).meta({ id: 'Plan' }),
    timeZone: z.string(),
    region: z.string(),
    language: z.string(),
    ...preferencesSchema.shape,
    completedSetupSteps: z
      .array(z.enum(SETUP_STEPS).meta({ id: 'SetupStep' }))
      .meta({ description: 'Empty unless `isSetupPending`.' }),
    restrictedCategories: z.array(categorySchema).meta({
      description: 'The categories in which the user’s release preferences exclude some dates.',
    }),
    isHouseholdMember: z.boolean(),
    followCount: z.int(),
    followLimit: z.int().nullable().meta({ description: 'Null on the paid plan.' }),
  })
  .meta({ id: 'CurrentUser' });
export type CurrentUser = z.output<typeof currentUserSchema>;

/** All that one user learns about another. */
export const personSchema = z
  .object({ id: idSchema, displayName: z.string() })
  .meta({ id: 'Person' });
export type Person = z.output<typeof personSchema>;
