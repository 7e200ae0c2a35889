import type { Database } from '../../../database/database.js';
import { removeDuplicates } from '../../../lib/collections.js';
import { normalizeText } from '../../../lib/text.js';
import {
  selectCandidates,
  selectNearestCity,
  type Candidate,
  type CityRow,
  type QuerySplit,
} from './gazetteer-sql.js';
import { formatArea, isAreaMatch } from './names.js';
import type { City, Coordinates } from './schemas.js';

const MAX_CITY_COUNT = 10;
/** A city can match by several spellings, and an area discards most cities of that name. */
const MAX_CANDIDATE_COUNTS = { withoutArea: 50, withArea: 500 };
const MIN_LARGE_CITY_POPULATION = 100_000;

function createCity({ id, name, latitude, longitude, ...areaCodes }: CityRow): City {
  return { id, name, latitude, longitude, area: formatArea(areaCodes) };
}

export async function findNearestCity(
  database: Database,
  coordinates: Coordinates,
  minPopulation = 0,
): Promise<City | null> {
  const row = await selectNearestCity(database, coordinates, minPopulation);
  return row ? createCity(row) : null;
}

/** Returns each way to read `query` as a name followed by an area, shortest name first. */
function splitQuery(query: string): QuerySplit[] {
  // A word with a digit is part of a postal code.
  const words = normalizeText(query)
    .split(' ')
    .filter((word) => /^\D+$/.test(word));
  return words.map((_word, index) => ({
    nameWords: words.slice(0, index + 1).join(' '),
    nameKey: words.slice(0, index + 1).join(''),
    areaKey: words.slice(index + 1).join(''),
  }));
}

/** Most counties and provinces have no stored name, so an area that matches nothing is ignored. */
function filterByArea(candidates: Candidate[]): Candidate[] {
  const matches = candidates.filter((candidate) => isAreaMatch(candidate, candidate.areaKey));
  if (matches.length > 0) return matches;
  return candidates.filter(({ areaKey }) => areaKey === candidates[0]?.areaKey);
}

/** Adds the nearest large city to the area of `city` if another of `cities` has its name and area. */
async function disambiguateCityArea(database: Database, city: City, cities: City[]): Promise<City> {
  const duplicates = cities.filter(({ name, area }) => name === city.name && area === city.area);
  if (duplicates.length === 1) return city;
  const largeCity = await findNearestCity(database, city, MIN_LARGE_CITY_POPULATION);
  if (!largeCity || largeCity.id === city.id) return city;
  return { ...city, area: `Near ${largeCity.name}, ${city.area}` };
}

/** Returns the cities whose name starts with `query`, the likeliest for a user in `region` first. */
export async function searchCities(
  database: Database,
  query: string,
  region: string,
): Promise<City[]> {
  const splits = splitQuery(query);
  const limit = MAX_CANDIDATE_COUNTS[splits.length > 1 ? 'withArea' : 'withoutArea'];
  const candidates = await selectCandidates(database, splits, region, limit);
  const matches = filterByArea(candidates).sort((left, right) => right.score - left.score);
  const cities = removeDuplicates(matches, ({ id }) => id)
    .slice(0, MAX_CITY_COUNT)
    .map(createCity);
  return Promise.all(cities.map((city) => disambiguateCityArea(database, city, cities)));
}

/** Returns the largest city called `name` in the country, preferring one in the state. */
export async function findCity(
  database: Database,
  name: string,
  { stateCode = '', countryCode }: { stateCode?: string; countryCode?: string },
): Promise<City | null> {
  const splits = splitQuery(name);
  const candidates = await selectCandidates(
    database,
    splits,
    countryCode ?? '',
    MAX_CANDIDATE_COUNTS.withArea,
  );
  const matches = candidates.filter(
    (city) => city.countryCode === (countryCode ?? city.countryCode),
  );
  const match = matches.find((city) => isAreaMatch(city, normalizeText(stateCode))) ?? matches[0];
  return match ? createCity(match) : null;
}
