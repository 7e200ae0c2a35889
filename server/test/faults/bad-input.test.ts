import { describe, expect, it, vi } from 'vitest';

import { callOperation, createEmptyAccount, createFixture } from '../../bench/cases/fixture.js';
import { listApiEndpoints, listPageEndpoints, prepareRequest } from '../../bench/cases/index.js';
import { getRoute } from '../../bench/cases/requests.js';
import { sendRequest } from '../../bench/http-client.js';
import { seedDataset } from '../../bench/seed/dataset.js';
import { ALERT_INSTANT, NOW } from '../../bench/seed/sql.js';
import { FakePurchaseVerifier } from '../../dev/fake-purchase-verifier.js';
import { DATA_DIRECTORY } from '../../dev/settings.js';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import { ERROR_STATUSES } from '../../src/http/errors.js';
import { formatInstant } from '../../src/lib/time.js';
import { attachGazetteer } from '../../src/modules/cities/gazetteer-service.js';
import { startWebsite } from '../web-client.js';
import {
  generateValues,
  INVALID_JSON_VALUES,
  INVALID_TEXTS,
  UNUSUAL_VALUES,
} from './bad-values.js';

const DATASET = { itemCount: 20, followCount: 5, friendCount: 3, unrelatedUserCount: 0 };
const LOCATIONS = ['params', 'query', 'body'];
/** The query parameters that a page reads and its benchmark case omits. */
const OPTIONAL_QUERY_NAMES = {
  'GET /': ['offset', 'section'],
  'GET /my-list': ['offset', 'filter'],
  'GET /search': ['category', 'scope'],
  'GET /titles/:id': ['season', 'marked', 'isPersonal'],
  'GET /creators/:id': ['offset'],
  'GET /shared/:token': ['offset', 'category'],
  'GET /settings': ['saved'],
  'GET /sign-in': ['token', 'returnTo'],
  'GET /welcome': ['returnTo'],
  'GET /plus': ['returnTo'],
};

const apiEndpoints = listApiEndpoints().map((endpoint) => ({
  ...endpoint,
  route: getRoute(endpoint.name),
}));
const apiFields = apiEndpoints.flatMap((endpoint) =>
  listFields(endpoint, (location) => endpoint.route[location]?.shape),
);

function listFields(endpoint, getFieldsByName) {
  return LOCATIONS.flatMap((location) =>
    Object.keys(getFieldsByName(location) ?? {}).map((name) => ({ endpoint, location, name })),
  );
}

