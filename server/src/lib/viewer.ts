import { addDays, getLocalDateTime, getZonedInstant } from './time.js';

/** The user, region and local day from which dates and statuses are computed. */
export interface Viewer {
  userId: string;
  region: string;
  timeZone: string;
  now: number;
  today: string;
  tomorrowStartsAt: number;
}

export function createViewer(
  user: { id: string; region: string; timeZone: string },
  now: number,
): Viewer {
  const today = getLocalDateTime(now, user.timeZone).date;
  return {
    userId: user.id,
    region: user.region,
    timeZone: user.timeZone,
    now,
    today,
    tomorrowStartsAt: getZonedInstant(addDays(today, 1), 0, user.timeZone),
  };
}
