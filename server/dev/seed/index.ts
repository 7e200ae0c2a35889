import type { SampleSeeder } from './sample-seeder.js';
import { seedCatalogChanges } from './seed-catalog-changes.js';
import { seedCustomItems } from './seed-custom-items.js';
import { seedFriends } from './seed-friends.js';
import { seedHistory } from './seed-history.js';
import { seedHouseholds } from './seed-households.js';
import { seedLists } from './seed-lists.js';
import { seedReleasePreferences } from './seed-release-preferences.js';

/** In the order in which they run. */
export const sampleSeeders: SampleSeeder[] = [
  seedLists,
  seedHistory,
  seedReleasePreferences,
  seedCatalogChanges,
  seedCustomItems,
  seedFriends,
  seedHouseholds,
];
