import { createDeviceUser } from './alerts.js';
import { insertRows } from './factories.js';
import { startProvider } from './provider-server.js';

/** Returns a user of a server whose real adapters get `routesByProvider` from loopback servers. */
export async function createBostonUser(routesByProvider, attributes = {}) {
  const adapters = await Promise.all(
    Object.entries(routesByProvider).map(([name, routes]) => startProvider(name, routes)),
  );
  const user = await createDeviceUser(
    { timeZone: 'America/New_York', region: 'US', ...attributes },
    { catalogProviders: adapters.map(({ provider }) => provider) },
  );
  await insertRows(user.server, 'EventLocation', [
    {
      userId: user.id,
      name: 'Boston',
      latitude: 42.36,
      longitude: -71.06,
      radiusKm: 50,
      position: 0,
    },
  ]);
  return user;
}
