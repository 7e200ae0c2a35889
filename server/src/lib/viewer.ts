import { DEFAULT_RELEASE_PREFERENCES, type ReleasePreferences } from './release-preferences.js';
import { addDays, getLocalDateTime, getZonedInstant } from './time.js';

/** The user, region and local day from which dates and statuses are computed. */
export interface Viewer {
  userId: string;
  region: string;
  timeZone: string;
  releasePreferences: ReleasePreferences;
  now: number;
  today: string;
  tomorrowStartsAt: number;
}

export function createViewer(
  user: { id: string } & Pick<Viewer, 'region' | 'timeZone' | 'releasePreferences'>,
  now: number,
): Viewer {
  const today = getLocalDateTime(now, user.timeZone).date;
  return {
    userId: user.id,
    region: user.region,
    timeZone: user.timeZone,
    releasePreferences: user.releasePreferences,
    now,
    today,
    tomorrowStartsAt: getZonedInstant(addDays(today, 1), 0, user.timeZone),
  };
}

/** For a list that is not about the viewer's own dates, such as search results or a friend's list. */
export function omitReleasePreferences(viewer: Viewer): Viewer {
  return { ...viewer, releasePreferences: DEFAULT_RELEASE_PREFERENCES };
}
