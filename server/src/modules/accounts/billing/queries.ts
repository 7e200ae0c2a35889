import type { Database } from '../../../database/database.js';
import { formatInstant } from '../../../lib/time.js';
import type { Subscription } from './schemas.js';

export async function getSubscription({ models }: Database, userId: string): Promise<Subscription> {
  const grant = await models.PlanGrant.findByPk(userId);
  const purchase = await models.Purchase.findOne({
    where: { userId, isActive: true },
    order: [['expiresAt', 'DESC']],
  });
  return {
    isGranted: grant !== null,
    purchase: purchase && {
      period: purchase.period,
      expiresAt: formatInstant(purchase.expiresAt),
      isRenewing: purchase.isRenewing,
    },
  };
}
