import { accountsAreaRoutes } from './accounts/index.js';
import { alertsAreaRoutes } from './alerts/index.js';
import { catalogAreaRoutes } from './catalog/index.js';
import { listsAreaRoutes } from './lists/index.js';
import { socialAreaRoutes } from './social/index.js';
import { trackingAreaRoutes } from './tracking/index.js';
import type { Route } from './route.js';

export const routes: Route[] = [
  ...accountsAreaRoutes,
  ...alertsAreaRoutes,
  ...catalogAreaRoutes,
  ...listsAreaRoutes,
  ...socialAreaRoutes,
  ...trackingAreaRoutes,
];
