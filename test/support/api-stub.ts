import { waitFor } from '@testing-library/react-native';
import type { AxiosAdapter } from 'axios';

import { getRequestLine } from './request-interceptor';

export interface RecordedRequest {
  params: Record<string, string>;
  query: Record<string, string>;
  body: any;
}

/**
 * Response bodies by operation, as in `'GET /items/{id}'` or `'GET /items/night-desk'`. A function
 * receives the `RecordedRequest` and returns the body. `null` is a response without a body.
 */
export type Responses = Record<string, unknown>;

/** Returns undefined unless the request with `config` calls `operation`. */
function parseRequest(operation: string, config): RecordedRequest | undefined {
  const [methodAndPath, queryString] = getRequestLine(config).split('?');
  const match = methodAndPath.match(`^${operation.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  if (!match) return undefined;
  return {
    params: { ...match.groups },
    query: Object.fromEntries(new URLSearchParams(queryString)),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

/** Answers the app's requests with canned responses, and records them. */
export class ApiStub {
  /** The line of each request that had no response. */
  readonly unansweredLines: string[] = [];
  private readonly responseEntries: [operation: string, response: unknown][] = [];
  private readonly requestConfigs = [];

  constructor() {
    this.setResponses({ 'GET /offline-copies': ({ query }) => this.getOfflineCopies(query) });
  }

  adapter: AxiosAdapter = async (config) => {
    // As on a network, the response arrives in a later task.
    await new Promise(setImmediate);
    this.requestConfigs.push(config);
    for (const [operation, response] of this.responseEntries) {
      const request = parseRequest(operation, config);
      if (!request) continue;
      const body = typeof response === 'function' ? await response(request) : response;
      return {
        status: body ? 200 : 204,
        data: body ? JSON.stringify(body) : '',
        headers: {},
        config,
      };
    }
    this.unansweredLines.push(getRequestLine(config));
    return new Promise(() => undefined);
  };

  /** A later response takes precedence over an earlier one. */
  setResponses(responses: Responses) {
    this.responseEntries.unshift(...Object.entries(responses).reverse());
  }

  /** Answers the write `operation` with `body`, and applies `responses` from then on. */
  setResponsesAfter(operation: string, responses: Responses, body: unknown = null) {
    this.setResponses({
      [operation]: () => {
        this.setResponses(responses);
        return body;
      },
    });
  }

  /** Returns the requests to `operation` that reached the stub, oldest first. */
  listRequests(operation: string) {
    return this.requestConfigs.flatMap((config) => parseRequest(operation, config) ?? []);
  }

  /** Waits until the latest request to `operation` has the fields of `expectedBody`. */
  waitForRequest(operation: string, expectedBody?: object) {
    const expected = expectedBody ? { body: expectedBody } : {};
    return waitFor(() => expect(this.listRequests(operation).slice(-1)).toMatchObject([expected]));
  }

  private async getBody(url: string) {
    return JSON.parse((await this.adapter({ method: 'get', url })).data);
  }

  /** Like the server, combines the responses of other operations. */
  private async getOfflineCopies({ isUpNextIncluded, categories, months, itemIds }) {
    const mapList = (list, getCopy) => Promise.all(list?.split(',').map(getCopy) ?? []);
    return {
      upNextSnapshot: isUpNextIncluded && (await this.getBody('/up-next/snapshot')),
      lists: await mapList(categories, async (category) => ({
        category,
        firstPage: await this.getBody(
          `/my-list?category=${category}&filter=&sort=date&offset=0&limit=100`,
        ),
      })),
      months: await mapList(months, (month) => this.getBody(`/calendar/months/${month}`)),
      items: await mapList(itemIds, (itemId) => this.getBody(`/items/${itemId}`)),
    };
  }
}
