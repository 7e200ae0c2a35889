import { DataTypes, type Sequelize } from 'sequelize';

import type { VerifiedPurchase } from '../../billing/purchase-verifier.js';
import { createTextKey, type ModelOf } from '../define-model.js';

export interface Purchase extends VerifiedPurchase {
  userId: string;
  receipt: string;
  /** As of the last verification, so it stays true past `expiresAt` while the store is unreachable. */
  isActive: boolean;
  /** When an active purchase is next verified. */
  verifyAt: number;
}

/** The paid plan as given by the operator, independent of any purchase. */
interface PlanGrant {
  userId: string;
  createdAt: number;
}

export interface BillingModels {
  Purchase: ModelOf<Purchase>;
  PlanGrant: ModelOf<PlanGrant>;
}

export function defineBillingModels(sequelize: Sequelize): BillingModels {
  return {
    Purchase: sequelize.define('purchases', {
      id: createTextKey(),
      userId: DataTypes.TEXT,
      receipt: DataTypes.TEXT,
      period: DataTypes.TEXT,
      expiresAt: DataTypes.INTEGER,
      isRenewing: DataTypes.BOOLEAN,
      isActive: DataTypes.BOOLEAN,
      verifyAt: DataTypes.INTEGER,
    }),
    PlanGrant: sequelize.define('plan_grants', {
      userId: createTextKey(),
      createdAt: DataTypes.INTEGER,
    }),
  };
}
