import type { Route } from '../route.js';
import { catalogChangeRoutes } from './catalog-changes.js';
import { cityRoutes } from './cities.js';
import { creditRoutes } from './credits.js';
import { searchRoutes } from './search.js';

export const catalogAreaRoutes: Route[] = [
  ...catalogChangeRoutes,
  ...cityRoutes,
  ...creditRoutes,
  ...searchRoutes,
];
