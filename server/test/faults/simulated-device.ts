import { DAY_MS } from '../../src/lib/time.js';
import { listAlerts, reportScheduledAlerts } from '../alerts.js';

const SHOWN_RETENTION_MS = 3 * DAY_MS;

/** The app's side of the alert protocol: it fetches, schedules and reports, and shows a key once. */
export function createSimulatedDevice(user) {
  const { clock } = user.server.context;
  /** Each has `inactivityMs`, the time from the last sync to its `sendAt`. */
  const shownAlerts = [];
  let pendingAlerts = [];
  let syncedAt = clock.getNow();

  function showDueAlerts() {
    const isDue = ({ sendAt }) => Date.parse(sendAt) <= clock.getNow();
    for (const alert of pendingAlerts.filter(isDue)) {
      shownAlerts.push({ ...alert, inactivityMs: Date.parse(alert.sendAt) - syncedAt });
    }
    pendingAlerts = pendingAlerts.filter((alert) => !isDue(alert));
  }

  async function synchronize() {
    showDueAlerts();
    syncedAt = clock.getNow();
    const recentAlerts = shownAlerts.filter(
      ({ expiresAt }) => Date.parse(expiresAt) > syncedAt - SHOWN_RETENTION_MS,
    );
    pendingAlerts = (await listAlerts(user)).filter(
      ({ dedupeKey }) => !recentAlerts.some((alert) => alert.dedupeKey === dedupeKey),
    );
    await reportScheduledAlerts(user, [...recentAlerts, ...pendingAlerts]);
    showDueAlerts();
  }

  return { shownAlerts, showDueAlerts, synchronize };
}
