import type { Category, CreditKind } from '../../src/lib/catalog-enums.js';
import { removeDuplicates } from '../../src/lib/collections.js';
import {
  createCreditCreator,
  createSeriesCreator,
} from '../../src/modules/catalog/storage/credited-creators.js';
import type {
  ProviderCreator,
  ProviderItem,
  ProviderItemCredit,
  ProviderSeries,
  ProviderWork,
} from '../../src/providers/entries.js';
import { formatRole } from '../../src/providers/people.js';
import { createSlug, SAMPLE_PROVIDER_NAME } from './sample-builder.js';

const ACTORS =
  'Edith Marlow|Kofi Ansah|Tove Brandt|Idris Penhallow|Mei Castellan|Osric Bell|Yara Dunmore|Callum Ostrow|Nadia Ferreby|Bram Okoro|Lucía Harrowgate|Anselm Roy|Wren Takeda'.split(
    '|',
  );
const CHARACTERS =
  'Hale|The Keeper|Alma|Dr Voss|Marguerite|Young Tom|Ines|The Stranger|Corin'.split('|');
const DIRECTORS = ['Anouk Ferrand', 'Runa Oakes', 'Matteo Quill', 'Halima Strand'];
const WRITERS = ['Jory Pellam', 'Signe Abara', 'Tobias Wrenfield'];
const FILM_STUDIOS = ['Far Light Pictures', 'Tern Films', 'Old Quarry Studios'];
const GAME_STUDIOS = ['Mothlamp Games', 'Ninefold Interactive', 'Small Hill Studio'];
const AGE_RATINGS = [
  { GB: 'PG', US: 'PG' },
  { GB: '12', US: 'PG-13' },
  { GB: '15', US: 'R' },
];
const CAST_COUNT = 6;
const RATED_CATEGORIES: Category[] = ['tv', 'movie', 'game'];

/** The titles of each series in order. Not all of them are in the catalog. */
const TITLES_BY_SERIES_NAME = {
  'The Far Light films': ['Glass City', 'Perihelion', 'The Last Cartographer'],
  'The Oath trilogy': ['Ember and Oath', 'Frost and Oath', 'Ash and Oath'],
  'Inspector Roake': ['No One Left the House', 'The Second Witness'],
  'The Starwright games': ['Starwright', 'Starwright II'],
};

/** `index` wraps around. */
function pickValue<Value>(values: Value[], index: number): Value {
  return values[index % values.length] as Value;
}

function createCredit(kind: CreditKind, name: string, role: string): ProviderItemCredit {
  const type = kind === 'studio' ? 'studio' : 'person';
  return {
    kind,
    name,
    role,
    externalId: { source: SAMPLE_PROVIDER_NAME, type, id: createSlug(name) },
  };
}

function createCredits(category: Category, seed: number): ProviderItemCredit[] {
  if (category === 'game') {
    return [
      createCredit('studio', pickValue(GAME_STUDIOS, seed), 'Developer'),
      createCredit('studio', 'Paper Kite', 'Publisher'),
    ];
  }
  return [
    createCredit('crew', pickValue(DIRECTORS, seed), category === 'tv' ? 'Creator' : 'Director'),
    ...Array.from({ length: CAST_COUNT }, (_, index) =>
      createCredit('cast', pickValue(ACTORS, seed + index), pickValue(CHARACTERS, seed + index)),
    ),
    createCredit('crew', pickValue(WRITERS, seed), 'Writer'),
    createCredit('studio', pickValue(FILM_STUDIOS, seed), 'Production'),
  ];
}

function findSeries(title: string): ProviderSeries | undefined {
  const series = Object.entries(TITLES_BY_SERIES_NAME).find(([, titles]) => titles.includes(title));
  if (!series) return undefined;
  const [name, titles] = series;
  return {
    externalId: { source: SAMPLE_PROVIDER_NAME, type: 'series', id: createSlug(name) },
    name,
    position: titles.indexOf(title) + 1,
    itemCount: titles.length,
  };
}

/** Adds an invented series, score, age rating and credits, which depend only on the item's title. */
export function addSampleFacts(item: ProviderItem): ProviderItem {
  const series = findSeries(item.title);
  if (!RATED_CATEGORIES.includes(item.category)) return { ...item, series };

  const seed = Buffer.from(item.title).reduce((sum, byte) => sum + byte, 0);
  return {
    ...item,
    series,
    score: item.year ? (68 + (seed % 23)) / 10 : undefined,
    ageRatings: Object.entries(pickValue(AGE_RATINGS, seed)).map(([region, rating]) => ({
      region,
      rating,
    })),
    credits: createCredits(item.category, seed),
  };
}

/** Returns each person, game studio and series that one of `items` names. */
export function listCreditedCreators(items: ProviderItem[]): ProviderCreator[] {
  const creators = items.flatMap((item) => [
    createSeriesCreator(item),
    ...(item.credits ?? []).map((credit) => createCreditCreator(item.category, credit)),
  ]);
  return removeDuplicates(
    creators.filter((creator) => creator !== null),
    ({ name }) => name,
  );
}

/** Returns those of `items` that name `creator` as an author, artist, series or credit. */
export function listSampleWorks<Item extends ProviderWork>(
  items: Item[],
  creator: ProviderCreator,
): Item[] {
  return items.flatMap((item) => {
    if (item.creators?.includes(creator) || item.series?.name === creator.name) return [item];
    const credits = (item.credits ?? []).filter(({ name }) => name === creator.name);
    const jobs = credits.filter(({ kind }) => kind !== 'cast').flatMap(({ role }) => role ?? []);
    const characters = credits.filter(({ kind }) => kind === 'cast').map(({ role }) => role);
    return credits.length > 0 ? [{ ...item, role: formatRole(jobs, characters) }] : [];
  });
}
