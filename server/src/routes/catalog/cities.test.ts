import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';

import { createUser } from '../../../test/factories.js';
import { startTestServer } from '../../../test/test-server.js';
import { attachGazetteer } from '../../modules/catalog/cities/gazetteer-service.js';

const CITIES_BY_QUERY = {
  manch: 'Manchester, England, United Kingdom',
  'Manchester, NH': 'Manchester, New Hampshire, United States',
  'london ontario': 'London, Ontario, Canada',
  'new york, ny': 'New York City, New York, United States',
  'sao paulo': 'São Paulo, Brazil',
  'Saint Louis': 'St. Louis, Missouri, United States',
  stlouis: 'St. Louis, Missouri, United States',
  l: 'London, England, United Kingdom',
  Ste: 'Stevenage, England, United Kingdom',
  Aac: 'Aachen, Germany',
  Caen: 'Caen, France',
  cologne: 'Cologne, Germany',
  'Ft. Worth': 'Fort Worth, Texas, United States',
  Duesseldorf: 'Düsseldorf, Germany',
  bronx: 'The Bronx, New York, United States',
  'Frankfurt, Germany': 'Frankfurt am Main, Germany',
  'Newcastle, UK': 'Newcastle upon Tyne, England, United Kingdom',
  'San Marcos, TX 78666': 'San Marcos, Texas, United States',
  '75001 Paris': 'Paris, France',
  'Reading, Berkshire': 'Reading, England, United Kingdom',
  'Madrid, España': 'Madrid, Spain',
  '%': undefined,
};

const NAMES_BY_POSITION = [
  [{ latitude: 51.52, longitude: -0.1 }, 'London'],
  [{ latitude: 52.2, longitude: 0.12 }, 'Cambridge'],
  [{ latitude: -16.5, longitude: -179.9 }, 'Labasa'],
  [{ latitude: 0, longitude: -140 }, undefined],
];

const cacheDirectory = mkdtempSync(path.join(tmpdir(), 'morrow-gazetteer-'));
afterAll(() => rmSync(cacheDirectory, { recursive: true }));

async function startWithGazetteer() {
  const server = await startTestServer();
  await attachGazetteer(server.context.database, cacheDirectory);
  return createUser(server);
}

function listModificationTimes() {
  return readdirSync(cacheDirectory).map(
    (name) => statSync(path.join(cacheDirectory, name)).mtimeMs,
  );
}

it('finds a city however it is typed', async () => {
  const { api } = await startWithGazetteer();

  for (const [query, expected] of Object.entries(CITIES_BY_QUERY)) {
    const [city] = (await api.get('/cities').query({ query }).expect(200)).body.cities;
    expect.soft(city && `${city.name}, ${city.area}`, query).toBe(expected);
  }
});

it.each(NAMES_BY_POSITION)('names the position %j', async (position, expected) => {
  const { api } = await startWithGazetteer();

  const { city } = (await api.get('/cities/nearest').query(position).expect(200)).body;

  expect(city?.name).toBe(expected);
});

it('answers the first city request while a write transaction is open', async () => {
  const { api, server } = await startWithGazetteer();

  const { body } = await server.context.database.runWriteTransaction(async () =>
    api.get('/cities').query({ query: 'leeds' }).expect(200),
  );

  expect(body.cities[0].name).toBe('Leeds');
});

it('reuses the gazetteer file at a later start', async () => {
  await startWithGazetteer();
  const [modifiedAt] = listModificationTimes();

  await startWithGazetteer();

  expect(listModificationTimes()).toEqual([modifiedAt]);
});
