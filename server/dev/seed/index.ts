import type { SampleSeeder } from './sample-seeder.js';
import { seedCatalogChanges } from './seed-catalog-changes.js';
import { seedLists } from './seed-lists.js';

/** In the order in which they run. */
export const sampleSeeders: SampleSeeder[] = [seedLists, seedCatalogChanges];
