import { focusManager } from '@tanstack/react-query';

import type { SessionPlugin } from './session';
import { selectCurrentUser, updatePreferences } from './user-store';

/** Reports a changed time zone or language at launch and on each return to the foreground. */
export const localePlugin: SessionPlugin = {
  start({ services, userStore }) {
    function reportLocale(): void {
      const { timeZone, language } = services.deviceLocale.getLocale();
      const user = selectCurrentUser(userStore.getState());
      if (user.timeZone !== timeZone || user.language !== language) {
        updatePreferences(userStore, { timeZone, language });
      }
    }

    reportLocale();
    return focusManager.subscribe(reportLocale);
  },
};
