import type { Route } from '../route.js';
import { eventLocationRoutes } from './event-locations.js';
import { followRoutes } from './follows.js';
import { progressRoutes } from './progress.js';

export const trackingAreaRoutes: Route[] = [
  ...eventLocationRoutes,
  ...followRoutes,
  ...progressRoutes,
];
