import type { SessionPlugin } from '@/lib/session/session';

import { getWatchPromptsQuery } from './watch-prompts';

export const alertPlugin: SessionPlugin = {
  start: ({ alertSync }) => alertSync.start(),

  async runInBackground(session) {
    await session.alertSync.synchronize();
    // By default a query pauses while offline, and its retry while the app is in the background.
    await session.queryClient.prefetchQuery({
      ...getWatchPromptsQuery(session),
      networkMode: 'always',
      retry: false,
    });
  },

  async clearDeviceData({ alertSync, services }) {
    // The sync has stopped, so this only waits for a send that is in progress.
    await alertSync.updateNotifications();
    await services.pushGateway.cancelAll();
  },
};
