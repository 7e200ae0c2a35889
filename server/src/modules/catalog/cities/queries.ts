import type { Database } from '../../../database/database.js';
import { LIMIT_SQL } from '../../../database/sql.js';
import { groupBy } from '../../../lib/collections.js';
import { normalizeText } from '../../../lib/text.js';
import { formatArea, isAreaMatch, type AreaCodes } from './names.js';
import type { City, Coordinates } from './schemas.js';

const MAX_CITY_COUNT = 10;
/** A city can match by several spellings, and an area discards most namesakes. */
const MAX_CANDIDATE_COUNTS = { withoutArea: 50, withArea: 500 };
/** One Latin letter starts thousands of names, of which no city this small ranks among the first. */
const MIN_ONE_LETTER_POPULATION = 5000;
const KM_PER_DEGREE = 111.2;
const MAX_NEAREST_DISTANCE_KM = 200;
/** A namesake is described by the nearest city of at least this size. */
const LANDMARK_POPULATION = 100_000;

/** How many times its population a city counts for when ranked. */
const RANK_WEIGHTS = { wholeWords: 10, userRegion: 5 };

type CityRow = Omit<City, 'area'> & AreaCodes;
type Candidate = CityRow & { areaKey: string; score: number };

/** A key is normalized text without spaces. */
interface QuerySplit {
  nameWords: string;
  nameKey: string;
  areaKey: string;
}

const CITY_COLUMNS_SQL = `cities.id, name, latitude, longitude, country_code AS countryCode,
  admin_code AS adminCode`;

/** A flat approximation, which is close enough within `MAX_NEAREST_DISTANCE_KM`. */
const DISTANCE_KM_SQL = `${KM_PER_DEGREE} * sqrt(pow(latitude - $latitude, 2) + pow(
  cos(radians($latitude)) * min(abs(longitude - $longitude), 360 - abs(longitude - $longitude)), 2))`;

/** A city of a million people extends about 7 km from its center. */
const CITY_RADIUS_KM_SQL = 'sqrt(population) / 150';

/** Whether a split names the outer city by whole words, as "Frankfurt" does "Frankfurt am Main". */
const IS_WHOLE_WORD_MATCH_SQL = '(search_key = name_key OR instr(search_words, first_words) IS 1)';

// Only a name without an area can be incomplete. The splits with the longest name come first.
// One letter after the first words, as in "Santa C", continues the name and is not an area.
const CANDIDATES_SQL = `
  WITH splits AS MATERIALIZED (
    SELECT key AS split_index, value ->> 'nameKey' AS name_key, value ->> 'areaKey' AS area_key,
      iif(length(value ->> 'areaKey') <> 1, (value ->> 'nameWords') || ' ', NULL) AS first_words
    FROM json_each($splits))
  SELECT ${CITY_COLUMNS_SQL}, area_key AS areaKey,
    (population + 1) * iif(${IS_WHOLE_WORD_MATCH_SQL}, ${RANK_WEIGHTS.wholeWords}, 1)
      * iif(country_code = $region, ${RANK_WEIGHTS.userRegion}, 1) AS score
  FROM splits CROSS JOIN gazetteer.cities
    ON search_key BETWEEN name_key AND name_key || char(0x10FFFF)
  WHERE population >= $minPopulation AND (area_key = '' OR ${IS_WHOLE_WORD_MATCH_SQL})
  ORDER BY split_index DESC, score DESC ${LIMIT_SQL}`;

function createCity({ id, name, latitude, longitude, ...areaCodes }: CityRow): City {
  return { id, name, latitude, longitude, area: formatArea(areaCodes) };
}

/** Measures to each city's edge, so that a point in a large city does not get a suburb's name. */
export async function findNearestCity(
  database: Database,
  { latitude, longitude }: Coordinates,
  minPopulation = 0,
): Promise<City | null> {
  const maxDegrees = MAX_NEAREST_DISTANCE_KM / KM_PER_DEGREE;
  const maxLongitudeDegrees = maxDegrees / Math.cos((latitude * Math.PI) / 180);
  const [row] = await database.selectRows<CityRow>(
    `SELECT ${CITY_COLUMNS_SQL} FROM gazetteer.cities
     WHERE latitude BETWEEN $latitude - $maxDegrees AND $latitude + $maxDegrees
       AND abs(longitude - $longitude) NOT BETWEEN $maxLongitudeDegrees AND 360 - $maxLongitudeDegrees
       AND population >= $minPopulation AND ${DISTANCE_KM_SQL} <= ${MAX_NEAREST_DISTANCE_KM}
     ORDER BY ${DISTANCE_KM_SQL} - ${CITY_RADIUS_KM_SQL}, id LIMIT 1`,
    { latitude, longitude, minPopulation, maxDegrees, maxLongitudeDegrees },
  );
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

async function distinguishNamesake(database: Database, city: City, cities: City[]): Promise<City> {
  const namesakes = cities.filter(({ name, area }) => name === city.name && area === city.area);
  if (namesakes.length === 1) return city;
  const landmark = await findNearestCity(database, city, LANDMARK_POPULATION);
  if (!landmark || landmark.id === city.id) return city;
  return { ...city, area: `Near ${landmark.name}, ${city.area}` };
}

/** Returns the cities whose name starts with `query`, the likeliest for a user in `region` first. */
export async function searchCities(
  database: Database,
  query: string,
  region: string,
): Promise<City[]> {
  const splits = splitQuery(query);
  const limit = MAX_CANDIDATE_COUNTS[splits.length > 1 ? 'withArea' : 'withoutArea'];
  const isOneLetter = splits.every(({ nameKey }) => /^[a-z]$/.test(nameKey));
  const candidates = await database.selectRows<Candidate>(CANDIDATES_SQL, {
    splits,
    region,
    limit,
    minPopulation: isOneLetter ? MIN_ONE_LETTER_POPULATION : 0,
  });
  const matches = filterByArea(candidates).sort((left, right) => right.score - left.score);
  const cities = [...groupBy(matches, ({ id }) => id).values()]
    .slice(0, MAX_CITY_COUNT)
    .map(([match]) => createCity(match));
  return Promise.all(cities.map((city) => distinguishNamesake(database, city, cities)));
}
