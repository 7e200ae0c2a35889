import { alertPlugin } from '@/lib/alerts/alert-plugin';
import { billingPlugin } from '@/lib/billing/billing-plugin';
import { calendarPlugin } from '@/lib/calendar/calendar-plugin';
import { widgetPlugin } from '@/lib/widgets/widget-plugin';

import { dateChangePlugin } from './date-change-plugin';
import { localePlugin } from './locale-plugin';
import type { SessionPlugin } from './session';
import { sharedFilesPlugin } from './shared-files-plugin';
import { toastPlugin } from './toast-plugin';
import { userRefreshPlugin, userUpdatePlugin } from './user-sync';

export const sessionPlugins: SessionPlugin[] = [
  userRefreshPlugin,
  userUpdatePlugin,
  localePlugin,
  alertPlugin,
  billingPlugin,
  calendarPlugin,
  dateChangePlugin,
  sharedFilesPlugin,
  toastPlugin,
  widgetPlugin,
];
