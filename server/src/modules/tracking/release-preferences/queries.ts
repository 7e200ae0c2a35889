import type { Database } from '../../../database/database.js';
import type { ReleasePreferences } from '../../../lib/release-preferences.js';
import { listServices } from '../../catalog/streaming/queries.js';
import type { ReleasePreferenceDetails } from './schemas.js';

export async function getReleasePreferenceDetails(
  database: Database,
  preferences: ReleasePreferences,
): Promise<ReleasePreferenceDetails> {
  const serviceIds = preferences.services.map(({ id }) => id);
  return { ...preferences, services: await listServices(database, serviceIds) };
}
