import { accountRoutes } from './accounts/accounts.js';
import { alertRoutes } from './alerts/alerts.js';
import { catalogRoutes } from './catalog/catalog.js';
import { importRoutes } from './imports/imports.js';
import { calendarRoutes } from './lists/calendar.js';
import { historyRoutes } from './lists/history.js';
import { listRoutes } from './lists/lists.js';
import { upNextRoutes } from './lists/up-next.js';
import type { Route } from './route.js';
import { feedRoutes } from './social/feed.js';
import { friendRoutes } from './social/friends.js';
import { householdRoutes } from './social/households.js';
import { viewingGroupRoutes } from './social/viewing-groups.js';
import { releasePreferenceRoutes } from './tracking/release-preferences.js';
import { customItemRoutes } from './tracking/custom-items.js';
import { trackingRoutes } from './tracking/tracking.js';

export const routes: Route[] = [
  ...accountRoutes,
  ...alertRoutes,
  ...catalogRoutes,
  ...importRoutes,
  ...calendarRoutes,
  ...historyRoutes,
  ...listRoutes,
  ...upNextRoutes,
  ...feedRoutes,
  ...friendRoutes,
  ...householdRoutes,
  ...viewingGroupRoutes,
  ...releasePreferenceRoutes,
  ...customItemRoutes,
  ...trackingRoutes,
];
