import type { Route } from '../route.js';
import { accountRoutes } from './account.js';
import { authRoutes } from './auth.js';
import { billingRoutes } from './billing.js';
import { userRoutes } from './users.js';

export const accountsAreaRoutes: Route[] = [
  ...accountRoutes,
  ...authRoutes,
  ...billingRoutes,
  ...userRoutes,
];
