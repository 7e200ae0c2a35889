import { z } from 'zod';

import {
  calendarDate,
  createRowsSchema,
  httpUrl,
  createLenientSchema,
  optionalInstant,
  optionalNamedObject,
  optionalText,
  optionalUrl,
  requiredText,
} from '../response-fields.js';

const flag = z.boolean().catch(false);
const coordinate = z.union([z.number(), requiredText.transform(Number)]).pipe(z.number());

const imagesSchema = createRowsSchema(
  z.object({ url: httpUrl, width: z.number(), ratio: optionalText, fallback: flag }),
).catch([]);

const classificationsSchema = createRowsSchema(
  z.object({
    segment: optionalNamedObject,
    genre: optionalNamedObject,
    type: optionalNamedObject,
    subType: optionalNamedObject,
  }),
).catch([]);

const attractionSchema = z.object({
  id: requiredText,
  name: requiredText,
  url: optionalUrl,
  images: imagesSchema,
  classifications: classificationsSchema,
  externalLinks: createLenientSchema(
    z.object({ musicbrainz: createRowsSchema(z.object({ id: z.guid() })) }),
  ),
});

const venueSchema = z.object({
  name: optionalText,
  city: optionalNamedObject,
  state: createLenientSchema(z.object({ stateCode: requiredText })),
  country: createLenientSchema(z.object({ countryCode: requiredText })),
  // An unknown position is 0, 0.
  location: createLenientSchema(
    z
      .object({ latitude: coordinate, longitude: coordinate })
      .refine(({ latitude, longitude }) => latitude !== 0 || longitude !== 0),
  ),
});

const presaleSchema = z.object({
  name: optionalText,
  startDateTime: optionalInstant,
  endDateTime: optionalInstant,
});

export const eventSchema = z.object({
  id: requiredText,
  name: requiredText,
  url: optionalUrl,
  info: optionalText,
  pleaseNote: optionalText,
  test: flag,
  images: imagesSchema,
  classifications: classificationsSchema,
  dates: z.object({
    start: z.object({
      localDate: calendarDate,
      localTime: createLenientSchema(z.iso.time()),
      dateTime: optionalInstant,
      dateTBA: flag,
      dateTBD: flag,
      timeTBA: flag,
      noSpecificTime: flag,
    }),
    initialStartDate: createLenientSchema(z.object({ localDate: calendarDate })),
    status: createLenientSchema(z.object({ code: requiredText })),
  }),
  sales: createLenientSchema(
    z.object({
      public: createLenientSchema(
        z.object({ startDateTime: optionalInstant, startTBA: flag, startTBD: flag }),
      ),
      presales: createRowsSchema(presaleSchema).catch([]),
    }),
  ),
  _embedded: z
    .object({
      venues: createRowsSchema(venueSchema).catch([]),
      attractions: createRowsSchema(attractionSchema).catch([]),
    })
    .default({ venues: [], attractions: [] }),
});

// An empty result has no `_embedded`; `page` is what distinguishes it from an error body.
const pageSchema = z.object({ totalPages: z.int() });

export const attractionPageSchema = z.object({
  page: pageSchema,
  _embedded: z.object({ attractions: createRowsSchema(attractionSchema) }).optional(),
});

export const eventPageSchema = z.object({
  page: pageSchema,
  _embedded: z.object({ events: createRowsSchema(eventSchema) }).optional(),
});

export type Attraction = z.output<typeof attractionSchema>;
/** One Ticketmaster event. A concert can have several. */
export type Listing = z.output<typeof eventSchema>;
