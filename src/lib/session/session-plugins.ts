import { alertPlugin } from '@/lib/alerts/alert-plugin';

import { localePlugin } from './locale-plugin';
import type { SessionPlugin } from './session';
import { userRefreshPlugin, userUpdatePlugin } from './user-sync';

export const sessionPlugins: SessionPlugin[] = [
  userRefreshPlugin,
  userUpdatePlugin,
  localePlugin,
  alertPlugin,
];
