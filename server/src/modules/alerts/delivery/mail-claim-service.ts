import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import type { MailedAlerts } from '../../../mail/outbox.js';
import { isScheduledOn } from '../../../push/push-gateway.js';
import { getPushTargetsByUserId } from '../devices/queries.js';

async function setEmailed(
  database: Database,
  userId: string,
  { releases, notices = [] }: MailedAlerts,
  isEmailed: boolean,
): Promise<void> {
  const dedupeKeys = [...releases, ...notices].flatMap(({ dedupeKey }) => dedupeKey ?? []);
  await database.runWriteTransaction(() =>
    database.models.AlertJob.update({ isEmailed }, { where: { userId, dedupeKey: dedupeKeys } }),
  );
}

/** Lets devices fetch `alerts` again, after SMTP has refused their email. */
export function unclaimMailedAlerts(
  database: Database,
  userId: string,
  alerts: MailedAlerts,
): Promise<void> {
  return setEmailed(database, userId, alerts, false);
}

/** Returns those of `alerts` that no device has fetched meanwhile, and reserves them for a retry. */
export async function reclaimMailedAlerts(
  { database, clock }: AppContext,
  userId: string,
  { releases, notices = [] }: MailedAlerts,
): Promise<MailedAlerts> {
  const itemIds = [...releases, ...notices].map(({ item }) => item.id);
  const devices = (await getPushTargetsByUserId(database, [userId], itemIds)).get(userId) ?? [];
  const isUnfetched = ({ dedupeKey }: { dedupeKey?: string }): boolean =>
    !dedupeKey || !devices.some((device) => isScheduledOn(device, dedupeKey, clock.getNow()));
  const alerts = { releases: releases.filter(isUnfetched), notices: notices.filter(isUnfetched) };
  await setEmailed(database, userId, alerts, true);
  return alerts;
}
