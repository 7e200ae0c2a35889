import { addDays, DAY_MS, getZonedInstant, HOUR_MS } from '../../src/lib/time.js';
import type { DetectedChange } from '../../src/modules/catalog/changes/date-change.js';
import { SAMPLE_TIME_ZONE } from '../catalog/sample-builder.js';
import type { SampleSeed } from './sample-seeder.js';

export async function seedCatalogChanges({ context, today, getItemId }: SampleSeed): Promise<void> {
  const createDateSet = (dayOffset: number): DetectedChange => ({
    kind: 'date_set',
    date: addDays(today, dayOffset),
    datePrecision: 'day',
  });
  const createDelay = (previousDayOffset: number, dayOffset: number): DetectedChange => ({
    ...createDateSet(dayOffset),
    kind: 'date_moved',
    isDelay: true,
    previousDate: addDays(today, previousDayOffset),
    previousDatePrecision: 'day',
  });
  const changes: [ageDays: number, slug: string, change: DetectedChange][] = [
    [20, 'black-pine-county', { kind: 'new_season', releaseType: 'season', season: 3 }],
    [12, 'slow-weather-tour-liverpool', { kind: 'new_event' }],
    [9, 'the-last-cartographer', { ...createDelay(7, 21), releaseType: 'theatrical' }],
    [4, 'the-tin-astronomer', { kind: 'new_work' }],
    [3, 'fourth-floor-walk-up', { ...createDateSet(84), releaseType: 'season', season: 4 }],
    [2, 'perihelion', { kind: 'trailer', trailerUrl: 'https://example.com/trailers/perihelion' }],
    [0, 'slow-weather-tour-manchester', { kind: 'tickets' }],
    [0, 'starwright-ii', { ...createDelay(35, 70), releaseType: 'game', platforms: ['PC', 'PS5'] }],
  ];

  const todayStartsAt = getZonedInstant(today, 0, SAMPLE_TIME_ZONE);
  const newestAt = Math.max(context.clock.getNow() - 2 * HOUR_MS, todayStartsAt);
  await context.database.models.CatalogChange.bulkCreate(
    changes.map(([ageDays, slug, change]) => ({
      ...change,
      itemId: getItemId(slug),
      createdAt: newestAt - ageDays * DAY_MS,
    })),
  );
}
