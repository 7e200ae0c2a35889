import express from 'express';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';

import { createCatalogProviders } from '../src/providers/create-catalog-providers.js';
import { RequestLimiter } from '../src/providers/http/request-limiter.js';
import { startTestServer } from './test-server.js';

export const REQUEST_OPTIONS = { priority: 'interactive' };

/**
 * Serves `routes` on loopback until the test ends. Each maps a path to a JSON body, a status code,
 * or a function of the Express request and response that returns either. Other paths get 404.
 */
export async function startProviderServer(routes) {
  const requests = [];
  const app = express().use(express.text({ type: '*/*' }), async (request, response) => {
    requests.push(request);
    const route = routes[request.path] ?? 404;
    const result = typeof route === 'function' ? await route(request, response) : route;
    if (response.headersSent) return;
    if (typeof result === 'number') response.set('retry-after', '0').sendStatus(result);
    else response.json(result);
  });

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { baseUrl: `http://127.0.0.1:${server.address().port}`, requests };
}

/** Keeps the daily quota, but makes no pause between requests. */
export function createUnthrottledLimiter(limits, context) {
  return new RequestLimiter({ ...limits, intervalMs: 0 }, context);
}

/** Returns the real adapter called `name`, connected to a loopback server that serves `routes`. */
export async function startProvider(name, routes) {
  const { baseUrl, requests } = await startProviderServer(routes);
  const environment = {
    CATALOG_PROVIDERS: name,
    [`${name.toUpperCase()}_BASE_URL`]: baseUrl,
    TMDB_ACCESS_TOKEN: 'tmdb-token',
    GOOGLEBOOKS_API_KEY: 'google-key',
    IGDB_CLIENT_ID: 'igdb-id',
    IGDB_CLIENT_SECRET: 'igdb-secret',
    IGDB_TOKEN_URL: `${baseUrl}/token`,
    TICKETMASTER_API_KEY: 'ticketmaster-key',
  };
  const { context } = await startTestServer({ settings: { MAIL_FROM: 'morrow@example.com' } });
  const [provider] = createCatalogProviders(environment, context, createUnthrottledLimiter);
  return { provider, requests };
}

/** Parses `source:type:id`. */
export function parseExternalId(text) {
  const [source, type, id] = text.split(':');
  return { source, type, id };
}

export function formatExternalIds({ externalIds }) {
  return externalIds.map(({ source, type, id }) => `${source}:${type}:${id}`);
}

export function resolveId(provider, externalId) {
  return provider.resolveExternalId(parseExternalId(externalId), REQUEST_OPTIONS);
}

export function fetchItem(provider, externalIds, title = '') {
  return provider.fetchItem(
    { title, externalIds: externalIds.map(parseExternalId) },
    REQUEST_OPTIONS,
  );
}

export function fetchCreator(provider, externalId, name = '') {
  return provider.fetchCreator(
    { name, externalIds: [parseExternalId(externalId)] },
    REQUEST_OPTIONS,
  );
}
