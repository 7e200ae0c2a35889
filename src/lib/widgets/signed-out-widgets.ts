import type { SessionManager } from '@/lib/session/session-manager';
import type { AppServices } from '@/services/app-services';

import { createNoticeEntry } from './timeline';

/** Clears the widgets at a launch without a session and when a session ends. Returns `unsubscribe`. */
export function clearWidgetsWhenSignedOut(
  { clock, errorReporter, widgets }: AppServices,
  sessionManager: SessionManager,
): () => void {
  return sessionManager.store.subscribe(({ isRestoring, session }) => {
    if (isRestoring || session) return;
    widgets
      .setTimeline([createNoticeEntry('signedOut', clock.getNow())])
      .catch(errorReporter.reportError);
  });
}
