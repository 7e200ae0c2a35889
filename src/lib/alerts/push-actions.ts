import type { Alert } from '@/lib/api/generated';
import type { LinkInbox } from '@/lib/runtime/link-inbox';
import type { SessionManager } from '@/lib/session/session-manager';
import type { PushActionListener } from '@/services/push-gateway';

import { answerPrompt } from './watch-prompts';

function getAlertPath({ kind, itemId }: Alert): string {
  if (kind === 'weekly_brief') return 'weekly-brief';
  if (itemId) return `titles/${itemId}`;
  return kind === 'family' ? 'household' : 'brief';
}

/** Handles taps and buttons without React, because the app may have been started with no screen. */
export function createPushActionListener(
  sessionManager: SessionManager,
  linkInbox: LinkInbox,
): PushActionListener {
  return async (actionId, alert, actedAt) => {
    if (actionId === 'open') {
      await linkInbox.openPath(getAlertPath(alert));
      return;
    }

    const session = await sessionManager.getSession();
    if (session?.userId !== alert.userId) return;

    await answerPrompt(session, alert, actionId === 'yes', actedAt);
    // The system may end the process as soon as this listener resolves.
    await session.alertSync.updateNotifications();
    await session.mutationQueue.drain();
  };
}
