import type { AppContext } from '../../../context.js';
import { DAY_MS } from '../../../lib/time.js';
import type { DetectedChange } from './date-change.js';

/** A sale that opened while the server was down is still reported within this time. */
const SALE_LOOKBACK_MS = 7 * DAY_MS;

export async function recordChanges(
  { database, clock }: AppContext,
  itemChanges: { itemId: string; changes: DetectedChange[] }[],
): Promise<void> {
  const createdAt = clock.getNow();
  await database.models.CatalogChange.bulkCreate(
    itemChanges.flatMap(({ itemId, changes }) =>
      changes.map((change) => ({ ...change, itemId, createdAt })),
    ),
  );
}

/** Records each ticket sale that has opened since its event was stored. */
export function recordOpenedSales({ database, clock }: AppContext): Promise<void> {
  const now = clock.getNow();
  return database.runWriteTransaction(() =>
    database.executeStatement(
      `INSERT INTO catalog_changes (item_id, kind, created_at)
       SELECT id, 'tickets', on_sale_at FROM items
       WHERE on_sale_at BETWEEN $startsAt AND $now AND on_sale_at > created_at AND lifecycle = 'active'
         AND NOT EXISTS (SELECT 1 FROM catalog_changes WHERE item_id = items.id AND kind = 'tickets')`,
      { now, startsAt: now - SALE_LOOKBACK_MS },
    ),
  );
}
