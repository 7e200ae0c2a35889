import type { AppContext } from '../../src/context.js';
import type { User } from '../../src/database/models/accounts.js';
import type { SampleAccountName } from './sample-accounts.js';

export interface SampleSeed {
  context: AppContext;
  /** The day of seeding in London. */
  today: string;
  getUser: (name: SampleAccountName) => User;
  /** `slug` is the name of the item's cover file; an event's ends in its city. */
  getItemId: (slug: string) => string;
  getCreatorId: (slug: string) => string;
}

/** Adds one feature's sample rows. It runs once per database, inside the seeding transaction. */
export type SampleSeeder = (seed: SampleSeed) => Promise<void>;
