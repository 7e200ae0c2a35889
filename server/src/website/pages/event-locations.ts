import { z } from 'zod';

import { addEventLocation } from '../../commands/tracking/edit-event-locations.js';
import { createTextSchema } from '../../http/schemas.js';
import { MAX_FILTER_LENGTH } from '../../lib/shared-limits.js';
import { formatList } from '../../lib/text.js';
import { searchCities } from '../../modules/catalog/cities/queries.js';
import { listEventLocations } from '../../modules/tracking/event-locations/queries.js';
import { eventLocationInputSchema } from '../../modules/tracking/event-locations/schemas.js';
import type { PageInput, PageResult, PageView } from '../page.js';
import { readReturnPath } from '../paths.js';
import type { Row } from '../views/rows.js';

const PATHNAME = '/places';

const cityQuerySchema = z.object({ query: createTextSchema(MAX_FILTER_LENGTH).default('') });
const coordinateSchema = z.string().trim().min(1).transform(Number);
const locationFormSchema = z
  .object({ name: z.string(), latitude: coordinateSchema, longitude: coordinateSchema })
  .pipe(eventLocationInputSchema);

/** Lets a user without an event location choose the first one. */
export async function showCityPicker({ context, request, user }: PageInput): Promise<PageView> {
  const { query } = cityQuerySchema.parse(request.query);
  const returnTo = readReturnPath(request.query);
  const locations = await listEventLocations(context.database, user.id);
  const cities = query === '' ? [] : await searchCities(context.database, query, user.region);
  const rows = cities.map(({ name, area, latitude, longitude }): Row => ({
    href: null,
    title: name,
    detail: area,
    artwork: { url: null, shape: 'round', icon: 'map-pin-fill' },
    action: {
      path: PATHNAME,
      fields: { name, latitude: String(latitude), longitude: String(longitude), returnTo },
      label: `Choose ${name}, ${area}`,
      icon: 'plus-bold',
      tone: 'primary',
    },
  }));
  const locationNames = formatList(locations.map(({ name }) => name));
  return {
    template: 'city-picker',
    title: 'Choose a place',
    data: { query, returnTo, rows, locationNames },
  };
}

export async function saveEventLocation({
  context,
  request,
  user,
}: PageInput): Promise<PageResult> {
  await addEventLocation(context, user, locationFormSchema.parse(request.body));
  return { redirectTo: readReturnPath(request.body) };
}
