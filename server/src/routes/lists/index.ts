import type { Route } from '../route.js';
import { briefRoutes } from './brief.js';
import { calendarRoutes } from './calendar.js';
import { countdownRoutes } from './countdowns.js';
import { creatorRoutes } from './creators.js';
import { itemRoutes } from './items.js';
import { myListRoutes } from './my-list.js';
import { popularItemRoutes } from './popular-items.js';
import { shareLinkRoutes } from './share-links.js';
import { suggestionRoutes } from './suggestions.js';
import { weeklyBriefRoutes } from './weekly-brief.js';
import { widgetRoutes } from './widgets.js';

export const listsAreaRoutes: Route[] = [
  ...briefRoutes,
  ...calendarRoutes,
  ...countdownRoutes,
  ...creatorRoutes,
  ...itemRoutes,
  ...myListRoutes,
  ...popularItemRoutes,
  ...shareLinkRoutes,
  ...suggestionRoutes,
  ...weeklyBriefRoutes,
  ...widgetRoutes,
];
