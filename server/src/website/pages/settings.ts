import { z } from 'zod';

import { updateUser } from '../../commands/accounts/edit-account.js';
import { getPlatformNames } from '../../lib/release-preferences.js';
import { SWITCHABLE_ALERT_KINDS } from '../../lib/user-enums.js';
import { getCurrentUser } from '../../modules/accounts/users/queries.js';
import { userUpdateSchema, type UserUpdate } from '../../modules/accounts/users/schemas.js';
import { getReleasePreferenceDetails } from '../../modules/tracking/release-preferences/queries.js';
import { encodeInitialValues, pickChangedValues } from '../form-changes.js';
import type { PageInput, PageResult, PageView } from '../page.js';
import { readReturnPath } from '../paths.js';
import {
  createAlertKindRows,
  createHourOptions,
  getAlertHourValues,
} from '../views/alert-settings.js';
import {
  createProfileForm,
  getProfileValues,
  profileDraftSchema,
  profileSchema,
} from '../views/profile-form.js';

const savedQuerySchema = z.object({ saved: z.enum(['alert-times', 'profile', 'services']) });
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
  const { services } = await getReleasePreferenceDetails(context.database, user.releasePreferences);
  const savedSection = savedQuerySchema.safeParse(request.query).data?.saved;
  return {
    template: 'settings',
    title: 'Settings',
    data: {
      settings,
      profile,
      initialProfile: encodeInitialValues(getProfileValues(user)),
      initialAlertHours: encodeInitialValues(getAlertHourValues(settings)),
      alertKindRows: createAlertKindRows(settings),
      pickedNames: [
        ...services.map(({ name }) => name),
        ...getPlatformNames(user.releasePreferences),
      ],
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
  return saveUpdate(input, { alertKindChanges: { [kind]: isEnabled } });
}

export function saveAlertHours(input: PageInput): Promise<PageResult> {
  const form = alertHoursFormSchema.parse(input.request.body);
  const changes = pickChangedValues(form, form);
  const hourChanges = SWITCHABLE_ALERT_KINDS.filter((kind) => kind in changes).map(
    (kind) => [kind, changes[kind] === '' ? null : Number(changes[kind])] as const,
  );
  const update = {
    ...('alertHour' in changes && { alertHour: Number(changes.alertHour) }),
    alertHourChanges: Object.fromEntries(hourChanges),
  };
  return saveUpdate(input, userUpdateSchema.parse(update));
}

export async function saveProfile(input: PageInput): Promise<PageResult> {
  const { request, user } = input;
  const values = getProfileValues(profileDraftSchema.parse(request.body));
  const changes = pickChangedValues(request.body, values);
  const { data: update, error } = profileSchema.partial().safeParse(changes);
  if (error) {
    const profile = createProfileForm({ ...user, ...changes }, error);
    return { ...(await showSettings(input, profile)), status: 400 };
  }
  return saveUpdate(input, update);
}
