import { SAMPLE_SERVICES } from '../dev/catalog/sample-services.js';
import { storeProviderItems } from '../src/catalog-sync/store-catalog-entries.js';
import { buildItem, buildRelease } from './stub-catalog.js';

export const { lumen: LUMEN, kestrel: KESTREL } = SAMPLE_SERVICES;
export const SWITCH = { id: 130, name: 'Switch' };
export const PS5 = { id: 167, name: 'PS5' };

/** `platform` is a streaming service or a game platform. */
export function buildPlatformRelease(type, date, platform) {
  return buildRelease(type, date, { platform: platform.name, platformId: platform.id });
}

export function buildOffer(service, region = 'GB') {
  return { serviceId: service.id, serviceName: service.name, region };
}

export function buildMovie(title, theatricalDate, { releases = [], ...fields } = {}) {
  return buildItem('movie', title, {
    releases: [buildRelease('theatrical', theatricalDate), ...releases],
    offers: [],
    ...fields,
  });
}

/** Stores `item` as a refresh by the stub provider would, and returns its target. */
export async function storeItem({ context }, item) {
  const [id] = await storeProviderItems(context, { provider: 'stub', depth: 'details' }, [item]);
  return { targetType: 'item', id };
}

export function patchReleasePreferences(user, update) {
  return user.api.patch('/release-preferences').send(update);
}

/** Lists the services first, as a picker does. */
export async function pickServices(user, services, update = {}) {
  await user.api.get('/streaming-services').expect(200);
  const serviceChanges = Object.fromEntries(services.map(({ id }) => [id, true]));
  return patchReleasePreferences(user, { serviceChanges, ...update }).expect(200);
}
