import { describe, expect, it } from 'vitest';

import { createItem, insertRows } from '../../test/factories.js';
import { createTvmazeEpisode, createTvmazeRoutes } from '../../test/provider-fixtures.js';
import { startProviderServer } from '../../test/provider-server.js';
import { startTestServer } from '../../test/test-server.js';
import { runAdminCommand } from './commands.js';

async function startWithProviders(providerNames, routes = {}) {
  const server = await startTestServer();
  const { baseUrl } = await startProviderServer(routes);
  const environment = {
    DATABASE_PATH: server.context.config.databasePath,
    PUBLIC_URL: 'https://morrow.example',
    SMTP_URL: 'smtp://127.0.0.1',
    CATALOG_PROVIDERS: providerNames,
    TVMAZE_BASE_URL: baseUrl,
    GOOGLEBOOKS_BASE_URL: baseUrl,
    GOOGLEBOOKS_API_KEY: 'secret-key',
  };
  return { server, environment };
}

describe('check-providers', () => {
  const routes = {
    ...createTvmazeRoutes([createTvmazeEpisode()]),
    '/updates/shows': {},
    '/volumes': 400,
  };

  it('prints each step that worked', async () => {
    const { environment } = await startWithProviders('tvmaze', routes);

    expect((await runAdminCommand(['check-providers', 'orbit'], environment)).split('\n')).toEqual([
      'tvmaze',
      '  ok: search for "orbit" (results: 1)',
      '  ok: fetch of "Low Orbit" (dates: 1)',
      '  ok: change feed or batch query',
    ]);
  });

  it('fails with the cause, and still checks the other providers', async () => {
    const { environment } = await startWithProviders('tvmaze,googlebooks', routes);

    await expect(runAdminCommand(['check-providers'], environment)).rejects.toThrow(
      /ok: fetch of "Low Orbit".*FAILED: googlebooks request for volumes failed: status 400\nFailed: googlebooks$/s,
    );
  });
});

it('prints quota use, backlog and the oldest overdue refresh', async () => {
  const { server, environment } = await startWithProviders('googlebooks');
  const provider = 'googlebooks';
  const { id: targetId } = await createItem(server, { title: 'Dry Country' });
  const refreshAt = Date.parse('2020-01-01');
  await insertRows(server, 'RefreshSchedule', [
    { targetId, targetType: 'item', provider, refreshAt, retryAt: 0, failureCount: 2 },
  ]);
  await insertRows(server, 'ProviderRequest', [
    { provider, priority: 'import', sentAt: Date.now() },
  ]);

  expect((await runAdminCommand(['status'], environment)).split('\n')).toEqual([
    'googlebooks',
    '  Quota: 1 of 1000 requests in the last 24 hours (interactive 0, confirmation 0, background 0, import 1)',
    '  Backlog: 1 due of 1 scheduled, 1 failing',
    '  Oldest overdue: "Dry Country", due 2020-01-01T00:00:00.000Z',
  ]);
});
