import type { AlertSync } from '@/lib/alerts/alert-sync';
import type { CalendarSync } from '@/lib/calendar/calendar-sync';
import type { MutationQueue } from '@/lib/offline/mutation-queue';

import type { PreferenceStore } from './preference-store';
import type { SessionContext } from './session-context';
import type { UserStore } from './user-store';

/** One signed-in account. Screens, notification actions and background tasks share it. */
export interface Session extends SessionContext {
  userStore: UserStore;
  preferenceStore: PreferenceStore;
  mutationQueue: MutationQueue;
  alertSync: AlertSync;
  calendarSync: CalendarSync;
}

/** Work that a feature does for the signed-in account, with or without a screen. */
export interface SessionPlugin {
  /** Runs when the session opens. The returned function runs when it ends, for any reason. */
  start?(session: Session): () => void;
  /** Runs in the system's background task, after the mutation queue has been sent. */
  runInBackground?(session: Session): Promise<void>;
  /**
   * Removes what the feature put outside `session.storage`. Runs at sign-out, also offline, and when
   * the server ends the session, so it can run twice.
   */
  clearDeviceData?(session: Session): Promise<void>;
}
