import { z } from 'zod';

import { updateUser } from '../../commands/accounts/edit-account.js';
import { SWITCHABLE_ALERT_KINDS } from '../../lib/user-enums.js';
import { getEnabledAlertKinds } from '../../modules/accounts/users/policy.js';
import { getCurrentUser } from '../../modules/accounts/users/queries.js';
import { userUpdateSchema, type UserUpdate } from '../../modules/accounts/users/schemas.js';
import type { PageInput, PageResult, PageView } from '../page.js';
import { readReturnPath } from '../paths.js';
import { createAlertKindRows, createHourOptions } from '../views/alert-settings.js';
import { createProfileForm, profileDraftSchema, profileSchema } from '../views/profile-form.js';

const savedQuerySchema = z.object({ saved: z.enum(['alert-times', 'profile']) });
const choiceFormSchema = userUpdateSchema
  .pick({ theme: true, digest: true, familyChannel: true })
  .extend({ isReleaseEmailEnabled: z.stringbool().optional() });
const alertKindFormSchema = z.object({
  kind: z.enum(SWITCHABLE_ALERT_KINDS),
  isEnabled: z.stringbool(),
});
const alertHoursFormSchema = z.record(z.string(), z.string());

export async function showSettings(
  { context, request, user }: PageInput,
  profile = createProfileForm(user),
): Promise<PageView> {
  const settings = await getCurrentUser(context.database, user);
  const savedSection = savedQuerySchema.safeParse(request.query).data?.saved;
  return {
    template: 'settings',
    title: 'Settings',
    data: {
      settings,
      profile,
      alertKindRows: createAlertKindRows(settings),
      hourOptions: createHourOptions(user.region),
      toast: savedSection && { text: 'Saved', closePath: `/settings#${savedSection}` },
    },
  };
}

async function saveUpdate(
  { context, request, user }: PageInput,
  update: UserUpdate,
): Promise<PageResult> {
  await updateUser(context, user.id, update);
  return { redirectTo: readReturnPath(request.body) };
}

export function saveChoice(input: PageInput): Promise<PageResult> {
  return saveUpdate(input, choiceFormSchema.parse(input.request.body));
}

export function saveAlertKind(input: PageInput): Promise<PageResult> {
  const { kind, isEnabled } = alertKindFormSchema.parse(input.request.body);
  const otherKinds = getEnabledAlertKinds(input.user).filter((enabledKind) => enabledKind !== kind);
  return saveUpdate(input, { alertKinds: isEnabled ? [...otherKinds, kind] : otherKinds });
}

/** The free plan's form has no per-kind fields, and leaves the stored hours for a later upgrade. */
export function saveAlertHours(input: PageInput): Promise<PageResult> {
  const form = alertHoursFormSchema.parse(input.request.body);
  const postedKinds = SWITCHABLE_ALERT_KINDS.filter((kind) => kind in form);
  const overrides = postedKinds.filter((kind) => form[kind] !== '');
  const alertHoursByKind = Object.fromEntries(overrides.map((kind) => [kind, Number(form[kind])]));
  const update = {
    alertHour: Number(form.alertHour),
    ...(postedKinds.length > 0 && { alertHoursByKind }),
  };
  return saveUpdate(input, userUpdateSchema.parse(update));
}

export async function saveProfile(input: PageInput): Promise<PageResult> {
  const draft = profileDraftSchema.parse(input.request.body);
  const { data: profile, error } = profileSchema.safeParse(draft);
  if (error) {
    return { ...(await showSettings(input, createProfileForm(draft, error))), status: 400 };
  }
  return saveUpdate(input, profile);
}
