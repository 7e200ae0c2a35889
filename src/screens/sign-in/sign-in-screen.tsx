import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { EmailStep } from '@/components/sign-in/email-step';
import { LinkSentStep } from '@/components/sign-in/link-sent-step';
import { RedeemLinkStep } from '@/components/sign-in/redeem-link-step';
import { SignInLayout } from '@/components/sign-in/sign-in-layout';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useRuntime } from '@/hooks/use-runtime';
import {
  useExpiredEmail,
  useOpenedSignInLink,
  useSignedOutInvite,
} from '@/hooks/queries/use-sign-in';
import { hasErrorCode } from '@/lib/api/api-error';
import { formatShortName } from '@/lib/format/friends';

export function SignInScreen(): ReactElement {
  const { linkInbox, sessionManager } = useRuntime();
  const link = useOpenedSignInLink();
  const expiredEmail = useExpiredEmail();
  const isAccountDeleted = useStore(sessionManager.store, (state) => state.isAccountDeleted);
  const signedOutReason = isAccountDeleted ? 'deletedAccount' : 'welcome';
  const invite = useSignedOutInvite();
  const isInviteInvalid = hasErrorCode(invite?.error, 'invite_invalid');
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isLinkSent, setIsLinkSent] = useState(false);
  const editEmail = (): void => setIsLinkSent(false);

  useBackHandler(isLinkSent, editEmail);

  function handleSent(sentEmail: string): void {
    linkInbox.dismissSignInLink();
    if (isInviteInvalid) linkInbox.dismissInvite();
    setEmail(sentEmail);
    setIsLinkSent(true);
  }

  function renderStep(): ReactElement {
    const formProps = { defaultEmail: email, onSent: handleSent };
    if (hasErrorCode(link?.error, 'sign_in_link_invalid')) {
      return <EmailStep reason="invalidLink" {...formProps} />;
    }
    if (link) return <RedeemLinkStep link={link} />;
    if (isLinkSent) return <LinkSentStep email={email} onChangeEmail={editEmail} />;
    if (isInviteInvalid) return <EmailStep reason="invalidInvite" {...formProps} />;
    if (invite) {
      const title = invite.data && `${formatShortName(invite.data.inviter)} invited you`;
      return <EmailStep reason="invite" title={title} {...formProps} />;
    }
    return <EmailStep reason={expiredEmail ? 'expiredSession' : signedOutReason} {...formProps} />;
  }

  return <SignInLayout>{renderStep()}</SignInLayout>;
}
