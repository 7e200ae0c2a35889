import { deleteAccount } from '../../commands/accounts/delete-account.js';
import { streamAccountExport } from '../../modules/reports/account-export/queries.js';
import { clearSessionCookie } from '../cookies.js';
import type { PageInput, PageResult, PublicPageInput } from '../page.js';
import { createMessageView } from '../views/message.js';

export function downloadExport({ context, response, user }: PageInput): PageResult {
  response.attachment('morrow-export.json');
  return { json: streamAccountExport(context, user) };
}

export function showDeletionForm(): PageResult {
  return { template: 'delete-account', title: 'Delete your account' };
}

export async function submitDeletionForm(input: PageInput): Promise<PageResult> {
  await deleteAccount(input.context, input.user);
  clearSessionCookie(input);
  return { redirectTo: '/account-deleted' };
}

export function showDeletionResult({ session }: PublicPageInput): PageResult {
  if (session) return { redirectTo: '/' };
  return createMessageView({
    icon: 'check-bold',
    heading: 'Your account is deleted',
    text: 'Your data has been removed, and you are signed out everywhere.',
  });
}
