import { updateReleasePreferences } from '../../src/commands/tracking/edit-release-preferences.js';
import { GAME_PLATFORMS } from '../../src/lib/release-preferences.js';
import { SAMPLE_SERVICES } from '../catalog/sample-services.js';
import type { SampleSeed } from './sample-seeder.js';

function createSelection(options: { id: number }[]): Record<string, boolean> {
  return Object.fromEntries(options.map(({ id }) => [id, true]));
}

export async function seedReleasePreferences({ context, getUser }: SampleSeed): Promise<void> {
  const user = getUser('maya');
  const { lumen, kestrel, 'harbour-player': harbourPlayer } = SAMPLE_SERVICES;
  await context.database.models.StreamingService.bulkCreate(
    Object.values(SAMPLE_SERVICES).map((service, position) => ({
      ...service,
      position,
      region: user.region,
      fetchedAt: 0,
    })),
  );
  await updateReleasePreferences(context, user.id, {
    serviceChanges: createSelection([harbourPlayer, lumen, kestrel]),
    platformChanges: createSelection(
      GAME_PLATFORMS.filter(({ name }) => name === 'Switch' || name === 'PC'),
    ),
  });
}
