import type { User } from '../../../database/models/accounts.js';
import type { StoredCatalogChange } from '../../../database/models/catalog-sync.js';
import { createAlertIdentity, type Alert } from '../../../lib/alert.js';
import { HOME_RELEASE_TYPES } from '../../../lib/catalog-enums.js';
import { groupBy } from '../../../lib/collections.js';
import { DAY_MS } from '../../../lib/time.js';
import { isChangeRelevant } from '../../catalog/changes/policy.js';
import { formatDate, formatReleaseDate, formatReleaseName } from '../../catalog/releases/labels.js';
import { localizeAirTime } from '../../catalog/releases/release.js';
import type { Release } from '../../catalog/releases/schemas.js';
import { getNextAlertTiming, type AlertJob } from './rule.js';

/** A change stays news for long enough to reach a device that rarely syncs. */
const CHANGE_ALERT_LIFETIME_MS = 7 * DAY_MS;

/** An alert can be read days later, so its date is never relative. */
export function formatAbsoluteDate(
  date: string,
  datePrecision: Release['datePrecision'],
  region: string,
): string {
  return datePrecision === 'day'
    ? formatDate(date, 'dayWithYear', region)
    : formatReleaseDate({ date, datePrecision }, { region, today: date });
}

/** "Delayed to 19 Mar 2027" or "S2 E6: Delayed, with no new date yet". */
export function describeDelay(user: User, change: StoredCatalogChange): string {
  const { releaseType: type, season, episodeNumber, datePrecision, platforms } = change;
  const isOneOfSeveral =
    type !== null && (season !== null || type === 'special' || HOME_RELEASE_TYPES.includes(type));
  const prefix = isOneOfSeveral
    ? `${formatReleaseName({ type, season, episodeNumber, episodeCount: 1, platforms })}: `
    : '';
  const { date } = localizeAirTime({ airDate: change.date, airsAt: change.airsAt }, user.timeZone);
  if (date === null) return `${prefix}Delayed, with no new date yet`;
  return `${prefix}Delayed to ${formatAbsoluteDate(date, datePrecision, user.region)}`;
}

/** Returns the delay or trailer alert for `change`, due at the user's next hour for that kind. */
export function createChangeAlert(user: User, change: StoredCatalogChange, title: string): Alert {
  const kind = change.isDelay ? 'delay' : 'trailer';
  const timing = getNextAlertTiming(user, kind, change.createdAt);
  const isMidSeason = change.releaseType === 'special' || (change.episodeNumber ?? 1) > 1;
  return {
    ...createAlertIdentity(user.id, kind, change.itemId, change.date ?? String(change.id)),
    ...timing,
    expiresAt: timing.sendAt + CHANGE_ALERT_LIFETIME_MS,
    title,
    body: change.isDelay ? describeDelay(user, change) : 'There is a new trailer',
    details: { eventId: change.id, alertModes: isMidSeason ? ['episodes'] : undefined },
  };
}

/** One refresh can move several episodes or add several trailers, which make one alert. */
export function pickOnePerItemAndDay(jobs: AlertJob[]): AlertJob[] {
  const groups = groupBy(
    jobs.toSorted((left, right) => left.id - right.id),
    ({ userId, itemId, localDate }) => [userId, itemId, localDate].join(),
  );
  return [...groups.values()].map(([job]) => job);
}

function getReleaseKey(change: StoredCatalogChange): string {
  const { itemId, releaseType, season, episodeNumber, platforms } = change;
  return [itemId, releaseType, season, episodeNumber, ...platforms].join();
}

/**
 * Returns the last of `dateChanges` that concerns the release whose delay `job` announces, unless
 * the date has moved back since.
 */
export function findCurrentDelay(
  job: AlertJob,
  dateChanges: StoredCatalogChange[],
): StoredCatalogChange | undefined {
  const delay = dateChanges.find(({ id }) => id === job.details.eventId);
  if (!delay?.previousDate) return undefined;

  const latestChange = dateChanges.findLast(
    (change) =>
      getReleaseKey(change) === getReleaseKey(delay) && isChangeRelevant(change, job.user),
  );
  const hasMovedBack = latestChange?.date && latestChange.date <= delay.previousDate;
  return hasMovedBack ? undefined : latestChange;
}
