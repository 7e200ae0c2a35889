import { describe, expect, it } from 'vitest';

import { listPageEndpoints, prepareRequest } from '../../bench/cases/index.js';
import { sendRequest } from '../../bench/http-client.js';
import { INVALID_TEXTS, UNUSUAL_VALUES } from './bad-values.js';
import {
  assertReadsSucceed,
  listFields,
  sendFieldValues,
  startSeededServer,
} from './field-requests.js';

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

function assertNoServerError({ status }, label) {
  expect.soft(status, label).toBeLessThan(500);
}

describe('every web page and form', { timeout: 900_000 }, () => {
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
