import { deleteAccount, updateUser } from '../../commands/accounts/edit-account.js';
import { streamAccountExport } from '../../modules/reports/account-export/queries.js';
import type { PageInput, PageResult, PageView, PublicPageInput } from '../page.js';
import { readReturnPath } from '../paths.js';
import { createMessageView } from '../views/message.js';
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

export function downloadExport({ context, response, user }: PageInput): PageResult {
  response.attachment('morrow-export.json');
  return { json: streamAccountExport(context, user) };
}

export function showDeletionForm(): PageResult {
  return { template: 'delete-account', title: 'Delete your account' };
}

export async function submitDeletionForm(input: PageInput): Promise<PageResult> {
  await deleteAccount(input.context, input.user);
  return { redirectTo: '/account-deleted', sessionToken: null };
}

export function showDeletionResult({ session }: PublicPageInput): PageResult {
  if (session) return { redirectTo: '/' };
  return createMessageView({
    icon: 'check-bold',
    heading: 'Your account is deleted',
    text: 'Your data has been removed, and you are signed out everywhere.',
  });
}
