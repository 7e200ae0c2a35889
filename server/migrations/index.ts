import { accountsMigration } from './0001-accounts.js';
import { catalogMigration } from './0002-catalog.js';
import { trackingMigration } from './0003-tracking.js';
import { catalogSyncMigration } from './0004-catalog-sync.js';
import { alertsMigration } from './0005-alerts.js';
import { friendsMigration } from './0006-friends.js';
import { householdsMigration } from './0007-households.js';
import { billingMigration } from './0008-billing.js';
import { digestsMigration } from './0009-digests.js';
import { countdownsMigration } from './0010-countdowns.js';
import { accountDeletionMigration } from './0011-account-deletion.js';
import { catalogPruningMigration } from './0012-catalog-pruning.js';
import { itemCategoriesMigration } from './0013-item-categories.js';
import { workDatesMigration } from './0014-work-dates.js';
import { progressCheckpointsMigration } from './0015-progress-checkpoints.js';
import { itemRevisionsMigration } from './0016-item-revisions.js';
import { plainSchemaMigration } from './0017-plain-schema.js';
import { itemFactsMigration } from './0018-item-facts.js';
import { rowChangesMigration } from './0019-row-changes.js';
import { releaseDetailsMigration } from './0020-release-details.js';
import { alertDeliveryMigration } from './0021-alert-delivery.js';
import { refreshSchedulesMigration } from './0022-refresh-schedules.js';
import { inviteRecipientsMigration } from './0023-invite-recipients.js';
import { importsMigration } from './0024-imports.js';
import { upNextMigration } from './0025-up-next.js';
import { calendarSubscriptionsMigration } from './0026-calendar-subscriptions.js';
import { setupAndDateEditsMigration } from './0027-setup-and-date-edits.js';
import { releasePreferencesMigration } from './0028-release-preferences.js';
import { customItemsMigration } from './0029-custom-items.js';
import { peopleAndSeriesMigration } from './0030-people-and-series.js';
import type { Migration } from './migration.js';

/** In order of application. A released migration is never edited; a change is a new entry. */
export const migrations: Migration[] = [
  accountsMigration,
  catalogMigration,
  trackingMigration,
  catalogSyncMigration,
  alertsMigration,
  friendsMigration,
  householdsMigration,
  billingMigration,
  digestsMigration,
  countdownsMigration,
  accountDeletionMigration,
  catalogPruningMigration,
  itemCategoriesMigration,
  workDatesMigration,
  progressCheckpointsMigration,
  itemRevisionsMigration,
  plainSchemaMigration,
  itemFactsMigration,
  rowChangesMigration,
  releaseDetailsMigration,
  alertDeliveryMigration,
  refreshSchedulesMigration,
  inviteRecipientsMigration,
  importsMigration,
  upNextMigration,
  calendarSubscriptionsMigration,
  setupAndDateEditsMigration,
  releasePreferencesMigration,
  customItemsMigration,
  peopleAndSeriesMigration,
];
