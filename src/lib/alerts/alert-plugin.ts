import type { SessionPlugin } from '@/lib/session/session';

import { cancelNotifications } from './cancel-notifications';
import { getWatchPromptsQuery } from './watch-prompts';

export const alertPlugin: SessionPlugin = {
  start: ({ alertSync }) => alertSync.start(),

  async runInBackground({ alertSync, client, queryClient }) {
    await alertSync.synchronize();
    // By default a query pauses while offline, and its retry while the app is in the background.
    await queryClient.prefetchQuery({
      ...getWatchPromptsQuery(client),
      networkMode: 'always',
      retry: false,
    });
  },

  clearDeviceData: cancelNotifications,
};
