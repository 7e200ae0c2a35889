import { expect } from 'vitest';

import { createFixture } from '../../bench/cases/fixture.js';
import { getApiEndpoint, listPageEndpoints, prepareRequest } from '../../bench/cases/index.js';
import { sendRequest } from '../../bench/http-client.js';
import { seedDataset } from '../../bench/seed/dataset.js';
import { NOW } from '../../bench/seed/sql.js';
import { FakePurchaseVerifier } from '../../dev/fake-purchase-verifier.js';
import { DATA_DIRECTORY } from '../../dev/settings.js';
import { attachGazetteer } from '../../src/modules/catalog/cities/gazetteer-service.js';
import { routes } from '../../src/routes/index.js';
import { startWebsite } from '../web-client.js';

const DATASET = {
  followedArtistCount: 1,
  itemCount: 20,
  followCount: 5,
  friendCount: 3,
  unrelatedUserCount: 0,
};
const LOCATIONS = ['params', 'query', 'body'];

export const apiEndpoints = routes.map((route) => ({
  ...getApiEndpoint(route.operationId),
  route,
}));

export function listFields(endpoint, getFieldsByName) {
  return LOCATIONS.flatMap((location) =>
    Object.keys(getFieldsByName(location) ?? {}).map((name) => ({ endpoint, location, name })),
  );
}

export async function startSeededServer() {
  const server = await startWebsite({
    settings: { TRUSTED_PROXY_COUNT: '1' },
    purchaseVerifier: new FakePurchaseVerifier({ getNow: () => NOW }),
  });
  const {
    origin,
    context: { database },
  } = server;
  await attachGazetteer(database, DATA_DIRECTORY);
  const userId = await seedDataset(database, DATASET);
  const { followCount } = DATASET;
  return { server, ...(await createFixture({ origin, database, followCount }, userId)) };
}

export async function sendInput({ origin }, endpoint, input) {
  return sendRequest(await endpoint.createRequest(origin, input));
}

/** Sends a request that is valid except for one field, once with each of `values` in that field. */
export async function sendFieldValues(
  fixture,
  { endpoint, location, name },
  values,
  assertResponse,
) {
  let input;
  for (const value of values) {
    input ??= await endpoint.prepareInput(fixture);
    const fields = { ...input[location], [name]: value };
    const response = await sendInput(fixture, endpoint, { ...input, [location]: fields });
    assertResponse(
      response,
      `${endpoint.name} ${location}.${name} = ${JSON.stringify(value)?.slice(0, 60)}`,
    );
    if (!endpoint.isRead && response.status < 400) input = undefined;
  }
}

export async function assertReadsSucceed(fixture) {
  for (const endpoint of [...apiEndpoints, ...listPageEndpoints()].filter(({ isRead }) => isRead)) {
    const { status } = await sendRequest(await prepareRequest(fixture, endpoint));
    expect.soft(status, endpoint.name).toBe(200);
  }
}
