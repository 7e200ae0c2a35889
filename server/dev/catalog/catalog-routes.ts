import express, { Router, type RequestHandler } from 'express';
import path from 'node:path';
import { z } from 'zod';

import { storeProviderItems } from '../../src/catalog-sync/store-catalog-entries.js';
import type { AppContext } from '../../src/context.js';
import type { JobRunner } from '../../src/jobs/job-runner.js';
import { addDays, DAY_MS, getLocalDateTime } from '../../src/lib/time.js';
import type { ProviderItem } from '../../src/providers/entries.js';
import { createAnnouncementHandler } from './announce-work.js';
import type { FakeCatalogProvider } from './fake-catalog-provider.js';
import { SAMPLE_TIME_ZONE } from './sample-builder.js';
import { SAMPLE_SERVICES, setOffer } from './sample-services.js';

const dateMoveSchema = z.object({ dayCount: z.int().default(14) }).prefault({});
const offerSchema = z
  .object({
    service: z
      .enum(Object.keys(SAMPLE_SERVICES) as (keyof typeof SAMPLE_SERVICES)[])
      .default('lumen'),
    isOffered: z.boolean().default(true),
  })
  .prefault({});

/** Moves every date of `item` that is after `today`. */
function moveDates(item: ProviderItem, today: string, dayCount: number): void {
  for (const release of item.releases ?? []) {
    if (!release.date || release.date.date <= today) continue;
    release.date = { date: addDays(release.date.date, dayCount), precision: 'day' };
    if (item.event?.startsAt) item.event.startsAt += dayCount * DAY_MS;
  }
  for (const episode of item.episodes ?? []) {
    if (!episode.airDate || episode.airDate <= today) continue;
    episode.airDate = addDays(episode.airDate, dayCount);
    if (episode.airsAt) episode.airsAt += dayCount * DAY_MS;
  }
}

function addTrailer(item: ProviderItem): void {
  const { trailers = [] } = item;
  const number = trailers.length + 1;
  item.trailers = [
    { name: `Trailer ${number}`, url: `https://example.com/trailers/${number}` },
    ...trailers,
  ];
}

function serveImages(directoryName: string): RequestHandler {
  return express.static(path.join(import.meta.dirname, directoryName), { maxAge: DAY_MS });
}

export function createCatalogRoutes(
  context: AppContext,
  provider: FakeCatalogProvider,
  jobRunner: JobRunner,
): Router {
  /** The handler edits the item at the provider, stores it as a refresh would and runs the jobs. */
  function createEditHandler(
    editItem: (item: ProviderItem, body: unknown) => void,
  ): RequestHandler<{ slug: string }> {
    return async (request, response) => {
      const item = provider.findItem(request.params.slug);
      if (item) {
        editItem(item, request.body);
        await storeProviderItems(context, { provider: provider.name, depth: 'details' }, [item]);
        await jobRunner.runAllJobs();
      }
      response.sendStatus(item ? 204 : 404);
    };
  }

  return Router()
    .use('/backdrops', serveImages('backdrops'))
    .use('/covers', serveImages('covers'))
    .use('/stills', serveImages('stills'))
    .post(
      '/catalog/:slug/offers',
      createEditHandler((item, body) => {
        const { service, isOffered } = offerSchema.parse(body);
        setOffer(item, SAMPLE_SERVICES[service], isOffered);
      }),
    )
    .post('/catalog/:slug/trailers', createEditHandler(addTrailer))
    .post('/catalog/:slug/works', createAnnouncementHandler(context, provider, jobRunner))
    .post(
      '/catalog/:slug/date-moves',
      createEditHandler((item, body) => {
        const today = getLocalDateTime(context.clock.getNow(), SAMPLE_TIME_ZONE).date;
        moveDates(item, today, dateMoveSchema.parse(body).dayCount);
      }),
    );
}
