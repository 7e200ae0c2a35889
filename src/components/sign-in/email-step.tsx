import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { EmailForm } from './email-form';
import { LegalLinks } from './legal-links';
import { SignInHeading } from './sign-in-heading';

const HEADINGS = {
  welcome: {
    title: 'Know the day\nit comes out.',
    message: 'Books, TV, movies, music, games and live events in one list.',
  },
  invite: {
    title: 'You’re invited',
    message: 'Sign in to accept your friend’s invite. They see only what you choose to share.',
  },
  invalidInvite: {
    title: 'Invite no longer valid',
    message:
      'It has expired or was already used. Ask your friend for a new one. You can still sign in.',
  },
  invalidLink: {
    title: 'Link no longer valid',
    message: 'It has expired or was already used. Enter your email to get a new one.',
  },
  deletedAccount: {
    title: 'Account deleted',
    message: 'Your account was deleted, and its data has been removed from this phone.',
  },
  expiredSession: {
    title: 'Sign in again',
    message: 'You were signed out. Changes you made on this phone will sync once you are back in.',
  },
};

interface EmailStepProps {
  reason: keyof typeof HEADINGS;
  /** Replaces the title of `reason`. */
  title?: string;
  defaultEmail: string;
  onSent: (email: string) => void;
}

export function EmailStep({
  reason,
  title = HEADINGS[reason].title,
  ...formProps
}: EmailStepProps): ReactElement {
  const { message } = HEADINGS[reason];
  return (
    <>
      <SignInHeading title={title}>{message}</SignInHeading>
      <YStack>
        <EmailForm {...formProps} />
        <LegalLinks />
      </YStack>
    </>
  );
}
