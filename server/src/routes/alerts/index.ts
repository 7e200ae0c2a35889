import type { Route } from '../route.js';
import { alertRoutes } from './alerts.js';

export const alertsAreaRoutes: Route[] = [...alertRoutes];
