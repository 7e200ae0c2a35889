import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useSendSignInLink } from '@/hooks/queries/use-sign-in';
import { getErrorMessage } from '@/lib/api/error-messages';

import { SignInHeading } from './sign-in-heading';

interface LinkSentStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function LinkSentStep({ email, onChangeEmail }: LinkSentStepProps): ReactElement {
  const resendLink = useSendSignInLink();

  return (
    <>
      <SignInHeading title="Check your email">
        We sent a link to <Text variant="rowTitle">{email}</Text>. Open it on this phone within 15
        minutes.
      </SignInHeading>
      {resendLink.isSuccess && (
        <Banner icon="checkCircle" title="New link sent" message="Check your spam folder too." />
      )}
      {resendLink.isError && (
        <Banner
          icon="warning"
          tone="danger"
          title="Not sent"
          message={getErrorMessage(resendLink.error)}
        />
      )}
      <YStack gap="xs">
        <Button
          label={resendLink.isError ? 'Try again' : 'Resend link'}
          variant="secondary"
          isLoading={resendLink.isPending}
          onPress={() => resendLink.mutate(email)}
        />
        <Button label="Change email address" variant="plain" onPress={onChangeEmail} />
      </YStack>
    </>
  );
}
