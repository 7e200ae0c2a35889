import { z } from 'zod';

import {
  calendarDate,
  createRowsSchema,
  createLenientSchema,
  httpUrl,
  optionalHtmlText,
  optionalInstant,
  optionalNamedObject,
  optionalPositiveInteger,
  optionalPositiveNumber,
  optionalText,
  optionalUrl,
  partialDate,
  requiredText,
} from '../response-fields.js';

const imageSchema = createLenientSchema(z.object({ medium: optionalUrl, original: optionalUrl }));

const channelSchema = z.object({
  name: requiredText,
  officialSite: optionalUrl,
  country: createLenientSchema(z.object({ code: requiredText })),
});

export const showSchema = z.object({
  id: z.int(),
  name: requiredText,
  url: optionalUrl,
  type: optionalText,
  status: optionalText,
  /** Popularity, from 0 to 100. */
  weight: z.number().catch(0),
  premiered: partialDate,
  genres: createLenientSchema(z.array(requiredText)),
  runtime: optionalPositiveInteger,
  averageRuntime: optionalPositiveInteger,
  officialSite: optionalUrl,
  summary: optionalHtmlText,
  image: imageSchema,
  rating: createLenientSchema(z.object({ average: optionalPositiveNumber })),
  network: createLenientSchema(channelSchema),
  webChannel: createLenientSchema(channelSchema),
  externals: createLenientSchema(
    z.object({ imdb: optionalText, thetvdb: optionalPositiveInteger }),
  ),
});

const seasonSchema = z.object({
  number: z.int(),
  premiereDate: partialDate,
  endDate: calendarDate,
  episodeOrder: optionalPositiveInteger,
});

const episodeSchema = z.object({
  id: z.int(),
  season: z.int(),
  number: z.int().nullable(),
  type: optionalText,
  name: optionalText,
  airdate: calendarDate,
  airtime: optionalText,
  airstamp: optionalInstant,
  runtime: optionalPositiveInteger,
  summary: optionalHtmlText,
  image: imageSchema,
});

export const personSchema = z.object({
  id: z.int(),
  name: requiredText,
  url: optionalUrl,
  birthday: createLenientSchema(z.iso.date()),
  image: imageSchema,
});

export const personRowsSchema = createRowsSchema(
  z.object({ person: personSchema }).transform(({ person }) => person),
);

const castSchema = z.object({ person: personSchema, character: optionalNamedObject });
const crewSchema = z.object({ person: personSchema, type: requiredText });

export const castCreditsSchema = createRowsSchema(
  z.object({
    self: z.boolean().catch(false),
    _embedded: z.object({ show: showSchema, character: optionalNamedObject }),
  }),
);

export const crewCreditsSchema = createRowsSchema(
  z.object({ type: requiredText, _embedded: z.object({ show: showSchema }) }),
);

const artworkSchema = z.object({
  type: optionalText,
  resolutions: z.object({ original: z.object({ url: httpUrl, width: z.int() }) }),
});

const showRowSchema = z.object({ show: showSchema }).transform(({ show }) => show);

export const showRowsSchema = createRowsSchema(showRowSchema);
export const embeddedShowRowsSchema = createRowsSchema(
  z.object({ _embedded: showRowSchema }).transform(({ _embedded }) => _embedded),
);
export const episodesSchema = createRowsSchema(episodeSchema);

export const showWithSeasonsSchema = showSchema.extend({
  _embedded: z.object({
    seasons: createRowsSchema(seasonSchema),
    cast: createLenientSchema(createRowsSchema(castSchema)),
    crew: createRowsSchema(crewSchema).catch([]),
    images: createRowsSchema(artworkSchema).catch([]),
  }),
});

/** Unix seconds by show id. */
export const showUpdatesSchema = z.record(z.string().regex(/^\d+$/), z.int());

export const episodeLinksSchema = z.object({
  _links: z.object({ show: z.object({ href: z.string().regex(/\/\d+$/) }) }),
});

export type Show = z.output<typeof showSchema>;
export type ShowWithSeasons = z.output<typeof showWithSeasonsSchema>;
export type Episode = z.output<typeof episodeSchema>;
export type Season = z.output<typeof seasonSchema>;
export type Person = z.output<typeof personSchema>;
export type CastCredit = z.output<typeof castCreditsSchema>[number];
export type CrewCredit = z.output<typeof crewCreditsSchema>[number];
