import { FREE_FOLLOW_LIMIT, PAID_EVENT_LOCATION_LIMIT } from '../../lib/plan-limits.js';
import { getCurrentUser } from '../../modules/accounts/users/queries.js';
import { requireProfile, type Page, type PageInput, type PageView } from '../page.js';
import { readReturnPath } from '../paths.js';

async function showPaidPlan({ context, request, user }: PageInput): Promise<PageView> {
  const { followCount, followLimit } = await getCurrentUser(context.database, user);
  return {
    template: 'plus',
    title: 'Morrow Plus',
    data: {
      followCount,
      followLimit,
      locationLimit: PAID_EVENT_LOCATION_LIMIT,
      returnTo: readReturnPath(request.query),
    },
  };
}

export const informationPages: Page[] = [
  { method: 'get', path: '/plus', handle: requireProfile(showPaidPlan) },
  {
    method: 'get',
    path: '/privacy',
    handle: ({ context }) => ({
      template: 'privacy',
      title: 'Privacy',
      data: { contactEmail: context.config.mailFrom },
    }),
  },
  {
    method: 'get',
    path: '/terms',
    handle: ({ context }) => ({
      template: 'terms',
      title: 'Terms',
      data: { contactEmail: context.config.mailFrom, followLimit: FREE_FOLLOW_LIMIT },
    }),
  },
];
