import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { EmailStep } from '@/components/sign-in/email-step';
import { LinkSentStep } from '@/components/sign-in/link-sent-step';
import { RedeemLinkStep } from '@/components/sign-in/redeem-link-step';
import { SignInLayout } from '@/components/sign-in/sign-in-layout';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useRuntime } from '@/hooks/use-runtime';
import { useExpiredEmail, useOpenedSignInLink } from '@/hooks/queries/use-sign-in';
import { hasErrorCode } from '@/lib/api/api-error';

export function SignInScreen(): ReactElement {
  const { linkInbox, sessionManager } = useRuntime();
  const link = useOpenedSignInLink();
  const expiredEmail = useExpiredEmail();
  const hasInvite = useStore(linkInbox.store, (state) => state.inviteLink !== null);
  const isAccountDeleted = useStore(sessionManager.store, (state) => state.isAccountDeleted);
  const signedOutReason = isAccountDeleted ? 'deletedAccount' : 'welcome';
  const defaultReason = hasInvite ? 'invite' : signedOutReason;
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isLinkSent, setIsLinkSent] = useState(false);
  const editEmail = (): void => setIsLinkSent(false);

  useBackHandler(isLinkSent, editEmail);

  function handleSent(sentEmail: string): void {
    linkInbox.dismissSignInLink();
    setEmail(sentEmail);
    setIsLinkSent(true);
  }

  function renderStep(): ReactElement {
    if (hasErrorCode(link?.error, 'sign_in_link_invalid')) {
      return <EmailStep reason="invalidLink" defaultEmail={email} onSent={handleSent} />;
    }
    if (link) return <RedeemLinkStep link={link} />;
    if (isLinkSent) return <LinkSentStep email={email} onChangeEmail={editEmail} />;
    return (
      <EmailStep
        reason={expiredEmail ? 'expiredSession' : defaultReason}
        defaultEmail={email}
        onSent={handleSent}
      />
    );
  }

  return <SignInLayout>{renderStep()}</SignInLayout>;
}
