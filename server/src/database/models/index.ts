import type { Sequelize } from 'sequelize';

import { defineAccountModels, type AccountModels } from './accounts.js';
import { defineAlertModels, type AlertModels } from './alerts.js';
import { defineAssociations } from './associations.js';
import { defineBillingModels, type BillingModels } from './billing.js';
import { defineCatalogIdentityModels, type CatalogIdentityModels } from './catalog-identity.js';
import { defineCatalogSyncModels, type CatalogSyncModels } from './catalog-sync.js';
import { defineCatalogModels, type CatalogModels } from './catalog.js';
import { defineFriendModels, type FriendModels } from './friends.js';
import { defineHouseholdModels, type HouseholdModels } from './households.js';
import { defineListModels, type ListModels } from './lists.js';
import { defineTrackingModels, type TrackingModels } from './tracking.js';

export type Models = AccountModels &
  AlertModels &
  BillingModels &
  CatalogIdentityModels &
  CatalogSyncModels &
  CatalogModels &
  FriendModels &
  HouseholdModels &
  ListModels &
  TrackingModels;

/** Models map columns and associations; the migrations own constraints. Instants are epoch milliseconds. */
export function defineModels(sequelize: Sequelize): Models {
  const models = {
    ...defineAccountModels(sequelize),
    ...defineAlertModels(sequelize),
    ...defineBillingModels(sequelize),
    ...defineCatalogIdentityModels(sequelize),
    ...defineCatalogSyncModels(sequelize),
    ...defineCatalogModels(sequelize),
    ...defineFriendModels(sequelize),
    ...defineHouseholdModels(sequelize),
    ...defineListModels(sequelize),
    ...defineTrackingModels(sequelize),
  };
  defineAssociations(models);
  return models;
}
