import type { RequestHandler } from 'express';
import { z } from 'zod';

import { refreshCreator } from '../../src/catalog-sync/refresh-creator.js';
import type { AppContext } from '../../src/context.js';
import type { JobRunner } from '../../src/jobs/job-runner.js';
import { CATEGORY_BY_CREATOR_KIND, type CreatorKind } from '../../src/lib/catalog-enums.js';
import { getLocalDateTime } from '../../src/lib/time.js';
import { listExternalIdOwners } from '../../src/modules/catalog/storage/queries.js';
import type {
  ExternalId,
  ProviderCreator,
  ProviderItem,
  ProviderRelease,
} from '../../src/providers/entries.js';
import type { FakeCatalogProvider } from './fake-catalog-provider.js';
import {
  createSampleId,
  createSlug,
  resolveSampleDate,
  SAMPLE_TIME_ZONE,
} from './sample-builder.js';

const announcementSchema = z
  .object({
    title: z.string().trim().min(1).default('The Far Shore'),
    /** Null announces the work without a date. */
    dayCount: z.int().nullable().default(60),
  })
  .prefault({});

const RELEASE_TYPES_BY_KIND: Record<CreatorKind, ProviderRelease['type']> = {
  author: 'publication',
  artist: 'album',
  performer: 'event',
  person: 'theatrical',
  film_collection: 'theatrical',
  game_series: 'game',
  game_studio: 'game',
};

/** Returns the field in which a work names `creator`. */
function createAttribution(
  creator: ProviderCreator,
  externalId: ExternalId,
): Partial<ProviderItem> {
  const { kind, name } = creator;
  switch (kind) {
    case 'person':
      return { credits: [{ kind: 'crew', externalId, name, role: 'Director' }] };
    case 'game_studio':
      return { credits: [{ kind: 'studio', externalId, name, role: 'Developer' }] };
    case 'film_collection':
    case 'game_series':
      return { series: { externalId, name } };
    default:
      return { creators: [creator], subtitle: name };
  }
}

/** The handler gives a creator a new work at the provider, refreshes them and runs the jobs. */
export function createAnnouncementHandler(
  context: AppContext,
  provider: FakeCatalogProvider,
  jobRunner: JobRunner,
): RequestHandler<{ slug: string }> {
  return async (request, response) => {
    const creator = provider.creators.find(({ name }) => createSlug(name) === request.params.slug);
    const [stored] = await listExternalIdOwners(context.database, creator?.externalIds ?? []);
    if (!creator || !stored) {
      response.sendStatus(404);
      return;
    }

    const { title, dayCount } = announcementSchema.parse(request.body);
    const today = getLocalDateTime(context.clock.getNow(), SAMPLE_TIME_ZONE).date;
    provider.items.push({
      targetType: 'item',
      category: CATEGORY_BY_CREATOR_KIND[creator.kind],
      externalIds: [createSampleId('item', createSlug(`${title} ${creator.name}`))],
      title,
      isInProduction: true,
      releases: [
        { type: RELEASE_TYPES_BY_KIND[creator.kind], date: resolveSampleDate(dayCount, today) },
      ],
      ...createAttribution(creator, stored.externalId),
    });
    await refreshCreator(context, provider, stored.id, { priority: 'background' });
    await jobRunner.runAllJobs();
    response.sendStatus(204);
  };
}