async function startSeededServer() {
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

async function sendInput({ origin }, endpoint, input) {
  return sendRequest(await endpoint.createRequest(origin, input));
}

/** Sends a request that is valid except for one field, once with each of `values` in that field. */
async function sendFieldValues(fixture, { endpoint, location, name }, values, assertResponse) {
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

function assertRefusal({ status, body }, label) {
  const code = status >= 400 && status < 500 ? JSON.parse(body).code : undefined;
  expect.soft(ERROR_STATUSES[code], `${label} returned ${status}`).toBe(status);
}

function assertSuccessOrRefusal(response, label) {
  if (response.status >= 300) assertRefusal(response, label);
}

function assertNoServerError({ status }, label) {
  expect.soft(status, label).toBeLessThan(500);
}

async function assertReadsSucceed(fixture) {
  for (const endpoint of [...apiEndpoints, ...listPageEndpoints()].filter(({ isRead }) => isRead)) {
    const { status } = await sendRequest(await prepareRequest(fixture, endpoint));
    expect.soft(status, endpoint.name).toBe(200);
  }
}

describe('every API operation', { timeout: 180_000 }, () => {
  it('in the OpenAPI file has a case', () => {
    const operations = Object.values(openApiDocument.paths).flatMap((item) => Object.values(item));

    expect(apiEndpoints.map(({ name }) => name).sort()).toEqual(
      operations.map(({ operationId }) => operationId).sort(),
    );
    expect(
      new Set(
        apiFields
          .filter(({ location }) => location === 'body')
          .map(({ endpoint }) => endpoint.name),
      ),
    ).toEqual(
      new Set(
        operations.filter(({ requestBody }) => requestBody).map(({ operationId }) => operationId),
      ),
    );
  });

  it('refuses a missing or unknown session token, unless it is public', async () => {
    const server = await startWebsite();
    const params = { id: 'unknown', targetType: 'item', pushToken: 'unknown' };

    for (const endpoint of apiEndpoints.filter(({ route }) => !route.isPublic)) {
      for (const account of [null, { sessionToken: 'unknown' }]) {
        const { body } = await sendInput(server, endpoint, { account, params });
        expect.soft(JSON.parse(body).code, endpoint.name).toBe('unauthenticated');
      }
    }
  });

  it('refuses a malformed, mistyped or oversized body', async () => {
    const fixture = await startSeededServer();

    for (const endpoint of apiEndpoints.filter(({ route }) => route.body)) {
      const request = await prepareRequest(fixture, endpoint);
      for (const body of ['{"name":', 'null', '[]', JSON.stringify(['x'.repeat(1_100_000)])]) {
        assertRefusal(
          await sendRequest({ ...request, body }),
          `${endpoint.name} ${body.slice(0, 9)}`,
        );
      }
    }
  });

  it('refuses a wrong type, NUL, a lone surrogate and oversized text in each field', async () => {
    const fixture = await startSeededServer();

    for (const field of apiFields) {
      const values = field.location === 'body' ? INVALID_JSON_VALUES : INVALID_TEXTS;
      await sendFieldValues(fixture, field, values, assertRefusal);
    }
  });

  it('accepts or refuses extreme and generated values, which break no later read or job', async () => {
    const fixture = await startSeededServer();
    const { id } = await createEmptyAccount(fixture);

    for (const [index, field] of apiFields.entries()) {
      const schema = field.endpoint.route[field.location].shape[field.name];
      const isValid = (value) => schema.safeParse(value).success;
      const values = [
        ...[...UNUSUAL_VALUES, id, [id, id]].filter(isValid),
        ...generateValues(index),
      ];
      await sendFieldValues(fixture, field, values, assertSuccessOrRefusal);
    }

    await assertReadsSucceed(fixture);
    const logError = vi.spyOn(fixture.server.context.logger, 'error');
    await fixture.server.runJobsAt(formatInstant(ALERT_INSTANT));
    expect(logError).not.toHaveBeenCalled();
  });

  it("leaves a user's data unchanged when an unrelated user sends their ids", async () => {
    const fixture = await startSeededServer();

    for (const endpoint of apiEndpoints.filter(
      ({ route }) => route.params?.shape.id || route.body?.shape.itemId,
    )) {
      const input = await endpoint.prepareInput(fixture);
      const exportOwnerData = () =>
        callOperation(fixture, 'exportAccount', { account: input.account });
      const expectedData = await exportOwnerData();

      const response = await sendInput(fixture, endpoint, {
        ...input,
        account: await createEmptyAccount(fixture),
      });

      assertSuccessOrRefusal(response, endpoint.name);
      expect.soft(String(response.body), endpoint.name).not.toMatch(/"User \d+"/);
      expect.soft(await exportOwnerData(), endpoint.name).toEqual(expectedData);
    }
  });
});

describe('every web page and form', { timeout: 180_000 }, () => {
  const values = [...INVALID_TEXTS, ...UNUSUAL_VALUES];

  it('answers a bad value in each field without a server error', async () => {
    const fixture = await startSeededServer();

    for (const endpoint of listPageEndpoints()) {
      const input = await endpoint.prepareInput(fixture);
      for (const field of listFields(endpoint, (location) => input[location])) {
        await sendFieldValues(fixture, field, [...values, fixture.account.id], assertNoServerError);
      }
    }

    await assertReadsSucceed(fixture);
  });

  it('answers a bad optional parameter without a server error', async () => {
    const fixture = await startSeededServer();

    for (const endpoint of listPageEndpoints()) {
      const [location, names] = endpoint.isRead
        ? ['query', OPTIONAL_QUERY_NAMES[endpoint.name] ?? []]
        : ['body', ['returnTo']];
      for (const name of names) {
        await sendFieldValues(
          fixture,
          { endpoint, location, name },
          ['a\0b', '/%', 999_999, ['a', 'b']],
          assertNoServerError,
        );
      }
    }
  });

  it('refuses a post without a body or a CSRF token', async () => {
    const fixture = await startSeededServer();

    for (const endpoint of listPageEndpoints().filter(
      ({ name, isRead }) => !isRead && name !== 'POST /unsubscribe',
    )) {
      const { status } = await sendRequest({
        ...(await prepareRequest(fixture, endpoint)),
        body: undefined,
      });
      expect.soft(status, endpoint.name).toBe(403);
    }
  });
});
