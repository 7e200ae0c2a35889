import { stringify } from 'node:querystring';
import { z } from 'zod';

import { ensureStreamingServices } from '../../catalog-sync/ensure-streaming-services.js';
import { updateReleasePreferences } from '../../commands/tracking/edit-release-preferences.js';
import { removeDuplicates } from '../../lib/collections.js';
import { GAME_PLATFORMS } from '../../lib/release-preferences.js';
import { getReleasePreferenceDetails } from '../../modules/tracking/release-preferences/queries.js';
import { releasePreferenceUpdateSchema } from '../../modules/tracking/release-preferences/schemas.js';
import type { PageInput, PageResult, PageView } from '../page.js';

/** A region can have hundreds of services. The others are behind "More services". */
const PROMINENT_SERVICE_COUNT = 18;

const valuesSchema = z
  .union([z.string(), z.array(z.string())])
  .default([])
  .transform((value) => [value].flat());
const formSchema = z.object({
  services: valuesSchema,
  platforms: valuesSchema,
  dates: valuesSchema,
  initialValues: z.string().default(''),
});
type PreferenceForm = z.output<typeof formSchema>;

export async function showReleasePreferences({ context, viewer }: PageInput): Promise<PageView> {
  const regionServices = await ensureStreamingServices(context, viewer);
  const preferences = await getReleasePreferenceDetails(
    context.database,
    viewer.releasePreferences,
  );
  const { services: pickedServices, platformIds, ...dateSwitches } = preferences;
  const services = removeDuplicates([...pickedServices, ...regionServices], ({ id }) => id);
  const prominentCount = Math.max(PROMINENT_SERVICE_COUNT, pickedServices.length);
  const checkedValues = {
    services: pickedServices.map(({ id }) => id),
    platforms: platformIds,
    dates: Object.entries(dateSwitches).flatMap(([name, isOn]) => (isOn ? name : [])),
  };
  return {
    template: 'release-preferences',
    title: 'My services',
    data: {
      prominentServices: services.slice(0, prominentCount),
      otherServices: services.slice(prominentCount),
      platforms: GAME_PLATFORMS,
      checkedValues,
      initialValues: stringify(checkedValues),
    },
  };
}

/** Returns the checkboxes called `name` that the user changed, each with its new state. */
function getCheckboxChanges(
  form: PreferenceForm,
  name: 'services' | 'platforms' | 'dates',
): Record<string, boolean> {
  const initialValues = new URLSearchParams(form.initialValues).getAll(name);
  return Object.fromEntries(
    [...initialValues, ...form[name]]
      .filter((value) => initialValues.includes(value) !== form[name].includes(value))
      .map((value) => [value, form[name].includes(value)]),
  );
}

export async function saveReleasePreferences({
  context,
  request,
  user,
}: PageInput): Promise<PageResult> {
  const form = formSchema.parse(request.body);
  const update = releasePreferenceUpdateSchema.parse({
    ...getCheckboxChanges(form, 'dates'),
    serviceChanges: getCheckboxChanges(form, 'services'),
    platformChanges: getCheckboxChanges(form, 'platforms'),
  });
  await updateReleasePreferences(context, user.id, update);
  return { redirectTo: '/settings?saved=services#services' };
}
