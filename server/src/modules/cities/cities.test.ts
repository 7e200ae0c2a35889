import { expect, it } from 'vitest';

import { createUser } from '../../../test/factories.js';
import { startTestServer } from '../../../test/test-server.js';

const CITIES_BY_QUERY = {
  manch: 'Manchester, England, United Kingdom',
  'Manchester, NH': 'Manchester, New Hampshire, United States',
  'london ontario': 'London, Ontario, Canada',
  'new york, ny': 'New York City, New York, United States',
  'sao paulo': 'São Paulo, Brazil',
  'Saint Louis': 'St. Louis, Missouri, United States',
  cologne: 'Cologne, Germany',
  '%': undefined,
};

const NAMES_BY_POSITION = [
  [{ latitude: 51.52, longitude: -0.1 }, 'London'],
  [{ latitude: 52.2, longitude: 0.12 }, 'Cambridge'],
  [{ latitude: 0, longitude: -140 }, undefined],
];

// One test, because each database imports the gazetteer anew.
it('finds cities by typed name and by position', async () => {
  const { api } = await createUser(await startTestServer());

  for (const [query, expected] of Object.entries(CITIES_BY_QUERY)) {
    const [city] = (await api.get('/cities').query({ query }).expect(200)).body.cities;
    expect.soft(city && `${city.name}, ${city.area}`, query).toBe(expected);
  }
  for (const [position, expected] of NAMES_BY_POSITION) {
    const { city } = (await api.get('/cities/nearest').query(position).expect(200)).body;
    expect.soft(city?.name).toBe(expected);
  }
});
