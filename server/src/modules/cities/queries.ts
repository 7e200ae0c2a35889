import type { Database } from '../../database/database.js';
import { normalizeText } from '../../lib/text.js';
import { createSearchKey, formatArea, isAreaMatch, type AreaCodes } from './names.js';
import type { City, Coordinates } from './schemas.js';

const MAX_CITY_COUNT = 10;
const MAX_CANDIDATE_COUNT = 500;
const KM_PER_DEGREE = 111.2;
const MAX_NEAREST_DISTANCE_KM = 200;
/** A namesake is described by the nearest city of at least this size. */
const LANDMARK_POPULATION = 100_000;

/** How many times its population a city counts for when ranked. */
const RANK_WEIGHTS = { exactName: 10, userRegion: 5 };

type CityRow = Omit<City, 'area'> & AreaCodes;

const CITY_COLUMNS_SQL = `cities.id, name, latitude, longitude, country_code AS countryCode,
  admin_code AS adminCode`;

/** A flat approximation, which is close enough within `MAX_NEAREST_DISTANCE_KM`. */
const DISTANCE_KM_SQL = `${KM_PER_DEGREE} * sqrt(pow(latitude - $latitude, 2) + pow(
  cos(radians($latitude)) * min(abs(longitude - $longitude), 360 - abs(longitude - $longitude)), 2))`;

/** A city of a million people extends about 7 km from its center. */
const CITY_RADIUS_KM_SQL = 'sqrt(population) / 150';

function createCity({ id, name, latitude, longitude, ...areaCodes }: CityRow): City {
  return { id, name, latitude, longitude, area: formatArea(areaCodes) };
}

/** Measures to each city's edge, so that a point in a large city does not get a suburb's name. */
export async function findNearestCity(
  database: Database,
  { latitude, longitude }: Coordinates,
  minPopulation = 0,
): Promise<City | null> {
  const [row] = await database.selectRows<CityRow>(
    `SELECT ${CITY_COLUMNS_SQL} FROM gazetteer.cities
     WHERE latitude BETWEEN $latitude - $maxDegrees AND $latitude + $maxDegrees
       AND population >= $minPopulation AND ${DISTANCE_KM_SQL} <= ${MAX_NEAREST_DISTANCE_KM}
     ORDER BY ${DISTANCE_KM_SQL} - ${CITY_RADIUS_KM_SQL}, id LIMIT 1`,
    { latitude, longitude, minPopulation, maxDegrees: MAX_NEAREST_DISTANCE_KM / KM_PER_DEGREE },
  );
  return row ? createCity(row) : null;
}

/** Returns each way to read `query` as a name followed by an area, as pairs of search keys. */
function splitQuery(query: string): [nameKey: string, areaKey: string][] {
  const words = normalizeText(query).split(' ').filter(Boolean).map(createSearchKey);
  return words.map((_word, index) => [
    words.slice(0, index + 1).join(''),
    words.slice(index + 1).join(''),
  ]);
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
  // Before an area the name must be complete, except for a final "City", as in "New York, NY".
  const rows = await database.selectRows<CityRow & { areaKey: string }>(
    `SELECT ${CITY_COLUMNS_SQL}, min(value ->> 1) AS areaKey
     FROM json_each($splits) CROSS JOIN gazetteer.cities
       ON search_key BETWEEN value ->> 0 AND (value ->> 0) || char(0x10FFFF)
     WHERE value ->> 1 = '' OR search_key IN (value ->> 0, (value ->> 0) || 'city')
     GROUP BY cities.id
     ORDER BY (population + 1) * iif(search_key = $queryKey, ${RANK_WEIGHTS.exactName}, 1)
       * iif(country_code = $region, ${RANK_WEIGHTS.userRegion}, 1) DESC
     LIMIT ${MAX_CANDIDATE_COUNT}`,
    { splits: splitQuery(query), queryKey: createSearchKey(query), region },
  );
  const cities = rows
    .filter((row) => isAreaMatch(row, row.areaKey))
    .slice(0, MAX_CITY_COUNT)
    .map(createCity);
  return Promise.all(cities.map((city) => distinguishNamesake(database, city, cities)));
}
