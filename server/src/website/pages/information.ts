import { FREE_FOLLOW_LIMIT, PAID_EVENT_LOCATION_LIMIT } from '../../lib/plan-limits.js';
import { getCurrentUser } from '../../modules/accounts/users/queries.js';
import type { PageInput, PageView, PublicPageInput } from '../page.js';
import { readReturnPath } from '../paths.js';

export async function showPaidPlan({ context, request, user }: PageInput): Promise<PageView> {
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

export function showPrivacy({ context }: PublicPageInput): PageView {
  return { template: 'privacy', title: 'Privacy', data: { contactEmail: context.config.mailFrom } };
}

export function showTerms({ context }: PublicPageInput): PageView {
  const data = { contactEmail: context.config.mailFrom, followLimit: FREE_FOLLOW_LIMIT };
  return { template: 'terms', title: 'Terms', data };
}
