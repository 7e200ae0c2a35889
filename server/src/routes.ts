import type { Route } from './http/route.js';
import { accountRoutes } from './modules/account/routes.js';
import { alertRoutes } from './modules/alerts/routes.js';
import { authRoutes } from './modules/auth/routes.js';
import { billingRoutes } from './modules/billing/routes.js';
import { briefRoutes } from './modules/brief/routes.js';
import { calendarRoutes } from './modules/calendar/routes.js';
import { catalogChangeRoutes } from './modules/catalog-changes/routes.js';
import { cityRoutes } from './modules/cities/routes.js';
import { countdownRoutes } from './modules/countdowns/routes.js';
import { creatorRoutes } from './modules/creators/routes.js';
import { creditRoutes } from './modules/credits/routes.js';
import { eventLocationRoutes } from './modules/event-locations/routes.js';
import { feedRoutes } from './modules/feed/routes.js';
import { followRoutes } from './modules/follows/routes.js';
import { friendRoutes } from './modules/friends/routes.js';
import { householdRoutes } from './modules/households/routes.js';
import { inviteRoutes } from './modules/invites/routes.js';
import { itemRoutes } from './modules/items/routes.js';
import { moderationRoutes } from './modules/moderation/routes.js';
import { myListRoutes } from './modules/my-list/routes.js';
import { popularItemRoutes } from './modules/popular-items/routes.js';
import { progressRoutes } from './modules/progress/routes.js';
import { recommendationRoutes } from './modules/recommendations/routes.js';
import { searchRoutes } from './modules/search/routes.js';
import { shareLinkRoutes } from './modules/share-links/routes.js';
import { suggestionRoutes } from './modules/suggestions/routes.js';
import { userRoutes } from './modules/users/routes.js';
import { readingGroupRoutes } from './modules/viewing-groups/reading-routes.js';
import { viewingGroupRoutes } from './modules/viewing-groups/routes.js';
import { weeklyBriefRoutes } from './modules/weekly-brief/routes.js';
import { widgetRoutes } from './modules/widgets/routes.js';

export const routes: Route[] = [
  ...accountRoutes,
  ...alertRoutes,
  ...authRoutes,
  ...billingRoutes,
  ...briefRoutes,
  ...calendarRoutes,
  ...catalogChangeRoutes,
  ...cityRoutes,
  ...countdownRoutes,
  ...creatorRoutes,
  ...creditRoutes,
  ...eventLocationRoutes,
  ...feedRoutes,
  ...followRoutes,
  ...friendRoutes,
  ...householdRoutes,
  ...inviteRoutes,
  ...itemRoutes,
  ...moderationRoutes,
  ...myListRoutes,
  ...popularItemRoutes,
  ...progressRoutes,
  ...readingGroupRoutes,
  ...recommendationRoutes,
  ...searchRoutes,
  ...shareLinkRoutes,
  ...suggestionRoutes,
  ...userRoutes,
  ...viewingGroupRoutes,
  ...weeklyBriefRoutes,
  ...widgetRoutes,
];
