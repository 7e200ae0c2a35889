import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';

import { callOperation, createEmptyAccount } from '../../bench/cases/fixture.js';
import { prepareRequest } from '../../bench/cases/index.js';
import { sendRequest } from '../../bench/http-client.js';
import { ALERT_INSTANT } from '../../bench/seed/sql.js';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import { ERROR_STATUSES } from '../../src/http/errors.js';
import { formatInstant } from '../../src/lib/time.js';
import { startWebsite } from '../web-client.js';
import {
  generateValues,
  INVALID_JSON_VALUES,
  INVALID_TEXTS,
  UNUSUAL_VALUES,
} from './bad-values.js';
import {
  apiEndpoints,
  assertReadsSucceed,
  listFields,
  sendFieldValues,
  sendInput,
  startSeededServer,
} from './field-requests.js';

/** The id in one of these paths names a catalog entry, which belongs to no user. */
const CATALOG_PATH_PATTERN = /^\/(items|creators|follows)\//;
/** Any account is a valid target, so refusing an unknown id would reveal which accounts exist. */
const ANY_ACCOUNT_OPERATIONS = ['blockUser', 'reportUser'];
const ANY_ID_OPERATIONS = [
  ...ANY_ACCOUNT_OPERATIONS,
  // The client chooses a custom item's id, and a queued deletion can follow another device's.
  'putCustomItem',
  'deleteCustomItem',
  // Its itemId is a condition, not a target.
  'deleteCountdown',
];
const ID_NAMES = ['id', 'episodeId', 'itemId', 'userId'];
const USER_ID_LIST_NAMES = ['friendIds', 'inviteeIds', 'memberIds'];

const operations = Object.values(openApiDocument.paths).flatMap((item) => Object.values(item));
const apiFields = apiEndpoints.flatMap((endpoint) =>
  listFields(endpoint, (location) => endpoint.route[location]?.shape),
);

function assertRefusal({ status, body }, label) {
  const code = status >= 400 && status < 500 ? JSON.parse(body).code : undefined;
  expect.soft(ERROR_STATUSES[code], `${label} returned ${status}`).toBe(status);
}

function assertSuccessOrRefusal(response, label) {
  if (response.status >= 300) assertRefusal(response, label);
}

describe('every API operation', { timeout: 900_000 }, () => {
  it('in the OpenAPI file has a case', () => {
    expect(apiEndpoints.map(({ name }) => name).sort()).toEqual(
      operations.map(({ operationId }) => operationId).sort(),
    );
  });

  it('with a request body has body fields to vary', () => {
    const bodyFields = apiFields.filter(({ location }) => location === 'body');
    const bodyOperations = operations.filter(({ requestBody }) => requestBody);

    expect(new Set(bodyFields.map(({ endpoint }) => endpoint.name))).toEqual(
      new Set(bodyOperations.map(({ operationId }) => operationId)),
    );
  });

  it('refuses a missing or unknown session token, unless it is public', async () => {
    const server = await startWebsite();
    const params = Object.fromEntries(apiFields.map(({ name }) => [name, 'unknown']));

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

  it('refuses an unknown id', async () => {
    const fixture = await startSeededServer();

    for (const field of apiFields.filter(
      ({ endpoint, name }) => ID_NAMES.includes(name) && !ANY_ID_OPERATIONS.includes(endpoint.name),
    )) {
      await sendFieldValues(fixture, field, [randomUUID()], assertRefusal);
    }
  });

  it('that takes any account answers an unknown id like a stranger’s', async () => {
    const fixture = await startSeededServer();
    const stranger = await createEmptyAccount(fixture);
    const fields = apiFields.filter(
      ({ endpoint, name }) =>
        ID_NAMES.includes(name) && ANY_ACCOUNT_OPERATIONS.includes(endpoint.name),
    );

    for (const field of fields) {
      const responses = [];
      await sendFieldValues(fixture, field, [stranger.id, randomUUID()], ({ status, body }) =>
        responses.push(`${status} ${body}`),
      );
      expect.soft(responses, field.endpoint.name).toEqual(['204 ', '204 ']);
    }
    expect(fields).toHaveLength(ANY_ACCOUNT_OPERATIONS.length);
  });

  it("answers another user's id in the path with the same not_found as an unknown id", async () => {
    const fixture = await startSeededServer();
    const account = await createEmptyAccount(fixture);

    for (const endpoint of apiEndpoints.filter(
      ({ name, route }) =>
        route.params?.shape.id &&
        !CATALOG_PATH_PATTERN.test(route.path) &&
        !ANY_ID_OPERATIONS.includes(name),
    )) {
      const input = await endpoint.prepareInput(fixture);
      const sendId = async (id) => {
        const response = await sendInput(fixture, endpoint, { ...input, account, params: { id } });
        return `${response.status} ${String(response.body).replace(id, '')}`;
      };

      const response = await sendId(input.params.id);

      expect.soft(response, endpoint.name).toContain('404 {"code":"not_found"');
      expect.soft(response, endpoint.name).toBe(await sendId(randomUUID()));
    }
  });

  it('refuses an unrelated or unknown user in a list of user ids', async () => {
    const fixture = await startSeededServer();
    const { id } = await createEmptyAccount(fixture);

    for (const field of apiFields.filter(({ name }) => USER_ID_LIST_NAMES.includes(name))) {
      await sendFieldValues(fixture, field, [[id], [randomUUID()]], assertRefusal);
    }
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
