import type { Sequelize } from 'sequelize';

import { defineAccountModels, type AccountModels } from './accounts.js';
import { defineBillingModels, type BillingModels } from './billing.js';
import { defineCatalogModels, type CatalogModels } from './catalog.js';
import { defineFriendModels, type FriendModels } from './friends.js';
import { defineHouseholdModels, type HouseholdModels } from './households.js';
import { defineTrackingModels, type TrackingModels } from './tracking.js';

export type Models = AccountModels &
  BillingModels &
  CatalogModels &
  FriendModels &
  HouseholdModels &
  TrackingModels;

/** Models map columns only; the migrations own constraints. Instants are epoch milliseconds. */
export function defineModels(sequelize: Sequelize): Models {
  return {
    ...defineAccountModels(sequelize),
    ...defineBillingModels(sequelize),
    ...defineCatalogModels(sequelize),
    ...defineFriendModels(sequelize),
    ...defineHouseholdModels(sequelize),
    ...defineTrackingModels(sequelize),
  };
}
