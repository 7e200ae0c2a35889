import { type ReactElement, useEffect } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useCurrentUser } from '@/hooks/queries/use-current-user';
import { useUnsyncedWarning } from '@/hooks/use-mutation-queue';
import { useRuntime } from '@/hooks/use-runtime';
import { useOpenedSignInLink } from '@/hooks/queries/use-sign-in';
import { hasErrorCode } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';
import { showErrorToast } from '@/lib/toast';

/** Asks before a sign-in link replaces the current session. */
export function SwitchAccountSheet(): ReactElement {
  const { linkInbox } = useRuntime();
  const { email } = useCurrentUser();
  const link = useOpenedSignInLink();
  const unsyncedWarning = useUnsyncedWarning();
  const consequence = `You are signed in as ${email}. A link for another address signs you out of this account.`;

  useEffect(() => {
    if (!hasErrorCode(link?.error, 'sign_in_link_invalid')) return;
    showErrorToast(getErrorMessage(link?.error));
    linkInbox.dismissSignInLink();
  }, [link, linkInbox]);

  return (
    <ConfirmSheet
      isOpen={link !== null}
      title="Sign in with this link?"
      description={unsyncedWarning ? `${consequence} ${unsyncedWarning}` : consequence}
      confirmLabel={link?.status === 'failed' ? 'Try again' : 'Sign in'}
      isPending={link?.status === 'redeeming'}
      error={link?.status === 'failed' ? getErrorMessage(link.error) : undefined}
      onConfirm={() => link && linkInbox.redeemSignInLink(link.token)}
      onClose={linkInbox.dismissSignInLink}
    />
  );
}
