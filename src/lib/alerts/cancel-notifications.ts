import type { Session } from '@/lib/session/session';
import type { SessionManager } from '@/lib/session/session-manager';

/** Removes the scheduled and shown notifications of a `session` that has ended. */
export async function cancelNotifications({ alertSync, services }: Session): Promise<void> {
  // The sync has stopped, so this only waits for a send that is in progress.
  await alertSync.updateNotifications();
  await services.pushGateway.cancelAll();
}

/**
 * Cancels the notifications when the server ends the session, as it does for an account that was
 * deleted elsewhere. They could no longer be updated or answered. Returns `unsubscribe`.
 */
export function cancelNotificationsOnExpiry(sessionManager: SessionManager): () => void {
  return sessionManager.store.subscribe(({ expiredEmail }, { session: previousSession }) => {
    if (expiredEmail === null || !previousSession) return;
    cancelNotifications(previousSession).catch(previousSession.services.errorReporter.reportError);
  });
}
