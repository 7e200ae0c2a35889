import { refreshPopularItems } from '../../src/catalog-sync/refresh-popular-items.js';
import {
  storeProviderCreators,
  storeProviderItems,
} from '../../src/catalog-sync/store-catalog-entries.js';
import { setPlanGrant } from '../../src/commands/accounts/update-plan.js';
import type { AppContext } from '../../src/context.js';
import type { User } from '../../src/database/models/accounts.js';
import { DAY_MS, getLocalDateTime } from '../../src/lib/time.js';
import type { EntrySource } from '../../src/modules/catalog/storage/entry-source.js';
import { addListedItems } from '../../src/modules/catalog/storage/listing-service.js';
import type { FakeCatalogProvider } from '../catalog/fake-catalog-provider.js';
import { SAMPLE_PROVIDER_NAME, SAMPLE_TIME_ZONE } from '../catalog/sample-builder.js';
import { listSampleWorks } from '../catalog/sample-facts.js';
import {
  getSampleEmail,
  SAMPLE_ACCOUNT_NAMES,
  SAMPLE_ACCOUNTS,
  type SampleAccountName,
} from './sample-accounts.js';
import type { SampleSeeder } from './sample-seeder.js';
import { seedCatalogChanges } from './seed-catalog-changes.js';
import { seedCustomItems } from './seed-custom-items.js';
import { seedFriends } from './seed-friends.js';
import { seedHistory } from './seed-history.js';
import { seedHouseholds } from './seed-households.js';
import { seedLists } from './seed-lists.js';
import { seedReleasePreferences } from './seed-release-preferences.js';

const ACCOUNT_AGE_MS = 90 * DAY_MS;

/** In the order in which they run. */
const SAMPLE_SEEDERS: SampleSeeder[] = [
  seedLists,
  seedHistory,
  seedReleasePreferences,
  seedCatalogChanges,
  seedCustomItems,
  seedFriends,
  seedHouseholds,
];

async function createAccounts({ database, clock }: AppContext): Promise<User[]> {
  const users = await database.models.User.bulkCreate(
    SAMPLE_ACCOUNT_NAMES.map((name) => ({
      email: getSampleEmail(name),
      displayName: SAMPLE_ACCOUNTS[name].displayName,
      plan: SAMPLE_ACCOUNTS[name].plan ?? 'free',
      timeZone: SAMPLE_TIME_ZONE,
      region: 'GB',
      language: 'en',
      isSetupPending: name === 'new',
      createdAt: clock.getNow() - ACCOUNT_AGE_MS,
    })),
  );
  for (const user of users.filter(({ plan }) => plan === 'paid')) {
    await setPlanGrant({ database, clock }, user.id, true);
  }
  return users.map((user) => user.get());
}

async function storeSampleCatalog(
  context: AppContext,
  provider: FakeCatalogProvider,
): Promise<void> {
  const source: EntrySource = { provider: provider.name, depth: 'details' };
  const creatorIds = await storeProviderCreators(context, source, provider.creators);
  const itemIds = await storeProviderItems(context, source, provider.items);
  const items = provider.items.map((item, index) => ({ ...item, id: itemIds[index] ?? '' }));
  // A refresh of each creator would store every item again for each of its credits.
  for (const [index, creator] of provider.creators.entries()) {
    await addListedItems(context.database, {
      creatorId: creatorIds[index] ?? '',
      provider: provider.name,
      worksById: new Map(listSampleWorks(items, creator).map((work) => [work.id, work])),
    });
  }
  await refreshPopularItems(context, provider, { priority: 'background' });
}

async function runSeeders(context: AppContext, users: User[]): Promise<void> {
  const { database, clock } = context;
  const externalIds = await database.models.ExternalId.findAll({
    where: { source: SAMPLE_PROVIDER_NAME },
  });
  const idsBySlug = new Map(externalIds.map(({ externalId, targetId }) => [externalId, targetId]));
  const getTargetId = (slug: string): string => {
    const id = idsBySlug.get(slug);
    if (!id) throw new Error(`The sample catalog has no entry with slug "${slug}"`);
    return id;
  };
  const getUser = (name: SampleAccountName): User => {
    const user = users.find(({ email }) => email === getSampleEmail(name));
    if (!user) throw new Error(`users has no sample account with name "${name}"`);
    return user;
  };
  const today = getLocalDateTime(clock.getNow(), SAMPLE_TIME_ZONE).date;
  for (const runSeeder of SAMPLE_SEEDERS) {
    await runSeeder({ context, today, getUser, getItemId: getTargetId, getCreatorId: getTargetId });
  }
  // The dev routes store their own edits, so refreshing the samples would only slow each clock change.
  await database.models.RefreshTarget.destroy({ where: {} });
}

/**
 * Creates the sample accounts once and, given `provider`, their lists. The catalog is stored at
 * every start, because its cover URLs contain the server's address.
 */
export function seedDatabase(
  context: AppContext,
  provider: FakeCatalogProvider | null,
): Promise<void> {
  const { database } = context;
  return database.runWriteTransaction(async () => {
    if (provider) await storeSampleCatalog(context, provider);
    const where = { email: SAMPLE_ACCOUNT_NAMES.map(getSampleEmail) };
    if ((await database.models.User.count({ where })) > 0) return;

    const users = await createAccounts(context);
    if (provider) await runSeeders(context, users);
  });
}
