/**
 * Where a test server's clock starts, so that no result depends on the real day or hour. It is a
 * Friday in the future, because `LocalPushGateway` compares its dates with the system clock.
 */
export const START_TIME = '2038-01-08T12:00:00Z';
export const START_INSTANT = Date.parse(START_TIME);
