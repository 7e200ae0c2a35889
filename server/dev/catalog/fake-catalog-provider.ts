import type { AppContext } from '../../src/context.js';
import { CATEGORIES, CREATOR_KINDS } from '../../src/lib/catalog-enums.js';
import { normalizeTitle } from '../../src/lib/text.js';
import { DAY_MS, getLocalDateTime } from '../../src/lib/time.js';
import type {
  CatalogProvider,
  ExternalIdResolution,
} from '../../src/providers/catalog-provider.js';
import {
  getEntryName,
  isSameExternalId,
  type CreatorReference,
  type ExternalId,
  type ItemReference,
  type ProviderCreator,
  type ProviderCreatorDetails,
  type ProviderEntry,
  type ProviderEpisode,
  type ProviderItem,
  type ProviderStreamingService,
} from '../../src/providers/entries.js';
import { createSampleId, SAMPLE_PROVIDER_NAME, SAMPLE_TIME_ZONE } from './sample-builder.js';
import { createSampleCatalog } from './sample-catalog.js';
import { listCreditedCreators, listSampleWorks } from './sample-facts.js';
import { SAMPLE_SERVICES } from './sample-services.js';

const POPULAR_SLUGS = [
  'perihelion',
  'crown-of-ash',
  'slow-weather',
  'drift-protocol',
  'frost-and-oath',
  'halcyon-station',
  'cafe-manana',
  'the-second-witness',
  'afterimage',
  'room-614',
  'the-last-cartographer',
  'sands-of-ishkar',
];

function findEntry<Entry extends ProviderEntry>(
  entries: Entry[],
  externalIds: ExternalId[],
): Entry | undefined {
  return entries.find((entry) =>
    entry.externalIds.some((entryId) => externalIds.some((id) => isSameExternalId(id, entryId))),
  );
}

/** Serves the sample catalog from memory. A change to `items` shows at the next refresh. */
export class FakeCatalogProvider implements CatalogProvider {
  readonly name = SAMPLE_PROVIDER_NAME;
  readonly categories = CATEGORIES;
  readonly refreshPolicy = { kinds: [...CATEGORIES, ...CREATOR_KINDS], maxIntervalMs: DAY_MS };
  readonly credits = [
    {
      name: 'Sample catalogue',
      url: 'https://example.com',
      notice: 'Every title and person in this catalogue is invented.',
    },
  ];
  readonly items: ProviderItem[];
  readonly creators: ProviderCreator[];

  constructor(private readonly entries: ProviderEntry[]) {
    this.items = entries.filter((entry) => entry.targetType === 'item');
    this.creators = entries.filter((entry) => entry.targetType === 'creator');
  }

  findItem(slug: string): ProviderItem | undefined {
    return findEntry(this.items, [createSampleId('item', slug)]);
  }

  search(query: string): Promise<ProviderEntry[]> {
    const words = normalizeTitle(query).split(' ');
    const matches = this.entries.filter((entry) => {
      const title = normalizeTitle(getEntryName(entry));
      return words.every((word) => word !== '' && ` ${title}`.includes(` ${word}`));
    });
    return Promise.resolve(matches);
  }

  resolveExternalId({ source, type, id }: ExternalId): Promise<ExternalIdResolution | null> {
    const entry = findEntry(this.entries, [{ source, type, id }]);
    return Promise.resolve(entry ? { kind: 'entry', entry } : null);
  }

  fetchItem({ externalIds }: ItemReference): Promise<ProviderItem | null> {
    return Promise.resolve(findEntry(this.items, externalIds) ?? null);
  }

  fetchEpisodes({ externalIds }: ItemReference): Promise<ProviderEpisode[] | null> {
    return Promise.resolve(findEntry(this.items, externalIds)?.episodes ?? null);
  }

  fetchCreator({ externalIds }: CreatorReference): Promise<ProviderCreatorDetails | null> {
    const creator = findEntry(this.creators, externalIds);
    if (!creator) return Promise.resolve(null);
    const items = listSampleWorks(this.items, creator);
    return Promise.resolve({ creator, items });
  }

  listStreamingServices(): Promise<ProviderStreamingService[]> {
    return Promise.resolve(Object.values(SAMPLE_SERVICES));
  }

  listPopularItems(): Promise<ProviderItem[]> {
    return Promise.resolve(POPULAR_SLUGS.flatMap((slug) => this.findItem(slug) ?? []));
  }
}

/** Dates the catalog from the day on which `database` was seeded, so a restart moves no date. */
export async function createFakeCatalogProvider({
  config,
  database,
  clock,
}: Pick<AppContext, 'config' | 'database' | 'clock'>): Promise<FakeCatalogProvider> {
  const seededItem = await database.models.Item.findOne({
    where: { provider: SAMPLE_PROVIDER_NAME },
  });
  const today = getLocalDateTime(seededItem?.createdAt ?? clock.getNow(), SAMPLE_TIME_ZONE).date;
  const entries = createSampleCatalog({ today, imagesUrl: `${config.publicUrl}/dev` });
  const items = entries.filter((entry) => entry.targetType === 'item');
  return new FakeCatalogProvider([...entries, ...listCreditedCreators(items)]);
}
