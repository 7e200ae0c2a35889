import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { DisplayNameForm } from '@/components/account/display-name-form';
import { SignInHeading } from '@/components/sign-in/sign-in-heading';
import { SignInLayout } from '@/components/sign-in/sign-in-layout';
import { Button } from '@/components/ui/button';
import { useSignOut } from '@/hooks/queries/use-sign-in';

export function DisplayNameScreen(): ReactElement {
  const signOut = useSignOut();
  return (
    <SignInLayout>
      <SignInHeading title="What’s your name?">
        Friends and your household see this name. They never see your email address.
      </SignInHeading>
      <YStack gap="xs">
        <DisplayNameForm submitLabel="Continue" />
        <Button label="Use another account" variant="plain" onPress={signOut} />
      </YStack>
    </SignInLayout>
  );
}
