import { deleteAccount } from '../../commands/accounts/delete-account.js';
import { streamAccountExport } from '../../modules/reports/account-export/queries.js';
import { clearSessionCookie } from '../cookies.js';
import {
  requireSession,
  type Page,
  type PageInput,
  type PageResult,
  type PublicPageInput,
} from '../page.js';
import { createMessageView } from '../views/message.js';

function downloadExport({ context, response, user }: PageInput): PageResult {
  response.attachment('morrow-export.json');
  return { json: streamAccountExport(context, user) };
}

function showDeletionForm(): PageResult {
  return { template: 'delete-account', title: 'Delete your account' };
}

async function submitDeletionForm(input: PageInput): Promise<PageResult> {
  await deleteAccount(input.context, input.user);
  clearSessionCookie(input);
  return { redirectTo: '/account-deleted' };
}

function showDeletionResult({ session }: PublicPageInput): PageResult {
  if (session) return { redirectTo: '/' };
  return createMessageView({
    icon: 'check-bold',
    heading: 'Your account is deleted',
    text: 'Your data has been removed, and you are signed out everywhere.',
  });
}

export const accountPages: Page[] = [
  { method: 'get', path: '/settings/export', handle: requireSession(downloadExport) },
  { method: 'get', path: '/settings/delete-account', handle: requireSession(showDeletionForm) },
  { method: 'post', path: '/settings/delete-account', handle: requireSession(submitDeletionForm) },
  { method: 'get', path: '/account-deleted', handle: showDeletionResult },
];
