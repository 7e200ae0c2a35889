import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useRuntime } from '@/hooks/use-runtime';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { SignInLink } from '@/lib/runtime/link-inbox';

import { SignInHeading } from './sign-in-heading';

interface RedeemLinkStepProps {
  link: SignInLink;
}

export function RedeemLinkStep({ link }: RedeemLinkStepProps): ReactElement {
  const { linkInbox } = useRuntime();
  const hasFailed = link.status === 'failed';
  return (
    <>
      <SignInHeading title={hasFailed ? 'Couldn’t sign you in' : 'Signing you in'}>
        {hasFailed ? getErrorMessage(link.error) : 'This only takes a moment.'}
      </SignInHeading>
      <YStack gap="xs">
        <Button
          label={hasFailed ? 'Try again' : 'Checking your link'}
          isLoading={!hasFailed}
          onPress={() => linkInbox.redeemSignInLink(link.token)}
        />
        <Button
          label="Cancel"
          variant="plain"
          isDisabled={!hasFailed}
          onPress={linkInbox.dismissSignInLink}
        />
      </YStack>
    </>
  );
}
