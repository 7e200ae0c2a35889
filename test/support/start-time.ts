import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

/**
 * Where every test's clock starts, so that no result depends on the real day or hour. It is a
 * Friday in the future, because `LocalPushGateway` compares its dates with the system clock.
 */
export const START_TIME = '2038-01-08T12:00:00Z';
export const START_INSTANT = Date.parse(START_TIME);

/** Returns the instant at `hour` on the phone's clock, `dayCount` days after the start. */
export function getLocalInstant(dayCount: number, hour: number) {
  return setHours(addDays(startOfDay(START_INSTANT), dayCount), hour).getTime();
}

/** Returns the date that is `dayCount` days after the start, as `YYYY-MM-DD`. */
export function getLocalDate(dayCount: number) {
  return lightFormat(addDays(START_INSTANT, dayCount), 'yyyy-MM-dd');
}
