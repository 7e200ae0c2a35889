import { zodResolver } from '@hookform/resolvers/zod';
import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { useSendSignInLink } from '@/hooks/queries/use-sign-in';
import { emailFormSchema } from '@/lib/forms/account-schemas';

interface EmailFormProps {
  defaultEmail: string;
  onSent: (email: string) => void;
}

export function EmailForm({ defaultEmail, onSent }: EmailFormProps): ReactElement {
  const sendLink = useSendSignInLink();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: defaultEmail },
  });
  const submitForm = handleSubmit(({ email }) => {
    if (!sendLink.isPending) sendLink.mutate(email, { onSuccess: () => onSent(email) });
  });

  return (
    <YStack gap="md">
      <FormTextField
        control={control}
        name="email"
        label="Email address"
        isLabelHidden
        placeholder="Email address"
        icon="email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        submitError={sendLink.error}
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={sendLink.isError ? 'Try again' : 'Email me a sign-in link'}
        isLoading={sendLink.isPending}
        onPress={submitForm}
      />
    </YStack>
  );
}
