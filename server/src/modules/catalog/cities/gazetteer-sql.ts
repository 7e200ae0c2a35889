import { Sequelize } from 'sequelize';

import type { Database } from '../../../database/database.js';
import type { AreaCodes } from './names.js';
import type { City, Coordinates } from './schemas.js';

const KM_PER_DEGREE = 111.2;
const MAX_NEAREST_DISTANCE_KM = 200;
/** How many times its population a city counts for when ranked. */
const RANK_WEIGHTS = { wholeWordWeight: 10, userRegionWeight: 5 };

export type CityRow = Omit<City, 'area'> & AreaCodes;
export type NewCity = Omit<CityRow, 'id'> & { population: number; spellings: string[] };
export type Candidate = CityRow & { areaKey: string; score: number };

/** A query read as a name followed by an area. A key is normalized text without spaces. */
export interface QuerySplit {
  nameWords: string;
  nameKey: string;
  areaKey: string;
}

/** Writes a new SQLite file in which a city has one row for each spelling, all with the same `id`. */
export async function writeGazetteerFile(
  filePath: string,
  cityChunks: Iterable<NewCity[]>,
): Promise<void> {
  const sequelize = new Sequelize({ dialect: 'sqlite', storage: filePath, logging: false });
  await sequelize.query(
    `CREATE TABLE cities (
       id INTEGER NOT NULL,
       name TEXT NOT NULL,
       country_code TEXT NOT NULL,
       admin_code TEXT NOT NULL,
       population INTEGER NOT NULL,
       longitude REAL NOT NULL,
       latitude REAL NOT NULL,
       search_words TEXT NOT NULL,
       search_key TEXT AS (replace(search_words, ' ', '')) STORED
     )`,
  );
  let firstId = 0;
  for (const cities of cityChunks) {
    await sequelize.query(
      `INSERT INTO cities
       SELECT $firstId + city.key, city.value ->> 'name', city.value ->> 'countryCode',
         city.value ->> 'adminCode', city.value ->> 'population', city.value ->> 'longitude',
         city.value ->> 'latitude', spelling.value
       FROM json_each($cities) AS city, json_each(city.value -> 'spellings') AS spelling`,
      { bind: { firstId, cities: JSON.stringify(cities) } },
    );
    firstId += cities.length;
  }
  // It covers the search, in which one letter matches more than 10,000 rows.
  await sequelize.query(
    `CREATE INDEX cities_search_key ON cities
     (search_key, search_words, population, country_code, admin_code, id, name, latitude, longitude)`,
  );
  await sequelize.query('CREATE INDEX cities_latitude ON cities (latitude, population, longitude)');
  await sequelize.close();
}

/**
 * Returns the cities that one of `splits` names, those of the last split first. Only a name without
 * an area can be incomplete; any other must match whole words, as "Frankfurt" does "Frankfurt am
 * Main". One letter after the first words, as in "Santa C", continues the name and is not an area.
 */
export function selectCandidates(
  database: Database,
  splits: QuerySplit[],
  region: string,
  limit: number,
): Promise<Candidate[]> {
  return database.selectRows(
    `WITH splits AS MATERIALIZED (
       SELECT key AS split_index, value ->> 'nameKey' AS name_key, value ->> 'areaKey' AS area_key,
         (value ->> 'nameWords') || ' ' AS first_words
       FROM json_each($splits)
     ), matches AS (
       SELECT cities.*, split_index, area_key, search_key = name_key
         OR (length(area_key) <> 1 AND instr(search_words, first_words) = 1) AS is_whole_word_match
       FROM splits
       JOIN gazetteer.cities ON search_key BETWEEN name_key AND name_key || char(0x10FFFF)
     )
     SELECT id, name, latitude, longitude, country_code AS countryCode, admin_code AS adminCode,
       area_key AS areaKey,
       (population + 1) * iif(is_whole_word_match, $wholeWordWeight, 1)
         * iif(country_code = $region, $userRegionWeight, 1) AS score
     FROM matches WHERE area_key = '' OR is_whole_word_match
     ORDER BY split_index DESC, score DESC LIMIT $limit`,
    { splits, region, limit, ...RANK_WEIGHTS },
  );
}

/**
 * Measures to each city's edge, so that a point in a large city does not get a suburb's name: a city
 * of a million people extends about 7 km. The distance is flat, which is close enough at this range.
 */
export async function selectNearestCity(
  database: Database,
  { latitude, longitude }: Coordinates,
  minPopulation: number,
): Promise<CityRow | undefined> {
  const [row] = await database.selectRows<CityRow>(
    `WITH offsets AS (
       SELECT *, latitude - $latitude AS north_degrees, cos(radians($latitude))
         * min(abs(longitude - $longitude), 360 - abs(longitude - $longitude)) AS east_degrees
       FROM gazetteer.cities
       WHERE latitude BETWEEN $latitude - $maxDegrees AND $latitude + $maxDegrees
         AND population >= $minPopulation
     ), distances AS (
       SELECT *, sqrt(pow(north_degrees, 2) + pow(east_degrees, 2)) AS degrees FROM offsets
     )
     SELECT id, name, latitude, longitude, country_code AS countryCode, admin_code AS adminCode
     FROM distances WHERE degrees <= $maxDegrees
     ORDER BY degrees * $kmPerDegree - sqrt(population) / 150, id LIMIT 1`,
    {
      latitude,
      longitude,
      minPopulation,
      kmPerDegree: KM_PER_DEGREE,
      maxDegrees: MAX_NEAREST_DISTANCE_KM / KM_PER_DEGREE,
    },
  );
  return row;
}
