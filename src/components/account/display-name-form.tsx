import { zodResolver } from '@hookform/resolvers/zod';
import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { useCurrentUser, useSaveDisplayName } from '@/hooks/queries/use-current-user';
import { displayNameFormSchema } from '@/lib/forms/account-schemas';

interface DisplayNameFormProps {
  submitLabel: string;
  onSaved?: () => void;
}

export function DisplayNameForm({ submitLabel, onSaved }: DisplayNameFormProps): ReactElement {
  const user = useCurrentUser();
  const saveName = useSaveDisplayName();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName: user.displayName ?? '' },
  });
  const submitForm = handleSubmit(({ displayName }) =>
    saveName.mutate(displayName, { onSuccess: onSaved }),
  );

  return (
    <YStack gap="md">
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        isLabelHidden
        placeholder="Your name"
        icon="user"
        autoFocus={user.displayName === null}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="done"
        submitError={saveName.error}
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={saveName.isError ? 'Try again' : submitLabel}
        isLoading={saveName.isPending}
        onPress={submitForm}
      />
    </YStack>
  );
}
