import { col, Op } from 'sequelize';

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
  return database.runWriteTransaction(async () => {
    const { CatalogChange, Item } = database.models;
    const onSaleAt = { [Op.between]: [now - SALE_LOOKBACK_MS, now], [Op.gt]: col('created_at') };
    const events = await Item.findAll({
      attributes: ['id', 'onSaleAt'],
      where: { lifecycle: 'active', onSaleAt },
      raw: true,
    });
    const recordedChanges = await CatalogChange.findAll({
      attributes: ['itemId'],
      where: { kind: 'tickets', itemId: events.map(({ id }) => id) },
      raw: true,
    });
    const recordedIds = new Set(recordedChanges.map(({ itemId }) => itemId));
    await CatalogChange.bulkCreate(
      events
        .filter(({ id }) => !recordedIds.has(id))
        .map((event) => ({ itemId: event.id, kind: 'tickets', createdAt: event.onSaleAt ?? now })),
    );
  });
}
