import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { useSaveManagedUser } from '@/hooks/queries/use-household';
import type { Person } from '@/lib/api/generated';
import { managedUserFormSchema } from '@/lib/forms/household-schemas';

interface ManagedUserFormProps {
  /** Omit it to create one. */
  managedUser?: Person;
  onSaved: () => void;
}

export function ManagedUserForm({ managedUser, onSaved }: ManagedUserFormProps): ReactElement {
  const { mutate, error, isPending } = useSaveManagedUser(managedUser?.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(managedUserFormSchema),
    defaultValues: { displayName: managedUser?.displayName ?? '' },
  });
  const submitForm = handleSubmit(({ displayName }) => {
    if (!isPending) mutate(displayName, { onSuccess: onSaved });
  });

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Profile name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        submitError={error}
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={managedUser ? 'Save' : 'Add profile'}
        isLoading={isPending}
        onPress={submitForm}
      />
    </>
  );
}
