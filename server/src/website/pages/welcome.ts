import { updateUser } from '../../commands/accounts/update-user.js';
import type { PageInput, PageResult, PageView } from '../page.js';
import { readReturnPath } from '../paths.js';
import {
  createProfileForm,
  profileDraftSchema,
  profileSchema,
  type ProfileForm,
} from '../views/profile-form.js';

function createWelcomeView(profile: ProfileForm, returnTo: string, status = 200): PageView {
  return { template: 'welcome', title: 'Welcome', status, data: { profile, returnTo } };
}

export function showWelcome({ request, user }: PageInput): PageResult {
  const returnTo = readReturnPath(request.query);
  if (user.displayName !== null) return { redirectTo: returnTo };
  return createWelcomeView(createProfileForm(user), returnTo);
}

export async function completeProfile({ context, request, user }: PageInput): Promise<PageResult> {
  const returnTo = readReturnPath(request.body);
  const draft = profileDraftSchema.parse(request.body);
  const { data: profile, error } = profileSchema.safeParse(draft);
  if (error) return createWelcomeView(createProfileForm(draft, error), returnTo, 400);

  await updateUser(context, user.id, profile);
  return { redirectTo: returnTo };
}
