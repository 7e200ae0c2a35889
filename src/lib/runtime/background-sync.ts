import type { SessionManager } from '@/lib/session/session-manager';
import { sessionPlugins } from '@/lib/session/session-plugins';
import { refreshDeviceTimeZone } from '@/lib/time-zone';

/** Sends the queued mutations, then runs each plugin's background work. It never rejects. */
export async function runBackgroundSync(sessionManager: SessionManager): Promise<void> {
  refreshDeviceTimeZone();
  const session = await sessionManager.getSession();
  if (!session) return;

  const { reportError } = session.services.errorReporter;
  await session.mutationQueue.drain().catch(reportError);
  await Promise.all(
    sessionPlugins.map((plugin) => plugin.runInBackground?.(session).catch(reportError)),
  );
}
