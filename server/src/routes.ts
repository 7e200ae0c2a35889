import type { Route } from './http/route.js';
import { alertRoutes } from './modules/alerts/routes.js';
import { authRoutes } from './modules/auth/routes.js';
import { briefRoutes } from './modules/brief/routes.js';
import { followRoutes } from './modules/follows/routes.js';
import { itemRoutes } from './modules/items/routes.js';
import { myListRoutes } from './modules/my-list/routes.js';
import { progressRoutes } from './modules/progress/routes.js';
import { userRoutes } from './modules/users/routes.js';

export const routes: Route[] = [
  ...alertRoutes,
  ...authRoutes,
  ...briefRoutes,
  ...followRoutes,
  ...itemRoutes,
  ...myListRoutes,
  ...progressRoutes,
  ...userRoutes,
];
